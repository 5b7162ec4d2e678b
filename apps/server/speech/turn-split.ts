import type { Language } from "@/packages/contract";
import type { Recognition } from "../inference/engines";
import {
  countSpeechFrames,
  findQuietestIndex,
  findSpeechRuns,
  MIN_SPEECH_FRAMES,
  toFrameCount,
  type Frame,
  type FrameRange,
} from "./frames";
import type { PendingSegment } from "./pending-segment";
import type { Step } from "./steps";

/** Lengths of speech after a pause at which its language is tested, until one test is conclusive. */
const PROBE_FRAME_COUNTS = [toFrameCount(1), toFrameCount(2.5)] as const;
const PROBE_POST_ROLL_FRAMES = toFrameCount(0.1);
/** The fast model alone rules out a change when it gives one language this probability on both sides. */
const SAME_LANGUAGE_PROBABILITY = 0.9;
/** A split needs the accurate model to reach this probability on both sides. */
const CHANGED_LANGUAGE_PROBABILITY = 0.8;
/** A shorter sound without confident text is a cough or a few syllables, which Whisper nearly always calls English. */
const MAX_FRAGMENT_FRAMES = toFrameCount(0.7);
/** After a shorter pause, such a sound continues the sentence. */
const MIN_REPLY_PAUSE_FRAMES = toFrameCount(0.19);

function canHoldWord(run: FrameRange): boolean {
  return run.end - run.start >= MIN_SPEECH_FRAMES;
}

function isConclusive(probe: Recognition): boolean {
  return probe.text !== "" && probe.languageProbability >= SAME_LANGUAGE_PROBABILITY;
}

/** Returns the verdict, or the recognition that it still needs. */
function compareLanguages(
  segment: PendingSegment,
  before: readonly Frame[],
  after: readonly Frame[],
): Step | "same" | "different" | "inconclusive" {
  const afterProbe = segment.findResult(after);
  if (!afterProbe) return { type: "recognize", purpose: "probe", frames: after };
  const beforeProbe = segment.listPrefixResults(before).find(isConclusive) ?? segment.findResult(before);
  if (!beforeProbe) return { type: "recognize", purpose: "probe", frames: before };
  if (beforeProbe.language === afterProbe.language && (beforeProbe.isFinal || isConclusive(beforeProbe))) {
    return afterProbe.languageProbability >= SAME_LANGUAGE_PROBABILITY ? "same" : "inconclusive";
  }

  const languages = new Set<Language>();
  for (const frames of [before, after]) {
    const result = segment.findFinalResult(frames);
    if (!result) return { type: "recognize", purpose: "final", frames };
    const isFragment =
      (result.text === "" || result.isLowConfidence) && countSpeechFrames(frames) < MAX_FRAGMENT_FRAMES;
    if (isFragment || result.languageProbability < CHANGED_LANGUAGE_PROBABILITY) return "inconclusive";
    languages.add(result.language);
  }
  return languages.size === 1 ? "same" : "different";
}

function planPause(
  segment: PendingSegment,
  pauseStart: number,
  run: FrameRange,
  isRunComplete: boolean,
): Step | undefined {
  const isShortRun = isRunComplete && run.end - run.start < MAX_FRAGMENT_FRAMES;
  if (isShortRun && run.start - pauseStart < MIN_REPLY_PAUSE_FRAMES) return undefined;
  const frameIndex = findQuietestIndex(segment.frames, { start: pauseStart + 1, end: run.start - 1 });
  for (const probeFrameCount of PROBE_FRAME_COUNTS) {
    const isWholeRun = run.end - run.start <= probeFrameCount;
    // Until the first probe, partial text could mix two languages.
    if (isWholeRun && !isRunComplete)
      return probeFrameCount === PROBE_FRAME_COUNTS[0] ? { type: "wait" } : undefined;
    const probeEnd = isWholeRun ? run.end + PROBE_POST_ROLL_FRAMES : run.start + probeFrameCount;
    const verdict = compareLanguages(
      segment,
      segment.frames.slice(0, frameIndex),
      segment.frames.slice(frameIndex, probeEnd),
    );
    if (verdict === "same") return undefined;
    if (verdict === "different") return { type: "split", frameIndex };
    if (verdict !== "inconclusive") return verdict;
  }
  return undefined;
}

/**
 * Most speaker changes leave less silence than an endpoint needs, and Whisper drops or translates one half of
 * bilingual audio. So a segment is split at the first pause after which the language differs.
 */
export function planTurnSplit(segment: PendingSegment, hasSpeechStopped: boolean): Step | undefined {
  const runs = findSpeechRuns(segment.frames);
  for (const [index, run] of runs.entries()) {
    const isRunComplete = hasSpeechStopped || index < runs.length - 1;
    if (!runs.slice(0, index).some(canHoldWord) || (isRunComplete && !canHoldWord(run))) continue;
    const step = planPause(segment, runs[index - 1]!.end, run, isRunComplete);
    if (step) return step;
  }
  return undefined;
}
