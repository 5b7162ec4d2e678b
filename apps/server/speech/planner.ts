import { toFrameCount } from "./frames";
import { planLengthSplit, planSentenceSplit } from "./monologue-split";
import { planPartial } from "./partials";
import type { PendingSegment } from "./pending-segment";
import type { Step } from "./steps";
import { planTurnSplit } from "./turn-split";

/** The final recognition starts after this much silence, so that it overlaps the wait for the endpoint. */
const SPECULATION_FRAMES = toFrameCount(0.1);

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
