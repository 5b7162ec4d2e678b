import {
  type AudioStream,
  type AudioStreamBuffer,
  requestRecordingPermissionsAsync,
  useAudioStream,
} from "expo-audio";
import { type FunctionComponent, useEffect } from "react";
import { SAMPLE_RATE } from "@/packages/contract";
import { createResampler } from "./resampler";
import type { Microphone } from "./types";

export interface PhoneMicrophone extends Microphone {
  /** Owns the native stream, which expo-audio offers only through a hook. */
  Host: FunctionComponent;
  /** Stops the native stream while `task` runs. */
  suspendCapture(task: () => Promise<void>): Promise<void>;
}

export function createPhoneMicrophone(): PhoneMicrophone {
  let nativeStream: AudioStream | null = null;
  let onBuffer: ((buffer: AudioStreamBuffer) => void) | null = null;
  let suspensionCount = 0;
  let lastUpdate = Promise.resolve();

  async function applyStreamState(): Promise<void> {
    if (!onBuffer || suspensionCount > 0) return nativeStream?.stop();
    if (!nativeStream) throw new Error("MicrophoneHost is not mounted");
    await nativeStream.start();
  }

  /** Updates run in order, because `stop()` has no effect on a `start()` that is still pending. */
  function updateStream(): Promise<void> {
    lastUpdate = lastUpdate.then(applyStreamState, applyStreamState);
    return lastUpdate;
  }

  function attachStream(stream: AudioStream): () => void {
    nativeStream = stream;
    return () => {
      nativeStream = null;
    };
  }

  function MicrophoneHost(): null {
    const { stream } = useAudioStream({
      sampleRate: SAMPLE_RATE,
      channels: 1,
      encoding: "int16",
      onBuffer: (buffer) => onBuffer?.(buffer),
    });
    useEffect(() => attachStream(stream), [stream]);
    return null;
  }

  return {
    Host: MicrophoneHost,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

    startCapture(onSamples) {
      // Android falls back to another rate when the hardware lacks the requested one.
      const resamplers: Record<number, ReturnType<typeof createResampler>> = {};
      onBuffer = ({ data, sampleRate }) => {
        const resample = (resamplers[sampleRate] ??= createResampler(sampleRate));
        onSamples(resample(new Int16Array(data)));
      };
      return updateStream();
    },

    stopCapture() {
      onBuffer = null;
      return updateStream();
    },

    async suspendCapture(task) {
      suspensionCount++;
      try {
        await updateStream();
        await task();
      } finally {
        // The timer keeps the stream stopped between consecutive sentences. A failed restart shows
        // as missing buffers, which the caller of startCapture detects.
        setTimeout(() => {
          suspensionCount--;
          updateStream().catch(() => {});
        }, 0);
      }
    },
  };
}
