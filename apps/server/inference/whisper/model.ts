import { InferenceSession, Tensor } from "onnxruntime-node";
import { ensureGraphs } from "./graphs/graph-cache";
import { type WhisperConfig, readWhisperConfig } from "./model-config";
import { FRAME_SAMPLES, type FrameLayout, type Padding, createFrameLayout } from "./sparse-padding";
import type { Decoder, Prediction } from "./token-tree";
import type { Vocabulary } from "./vocabulary";
import type { JobContext } from "../engines";

type Tensors = Record<string, Tensor>;

export interface WhisperModel {
  /** Returns a decoder for this audio. It owns its caches, so recognitions can interleave. */
  encodeAudio(samples: Float32Array, padding: Padding, job: JobContext): Promise<Decoder>;
}

function createSession(graphPath: string, threadCount: number): Promise<InferenceSession> {
  return InferenceSession.create(graphPath, {
    intraOpNumThreads: threadCount,
    // A memory pattern is cached per input shape, and nearly every run has a new shape.
    enableMemPattern: false,
    // Idle threads would otherwise spin on the cores that the next graph or the translator needs.
    extra: { session: { force_spinning_stop: "1" } },
  });
}

async function runSession(session: InferenceSession, tensors: Tensors, job: JobContext): Promise<Tensors> {
  await job.checkpoint();
  return session.run(Object.fromEntries(session.inputNames.map((name) => [name, tensors[name]!])));
}

function createFrameBias(keyBias: Float32Array, rowCount: number): Tensor {
  const rows = new Float32Array(rowCount * keyBias.length);
  for (let row = 0; row < rowCount; row++) rows.set(keyBias, row * keyBias.length);
  return new Tensor(rows, [1, 1, rowCount, keyBias.length]);
}

function createEncoderInputs(samples: Float32Array, layout: FrameLayout, config: WhisperConfig): Tensors {
  const frameCount = layout.positions.length;
  const paddedSamples = new Float32Array(frameCount * FRAME_SAMPLES + config.windowSize - config.hopSize);
  paddedSamples.set(samples, config.windowSize / 2);
  return {
    samples: new Tensor(paddedSamples, [1, 1, paddedSamples.length]),
    positions: new Tensor(layout.positions),
    attention_bias: createFrameBias(layout.keyBias, frameCount),
  };
}

function readRow(tensor: Tensor, row: number): number[] {
  const columnCount = tensor.dims.at(-1)!;
  return Array.from({ length: columnCount }, (_, column) => Number(tensor.data[row * columnCount + column]));
}

function readPrediction(outputs: Tensors, row: number): Prediction {
  const logProbabilities = readRow(outputs.candidate_log_probabilities!, row);
  const [en, zh, noSpeech] = readRow(outputs.probe_log_probabilities!, row) as [number, number, number];
  return {
    candidates: readRow(outputs.candidate_ids!, row).map((tokenId, rank) => ({
      tokenId,
      logProbability: logProbabilities[rank]!,
    })),
    controlLogProbabilities: { en, zh, noSpeech },
  };
}

export async function loadWhisperModel(
  modelDirectory: string,
  vocabulary: Pick<Vocabulary, "languageTokenIds" | "noSpeechTokenId">,
  threadCount: number,
): Promise<WhisperModel> {
  const config = await readWhisperConfig(modelDirectory);
  const { encoderStagePaths, decoderPath } = await ensureGraphs(modelDirectory, config);
  const decoder = await createSession(decoderPath, threadCount);
  const encoderStages = await Promise.all(encoderStagePaths.map((path) => createSession(path, threadCount)));
  const { languageTokenIds, noSpeechTokenId } = vocabulary;
  const probeIds = new Tensor(Int32Array.of(languageTokenIds.en, languageTokenIds.zh, noSpeechTokenId));
  const emptyCache = new Tensor(new Float32Array(0), [1, config.headCount, 0, config.headSize]);
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith("past_"));

  function createDecoder(crossAttention: Tensors, keyBias: Float32Array, job: JobContext): Decoder {
    let outputs: Tensors = {};
    return async ({ tokenIds, positions, attentionBias }) => {
      const rowCount = tokenIds.length;
      const inputs: Tensors = {
        ...crossAttention,
        cross_attention_bias: createFrameBias(keyBias, rowCount),
        probe_ids: probeIds,
        token_ids: new Tensor(tokenIds),
        positions: new Tensor(positions),
        attention_bias: new Tensor(attentionBias, [1, 1, rowCount, attentionBias.length / rowCount]),
      };
      for (const name of cacheNames) inputs[name] = outputs[name.replace("past_", "present_")] ?? emptyCache;
      outputs = await runSession(decoder, inputs, job);
      return Array.from(tokenIds, (_, row) => readPrediction(outputs, row));
    };
  }

  return {
    async encodeAudio(samples, padding, job) {
      const layout = createFrameLayout(samples.length, padding);
      const inputs = createEncoderInputs(samples, layout, config);
      let outputs: Tensors = {};
      for (const stage of encoderStages) {
        outputs = await runSession(stage, { ...inputs, hidden: outputs.next_hidden! }, job);
      }
      return createDecoder(outputs, layout.keyBias, job);
    },
  };
}
