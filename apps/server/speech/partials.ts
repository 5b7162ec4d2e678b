import { findSpeechRuns, getSpeechRange, toFrameCount } from "./frames";
import { MIN_SENTENCE_FRAMES } from "./monologue-split";
import type { PendingSegment } from "./pending-segment";
import type { Step } from "./steps";

const FIRST_PARTIAL_FRAMES = toFrameCount(0.45);
const MIN_INTERVAL_FRAMES = toFrameCount(0.28);
/** A partial's cost grows with the segment, so the interval is at least this fraction of its length. */
const INTERVAL_FRACTION = 0.15;

/** Even fast speech dips for this long between sentences. */
const SENTENCE_GAP_FRAMES = toFrameCount(0.06);
/** Speech after such a gap that Whisper needs to tell whether a new sentence began. */
const LOOKAHEAD_FRAMES = toFrameCount(0.6);
/** From this length, sentence ends are also searched for at intervals, because noise can hide the gaps. */
const MONOLOGUE_FRAMES = toFrameCount(5);
const MONOLOGUE_INTERVAL_FRAMES = toFrameCount(1.5);

/** True when the frames from `unseenIndex` on could reveal a finished sentence. */
function mayRevealSentence({ frames }: PendingSegment, unseenIndex: number): boolean {
  const { start, end } = getSpeechRange(frames);
  if (end - start >= MONOLOGUE_FRAMES && end - unseenIndex >= MONOLOGUE_INTERVAL_FRAMES) return true;
  return findSpeechRuns(frames, SENTENCE_GAP_FRAMES).some((run) => {
    const lookaheadEnd = run.start + LOOKAHEAD_FRAMES;
    return run.start - start >= MIN_SENTENCE_FRAMES && unseenIndex < lookaheadEnd && lookaheadEnd <= end;
  });
}

export function planPartial(segment: PendingSegment): Step {
  const { frames, attemptedEndSample } = segment;
  const { start, end } = getSpeechRange(frames);
  const unseenIndex = frames.findLastIndex((frame) => frame.startSample < attemptedEndSample) + 1;
  const interval = Math.max(MIN_INTERVAL_FRAMES, INTERVAL_FRACTION * (end - start));
  const isOptional = !mayRevealSentence(segment, unseenIndex);
  const isDue = !isOptional || (end - start >= FIRST_PARTIAL_FRAMES && end - unseenIndex >= interval);
  // In a silence the final may be only a frame away, and a native step cannot be interrupted.
  return isDue && end === frames.length
    ? { type: "recognize", purpose: "partial", frames, isOptional }
    : { type: "wait" };
}
