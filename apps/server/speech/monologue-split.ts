import { splitSentences } from "@/packages/contract";
import { findQuietestIndex, getSpeechRange, getSpeechSpan, toFrameCount } from "./frames";
import type { PendingSegment, RecognizedSpan } from "./pending-segment";
import type { Step } from "./steps";

const MAX_SEGMENT_FRAMES = toFrameCount(12);
/** A split at the length limit leaves enough context for recognition on both sides. */
const MIN_FORCED_HEAD_FRAMES = toFrameCount(4);
const MIN_FORCED_REST_FRAMES = toFrameCount(1);

/** A shorter sentence stays on one line with the next. */
const MIN_SENTENCE_FRAMES = toFrameCount(1.5);
/** From this length a comma also counts as a boundary. */
const LONG_SENTENCE_FRAMES = toFrameCount(7);
/** Whisper punctuates the end of any audio, so a boundary counts only when this much text follows it. */
const MIN_REST_LENGTH = 8;
/** Whisper sometimes puts a period at a hesitation. A split there would part "do not" from its verb. */
const UNFINISHED_ENDING =
  /(?:n't|\b(?:not|never|cannot|a|an|the|your|my|of|to|and|or|but|if|is|are|will|would|should|must|can)|[不别没要是])[^\p{L}\p{N}]*$/iu;
/** Bounds the error of estimating a boundary's time from its position in the text. */
const SEARCH_RADIUS_FRAMES = toFrameCount(0.7);
const MATCHED_ENDING_LENGTH = { en: 5, zh: 2 } as const;

/** Splits a segment that has reached the length limit at its quietest point. */
export function planLengthSplit(segment: PendingSegment): Step | undefined {
  if (getSpeechRange(segment.frames).end < MAX_SEGMENT_FRAMES) return undefined;
  const range = { start: MIN_FORCED_HEAD_FRAMES, end: MAX_SEGMENT_FRAMES - MIN_FORCED_REST_FRAMES };
  return { type: "split", frameIndex: findQuietestIndex(segment.frames, range) };
}

function extractLetters(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
}

/** In Latin letters. A digit or a Han character takes about as long to say as four of them. */
function estimateSpokenLength(text: string): number {
  return extractLetters(text).replace(/[\p{N}\p{Script=Han}]/gu, "....").length;
}

/** Does not split after a digit, where a comma may be inside an amount, a date or a phone number. */
function splitClauses(sentence: string): string[] {
  return sentence.split(/(?<=\p{L}(?:, |，))/u);
}

/** Returns the index in `text` of each of its consecutive `parts` that can start a line. */
function findBoundaries(text: string, parts: string[]): number[] {
  let searchIndex = 0;
  return parts.flatMap((part) => {
    const index = text.indexOf(part, searchIndex);
    searchIndex = index + part.length;
    const isBoundary =
      index > 0 && text.length - index >= MIN_REST_LENGTH && !UNFINISHED_ENDING.test(text.slice(0, index));
    return isBoundary ? index : [];
  });
}

function planBoundary(segment: PendingSegment, draft: RecognizedSpan, textIndex: number): Step | undefined {
  const [headText, restText] = [draft.text.slice(0, textIndex), draft.text.slice(textIndex)];
  const speechIndexes = segment.frames.flatMap((frame, index) =>
    frame.isSpeech && frame.startSample < draft.endSample ? index : [],
  );
  const headFrameCount = Math.floor(
    (speechIndexes.length * estimateSpokenLength(headText)) / estimateSpokenLength(draft.text),
  );
  const estimatedIndex = speechIndexes[headFrameCount];
  if (estimatedIndex === undefined || headFrameCount < MIN_SENTENCE_FRAMES) return undefined;
  const frameIndex = findQuietestIndex(segment.frames, {
    start: estimatedIndex - SEARCH_RADIUS_FRAMES,
    end: Math.min(estimatedIndex + SEARCH_RADIUS_FRAMES, speechIndexes.at(-1)!),
  });

  const headFrames = segment.frames.slice(0, frameIndex);
  const head = segment.findFinalResult(headFrames);
  if (!head) return { type: "recognize", purpose: "final", frames: headFrames };
  const expectedEnding = extractLetters(headText).slice(-MATCHED_ENDING_LENGTH[draft.language]);
  if (!extractLetters(head.text).endsWith(expectedEnding)) return undefined;
  const { startSample } = getSpeechSpan(segment.frames.slice(frameIndex));
  return { type: "split", frameIndex, restDraft: { ...draft, startSample, text: restText, isFinal: false } };
}

/**
 * Finalises finished sentences while the speaker continues, so that only the last one remains to be recognized
 * and translated at the end. The split is made only if the accurate model hears the sentence end exactly there.
 */
export function planSentenceSplit(segment: PendingSegment): Step | undefined {
  const draft = segment.findDraft();
  if (!draft) return undefined;
  const sentences = splitSentences(draft.text);
  const clauses = segment.frames.length < LONG_SENTENCE_FRAMES ? [] : sentences.flatMap(splitClauses);
  for (const textIndex of [
    ...findBoundaries(draft.text, sentences),
    ...findBoundaries(draft.text, clauses).slice(-1),
  ]) {
    const step = planBoundary(segment, draft, textIndex);
    if (step) return step;
  }
  return undefined;
}
