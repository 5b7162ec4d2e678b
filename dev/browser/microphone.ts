import { SAMPLE_RATE } from "@/packages/contract";
import type { Microphone } from "@/packages/platform/audio/types";

/** 100 ms, the buffer size of expo-audio on a phone. */
const BUFFER_SAMPLE_COUNT = SAMPLE_RATE / 10;

// Metro has no entry point for a worklet, so its source is loaded from a blob.
const WORKLET_SOURCE = `
registerProcessor("pcm-capture", class extends AudioWorkletProcessor {
  buffer = new Int16Array(${BUFFER_SAMPLE_COUNT});
  sampleCount = 0;

  process([[samples = []]]) {
    for (const sample of samples) {
      this.buffer[this.sampleCount++] = Math.round(Math.max(-1, Math.min(1, sample)) * 32767);
      if (this.sampleCount === this.buffer.length) {
        this.port.postMessage(this.buffer);
        this.sampleCount = 0;
      }
    }
    return true;
  }
});`;

/** Opens the microphone without the browser's processing, which a phone does not apply and which distorts speech. */
function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** Resolves to the function that ends the capture. */
async function openCapture(onSamples: (samples: Int16Array) => void): Promise<() => Promise<void>> {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const workletUrl = URL.createObjectURL(new Blob([WORKLET_SOURCE], { type: "text/javascript" }));
  try {
    await context.audioWorklet.addModule(workletUrl);
    const worklet = new AudioWorkletNode(context, "pcm-capture", {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: "explicit",
    });
    worklet.port.onmessage = (event: MessageEvent<Int16Array>) => onSamples(event.data);
    // The stream opens last, so that its first samples have a consumer.
    const source = context.createMediaStreamSource(await openStream());
    source.connect(worklet);
    return () => {
      worklet.port.onmessage = null;
      closeStream(source.mediaStream);
      return context.close();
    };
  } catch (error) {
    await context.close();
    throw error;
  } finally {
    URL.revokeObjectURL(workletUrl);
  }
}

export function createBrowserMicrophone(): Microphone {
  let closeCapture: (() => Promise<void>) | null = null;

  return {
    async requestPermission() {
      const { state } = await navigator.permissions.query({ name: "microphone" });
      if (state !== "prompt") return state === "granted";
      try {
        closeStream(await openStream());
        return true;
      } catch (error) {
        if (error instanceof DOMException && error.name === "NotAllowedError") return false;
        throw error;
      }
    },

    async startCapture(onSamples) {
      closeCapture = await openCapture(onSamples);
    },

    async stopCapture() {
      await closeCapture?.();
      closeCapture = null;
    },
  };
}
