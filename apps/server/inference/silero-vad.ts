import { InferenceSession, Tensor } from "onnxruntime-node";
import { SAMPLE_RATE } from "@/packages/contract";
import { VAD_FRAME_SAMPLES, type VoiceActivityDetector, type VoiceActivityStream } from "./engines";

/** The model reads this many samples of the previous frame before each new frame. */
const CONTEXT_SAMPLES = 64;
const STATE_DIMENSIONS = [2, 1, 128];

function createSileroStream(session: InferenceSession): VoiceActivityStream {
  const window = new Float32Array(CONTEXT_SAMPLES + VAD_FRAME_SAMPLES);
  const input = new Tensor("float32", window, [1, window.length]);
  const sampleRate = new Tensor("int64", [SAMPLE_RATE], []);
  let state: Tensor = new Tensor("float32", new Float32Array(2 * 128), STATE_DIMENSIONS);
  return {
    async getSpeechProbability(frame) {
      window.copyWithin(0, VAD_FRAME_SAMPLES);
      window.set(frame, CONTEXT_SAMPLES);
      const { output, stateN } = await session.run({ input, state, sr: sampleRate });
      state = stateN!;
      return output!.data[0] as number;
    },
  };
}

/**
 * Runs on the calling thread, outside the inference queue, so that speech is detected while other models are
 * busy. A frame takes a fraction of a millisecond, and `run` yields to the event loop before each one.
 */
export async function loadSileroVad(modelPath: string): Promise<VoiceActivityDetector> {
  const session = await InferenceSession.create(modelPath, { intraOpNumThreads: 1, interOpNumThreads: 1 });
  // A model with other inputs or outputs fails here instead of in a session.
  await createSileroStream(session).getSpeechProbability(new Float32Array(VAD_FRAME_SAMPLES));
  return { createStream: () => createSileroStream(session) };
}
