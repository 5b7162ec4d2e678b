import { splitSentences } from "@/packages/contract";
import { findQuietestIndex, getSpeechRange, toFrameCount, type Frame } from "./frames";
import type { PendingSegment, RecognizedSpan } from "./pending-segment";
import type { Step } from "./steps";

const MAX_SEGMENT_FRAMES = toFrameCount(12);
/** A split at the length limit leaves enough context for recognition on both sides. */
const MIN_FORCED_HEAD_FRAMES = toFrameCount(4);
const MIN_FORCED_REST_FRAMES = toFrameCount(1);

/** A shorter sentence stays on one line with the next. */
export const MIN_SENTENCE_FRAMES = toFrameCount(1.5);
/** From this length a comma also counts as a boundary. */
const LONG_SENTENCE_FRAMES = toFrameCount(7);
/** Whisper punctuates the end of any audio, so a boundary counts only when this much text follows it. */
const MIN_REST_LENGTH = 8;
/** Whisper sometimes puts a period at a hesitation. A split there would part "do not" from its verb. */
const UNFINISHED_ENDING =
  /(?:n't|\b(?:not|never|cannot|a|an|the|your|my|of|not to|and|or|but|if|is|are|will|would|should|must|can)|[不别没要是])[^\p{L}\p{N}]*$/iu;
/** Range around a boundary's estimated time. Estimates are early, because a partial completes the word that it cuts. */
const SEARCH_FRAMES = { before: toFrameCount(0.45), after: toFrameCount(0.65) };
const MAX_PROBE_FRAMES = toFrameCount(2.5);
const MATCHED_LETTER_COUNT = { en: 4, zh: 2 } as const;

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

/** Returns the frame at which the text passes `headLength`, interpolated between the results on either side of it. */
function estimateFrameIndex(segment: PendingSegment, draft: RecognizedSpan, headLength: number): number {
  const results = segment.listPrefixResults(segment.frames).filter((result) => result.text !== "");
  const longer = results.findLast((result) => estimateSpokenLength(result.text) > headLength) ?? draft;
  const shorter = results.find((result) => result.endSample < longer.endSample) ?? {
    text: "",
    endSample: draft.startSample,
  };
  const shorterLength = estimateSpokenLength(shorter.text);
  const fraction = (headLength - shorterLength) / (estimateSpokenLength(longer.text) - shorterLength);
  const sample = shorter.endSample + fraction * (longer.endSample - shorter.endSample);
  return segment.frames.findLastIndex((frame) => frame.startSample < sample);
}

/** Whisper silently drops a stray word after a sentence, so the start of the rest is verified as well as the head's end. */
function planVerifiedSplit(
  segment: PendingSegment,
  draftFrames: Frame[],
  frameIndex: number,
  expected: { headEnd: string; restStart: string },
): Step | undefined {
  const restFrames = draftFrames.slice(frameIndex, frameIndex + MAX_PROBE_FRAMES);
  const rest = segment.findResult(restFrames);
  if (!rest) return { type: "recognize", purpose: "probe", frames: restFrames };
  if (!extractLetters(rest.text).startsWith(expected.restStart)) return undefined;

  const headFrames = draftFrames.slice(0, frameIndex);
  const head = segment.findFinalResult(headFrames);
  if (!head) return { type: "recognize", purpose: "final", frames: headFrames };
  const headEnd = extractLetters(head.text).slice(-expected.headEnd.length - 2);
  return headEnd.includes(expected.headEnd) ? { type: "split", frameIndex } : undefined;
}

function planBoundary(segment: PendingSegment, draft: RecognizedSpan, textIndex: number): Step | undefined {
  const headText = draft.text.slice(0, textIndex);
  const draftFrames = segment.frames.filter((frame) => frame.startSample < draft.endSample);
  const headLength = estimateSpokenLength(headText);
  // The two differ when partials stayed at the sentence's end while the next one had begun.
  const earliestIndex = estimateFrameIndex(segment, draft, headLength - 1);
  const estimatedIndex = estimateFrameIndex(segment, draft, headLength);
  if (earliestIndex - getSpeechRange(draftFrames).start < MIN_SENTENCE_FRAMES) return undefined;

  const matchedLength = MATCHED_LETTER_COUNT[draft.language];
  const expected = {
    // Without the last letter, on which the two models often differ: "medicine" and "medicines".
    headEnd: extractLetters(headText).slice(-matchedLength - 1, -1),
    restStart: extractLetters(draft.text.slice(textIndex)).slice(0, matchedLength),
  };
  const start = earliestIndex - SEARCH_FRAMES.before;
  const end = Math.min(estimatedIndex + SEARCH_FRAMES.after, draftFrames.length - 1);
  // The quietest point overall, then the quietest one on the other side of the estimate.
  for (const range of [
    { start, end },
    { start, end: estimatedIndex },
    { start: estimatedIndex, end },
  ]) {
    const step = planVerifiedSplit(segment, draftFrames, findQuietestIndex(draftFrames, range), expected);
    if (step) return step;
  }
  return undefined;
}

/**
 * Finalises finished sentences while the speaker continues, so that only the last one remains to be recognized
 * and translated at the end.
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
