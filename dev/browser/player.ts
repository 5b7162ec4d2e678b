import type { AudioPlayer } from "@/packages/platform/audio/types";

export function createBrowserPlayer(): AudioPlayer {
  let context: AudioContext | undefined;

  return {
    async playWav(wav, signal) {
      // A context created before the first user gesture would stay suspended.
      context ??= new AudioContext();
      // decodeAudioData detaches its argument, and the caller keeps `wav` for a replay.
      const buffer = await context.decodeAudioData(wav.slice(0));
      if (signal.aborted) return;
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(context.destination);
      source.start();
      await new Promise((resolve) => {
        source.addEventListener("ended", resolve);
        signal.addEventListener("abort", resolve);
      });
      source.stop();
    },
  };
}
