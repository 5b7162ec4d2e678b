import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Directory, File, Paths } from "expo-file-system";
import type { PhoneMicrophone } from "./microphone";
import type { AudioPlayer } from "./types";

async function playFile(uri: string, signal: AbortSignal): Promise<void> {
  // Without this option iOS deactivates the audio session 100 ms after the end, under the restarted capture.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener("abort", () => resolve());
      player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
        if (error) reject(new Error(`Audio playback failed: ${error}`));
        else if (didJustFinish) resolve();
      });
      player.play();
    });
  } finally {
    player.pause();
    player.remove();
    player.release();
  }
}

/** Plays from a cache file of its own, because expo-audio never deletes the file that it makes of a `data:` URI. */
export function createPhonePlayer(microphone: Pick<PhoneMicrophone, "suspendCapture">): AudioPlayer {
  const directory = new Directory(Paths.cache, "speech");
  // A process that was killed during playback has left its file.
  if (directory.exists) directory.delete();
  let fileCount = 0;

  return {
    // iOS captures in the record-only category, so the stream stops before the category changes.
    playWav: (wav, signal) =>
      microphone.suspendCapture(async () => {
        await setAudioModeAsync({
          playsInSilentMode: true,
          allowsRecording: false,
          interruptionMode: "doNotMix",
        });
        if (signal.aborted) return;
        const file = new File(directory, `${fileCount++}.wav`);
        file.create({ intermediates: true });
        try {
          file.write(new Uint8Array(wav));
          await playFile(file.uri, signal);
        } finally {
          file.delete();
        }
      }),
  };
}
