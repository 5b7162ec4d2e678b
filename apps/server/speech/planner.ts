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

function planPartial(segment: PendingSegment): Step {
  const { startSample, endSample } = getSpeechSpan(segment.frames);
  const speechLength = endSample - startSample;
  const interval = Math.max(MIN_PARTIAL_INTERVAL_SAMPLES, PARTIAL_INTERVAL_FRACTION * speechLength);
  const isDue = speechLength >= FIRST_PARTIAL_SAMPLES && endSample - segment.attemptedEndSample >= interval;
  // In a silence the final may be only a frame away, and a native step cannot be interrupted.
  if (!isDue || segment.countTrailingSilence() > 0) return { type: "wait" };
  return { type: "recognize", purpose: "partial", frames: segment.frames };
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
