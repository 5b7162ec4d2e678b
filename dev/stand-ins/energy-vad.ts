import type { VoiceActivityDetector, VoiceActivityStream } from "@/apps/server/inference/engines";
import { getLevelDbfs } from "@/apps/server/speech/pcm";

/** The noise floor is the quietest frame of the last 2 s, a span in which speech nearly always has a gap. */
const NOISE_WINDOW_FRAMES = 62;
const MIN_NOISE_FLOOR_DBFS = -70;
/** Also applies before the first gap, so that speech from the first sample is detected. */
const MAX_NOISE_FLOOR_DBFS = -30;
const INITIAL_NOISE_FLOOR_DBFS = -50;
/** The probability rises linearly from 0 to 1 between these levels above the noise floor. */
const MIN_SPEECH_MARGIN_DB = 6;
const CERTAIN_SPEECH_MARGIN_DB = 20;

function createEnergyStream(): VoiceActivityStream {
  const recentLevels = [INITIAL_NOISE_FLOOR_DBFS];
  return {
    async getSpeechProbability(frame) {
      const level = getLevelDbfs(frame);
      if (recentLevels.push(level) > NOISE_WINDOW_FRAMES) recentLevels.shift();
      const noiseFloor = Math.max(Math.min(...recentLevels, MAX_NOISE_FLOOR_DBFS), MIN_NOISE_FLOOR_DBFS);
      const probability =
        (level - noiseFloor - MIN_SPEECH_MARGIN_DB) / (CERTAIN_SPEECH_MARGIN_DB - MIN_SPEECH_MARGIN_DB);
      return Math.min(Math.max(probability, 0), 1);
    },
  };
}

/** Treats any sound well above the noise floor as speech. */
export function createEnergyVad(): VoiceActivityDetector {
  return { createStream: createEnergyStream };
}
