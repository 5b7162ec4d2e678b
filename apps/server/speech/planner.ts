import { SAMPLE_RATE } from "@/packages/contract";
import { getSpeechSpan, toFrameCount } from "./frames";
import { planLengthSplit, planSentenceSplit } from "./monologue-split";
import type { PendingSegment } from "./pending-segment";
import type { Step } from "./steps";
import { planTurnSplit } from "./turn-split";

/** The final recognition starts after this much silence, so that it overlaps the wait for the endpoint. */
const SPECULATION_FRAMES = toFrameCount(0.1);
const FIRST_PARTIAL_SAMPLES = 0.45 * SAMPLE_RATE;
const MIN_PARTIAL_INTERVAL_SAMPLES = 0.28 * SAMPLE_RATE;
/** A partial's cost grows with the segment, so the interval is at least this fraction of its length. */
const PARTIAL_INTERVAL_FRACTION = 0.15;
/** In a monologue only a partial can find the end of a sentence, so draft translations may not hold it up for long. */
const MONOLOGUE_SAMPLES = 4 * SAMPLE_RATE;
const MAX_MONOLOGUE_INTERVAL_SAMPLES = 1.3 * SAMPLE_RATE;

function planPartial(segment: PendingSegment): Step {
  const { startSample, endSample } = getSpeechSpan(segment.frames);
  const speechLength = endSample - startSample;
  const unseenLength = endSample - segment.attemptedEndSample;
  const interval = Math.max(MIN_PARTIAL_INTERVAL_SAMPLES, PARTIAL_INTERVAL_FRACTION * speechLength);
  const isDue = speechLength >= FIRST_PARTIAL_SAMPLES && unseenLength >= interval;
  // In a silence the final may be only a frame away, and a native step cannot be interrupted.
  if (!isDue || segment.countTrailingSilence() > 0) return { type: "wait" };
  const isOptional = speechLength < MONOLOGUE_SAMPLES || unseenLength < MAX_MONOLOGUE_INTERVAL_SAMPLES;
  return { type: "recognize", purpose: "partial", frames: segment.frames, isOptional };
}

/**
 * Chooses the next step from the segment's audio and results alone. It has no side effects, so live audio and a
 * 30 s catch-up follow the same rules, and a failed recognition is simply planned again.
 */
export function planStep(segment: PendingSegment): Step {
  const hasSpeechStopped = segment.isClosed || segment.countTrailingSilence() >= SPECULATION_FRAMES;
  const splitStep = planLengthSplit(segment) ?? planTurnSplit(segment, hasSpeechStopped);
  if (splitStep) return splitStep;
  if (!hasSpeechStopped) return planSentenceSplit(segment) ?? planPartial(segment);

  const result = segment.findFinalResult(segment.frames);
  if (result) return segment.isClosed ? { type: "commit", result } : { type: "wait" };
  return planSentenceSplit(segment) ?? { type: "recognize", purpose: "final", frames: segment.frames };
}
