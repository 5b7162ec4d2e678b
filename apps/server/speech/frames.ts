import { SAMPLE_RATE } from "@/packages/contract";
import { VAD_FRAME_SAMPLES } from "../inference/engines";

/** 32 ms of audio. Only the last frame before a flush or a gap can be shorter. */
export interface Frame {
  samples: Float32Array;
  /** Index of the first sample in the session's audio. */
  startSample: number;
  isSpeech: boolean;
  levelDbfs: number;
}

/** Frame indexes; `end` is exclusive. */
export interface FrameRange {
  start: number;
  end: number;
}

/** Sample indexes in the session's audio; `endSample` is exclusive. */
export interface SpeechSpan {
  startSample: number;
  endSample: number;
}

export function toFrameCount(seconds: number): number {
  return Math.round((seconds * SAMPLE_RATE) / VAD_FRAME_SAMPLES);
}

export function toMilliseconds(sampleCount: number): number {
  return Math.round((sampleCount * 1_000) / SAMPLE_RATE);
}

/** Short enough for 对 or "No", and longer than a click. */
export const MIN_SPEECH_FRAMES = toFrameCount(0.13);
/** The VAD reports at least this much of a 0.25 s gap, and less for the closure of a stop consonant. */
export const MIN_PAUSE_FRAMES = toFrameCount(0.16);

export function countSpeechFrames(frames: readonly Frame[]): number {
  return frames.reduce((count, frame) => count + Number(frame.isSpeech), 0);
}

/** Returns the range from the first to the last speech frame. */
export function getSpeechRange(frames: readonly Frame[]): FrameRange {
  return {
    start: frames.findIndex((frame) => frame.isSpeech),
    end: frames.findLastIndex((frame) => frame.isSpeech) + 1,
  };
}

/** `frames` must contain speech. */
export function getSpeechSpan(frames: readonly Frame[]): SpeechSpan {
  const { start, end } = getSpeechRange(frames);
  const lastFrame = frames[end - 1]!;
  return {
    startSample: frames[start]!.startSample,
    endSample: lastFrame.startSample + lastFrame.samples.length,
  };
}

/** Returns the ranges of speech that pauses of at least `minPauseFrames` separate. */
export function findSpeechRuns(frames: readonly Frame[], minPauseFrames = MIN_PAUSE_FRAMES): FrameRange[] {
  const runs: FrameRange[] = [];
  frames.forEach((frame, index) => {
    if (!frame.isSpeech) return;
    const run = runs.at(-1);
    if (run && index - run.end < minPauseFrames) run.end = index + 1;
    else runs.push({ start: index, end: index + 1 });
  });
  return runs;
}

/** Makes any pause a better split point than a quiet syllable. */
const SPEECH_PENALTY_DB = 20;
/** Weights of the frames around a split. The 128 ms window is longer than the closure of a stop consonant. */
const SPLIT_WINDOW_WEIGHTS = [1, 2, 2, 1];

/** Returns the index in `range` before which a split is least likely to cut a word. */
export function findQuietestIndex(frames: readonly Frame[], range: FrameRange): number {
  let quietestIndex = range.start;
  let lowestCost = Infinity;
  for (let index = range.start; index < range.end; index++) {
    const cost = SPLIT_WINDOW_WEIGHTS.reduce((sum, weight, offset) => {
      const frame = frames[index + offset - SPLIT_WINDOW_WEIGHTS.length / 2];
      return frame ? sum + weight * (frame.levelDbfs + (frame.isSpeech ? SPEECH_PENALTY_DB : 0)) : Infinity;
    }, 0);
    if (cost < lowestCost) [quietestIndex, lowestCost] = [index, cost];
  }
  return quietestIndex;
}
