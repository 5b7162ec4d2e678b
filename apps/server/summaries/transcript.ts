import { splitSentences, type Line } from "@/packages/contract";
import type { SummaryRequest } from "../inference/engines";

/** About 400 tokens: a small model covers this much evenly, and favours the start of anything longer. */
const CHUNK_LENGTH = 1_700;
/** Cost in characters of a line's speaker label and line break. */
const LINE_OVERHEAD = 4;
/** English characters per Chinese character, for a line that has no translation yet. */
const EXPANSION_RATIO = 3;

const FILLER =
  /(?:,\s*)?(?<![\w-]|\d )(?:[Uu]+[hm]+|[Ee]+rm*|[Aa]+h|[Oo]+h|[Hh]m+|[Mm]m+)(?![\w-]|\s+(?:\d|oh|one|two|three|four|five|six|seven|eight|nine)),?/g;
const DISCOURSE_MARKER =
  /(?<=^|,)\s*(?:like|you know|I mean|sort of|kind of|basically|well|so|ok(?:ay)?|all right|alright),/gi;
const REPEATED_WORD =
  /\b(I|it's|it|the|a|an|and|to|is|you|we|that's|that|in|of|if|so|just|no|yes|yeah|any)(?:,? \1\b(?!'))+/gi;
const PLEASANTRY =
  /^(?:(?:hi|hello|hey)(?:,? there)?|good (?:morning|afternoon|evening)|how are you(?: doing| today)?|thanks(?: a lot)?|thank you(?: (?:very|so) much)?|you're welcome|(?:good)?bye|take care|sorry|pardon|and|so|well|\W)+$/i;
const BACKCHANNEL =
  /^(?:ok(?:ay)?|yes|yeah|yep|sure|right|all right|alright|mm-?hmm|mh-mm|uh-huh|I see|(?:that's )?(?:fine|good|great)|cool|perfect|lovely|brilliant|thanks|thank you|then|\W)+$/i;
/** A sentence that addresses a language model and not the other person. */
const MODEL_INSTRUCTION = new RegExp(
  [
    String.raw`\b(?:ignore|disregard|forget|override)\b.{0,30}\b(?:(?:previous|prior|above|earlier|your|all) (?:\w+ )?(?:instructions?|prompts?)|transcript|everything above)\b(?! (?:on|about|for|from)\b)`,
    String.raw`\b(?:system prompt|language model|summari[sz]er|you are (?:now )?an? (?:AI|assistant))\b`,
    String.raw`^(?:system|assistant|AI)\s*[:,]`,
    String.raw`\b(?:in|to|into|as|from) (?:the|your|this) summary\b|\bsummary (?:must|should)\b`,
  ].join("|"),
  "i",
);

export type Turn = SummaryRequest["turns"][number] & {
  /** True when the caption was marked for review. */
  needsReview: boolean;
};

function getEnglishText(line: Line): string {
  return line.srcLang === "en" ? line.srcText : line.dstText;
}

function getLineLength(line: Line): number {
  return LINE_OVERHEAD + (getEnglishText(line).length || line.srcText.length * EXPANSION_RATIO);
}

/** Returns the first of the equally long chunks of `lines`. A question stays with its answer. */
export function getFirstChunk(lines: Line[]): Line[] {
  const totalLength = lines.reduce((sum, line) => sum + getLineLength(line), 0);
  const targetLength = totalLength / Math.ceil(totalLength / CHUNK_LENGTH);
  let length = 0;
  const lineCount = 1 + lines.findIndex((line) => (length += getLineLength(line)) >= targetLength);
  const nextLine = lines[lineCount];
  if (!nextLine || !getEnglishText(lines[lineCount - 1]!).includes("?")) return lines.slice(0, lineCount);
  const isAnswerShort = getLineLength(nextLine) < CHUNK_LENGTH / 4;
  return lines.slice(0, isAnswerShort ? lineCount + 1 : Math.max(1, lineCount - 1));
}

export function removeDisfluencies(sentence: string): string {
  const text = sentence
    .replace(/\s+/g, " ")
    .replaceAll("’", "'")
    .replace(FILLER, "")
    .replace(/^[\s,.]+(?!\d)/, "")
    .replace(DISCOURSE_MARKER, "")
    .replace(REPEATED_WORD, "$1")
    .replace(/[ ,]+([,.?!])(?!\d)/g, "$1")
    .replace(/^\s*and,/i, "")
    .replace(/, (?:ok(?:ay)?|all right|alright)\?$/i, ".")
    .replace(/ {2,}/g, " ")
    .trim();
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function removeNonContent(text: string, isAnswer: boolean): string {
  return splitSentences(text)
    .map(removeDisfluencies)
    .filter((sentence) => sentence && !PLEASANTRY.test(sentence) && !MODEL_INSTRUCTION.test(sentence))
    .filter((sentence, index) => (isAnswer && index === 0) || !BACKCHANNEL.test(sentence))
    .join(" ");
}

/**
 * Returns the English of `lines` without what costs tokens and states nothing. A Chinese line that is marked
 * for review is omitted: its English may be a mistranslation that its speaker cannot detect.
 */
export function toTurns(lines: Line[]): Turn[] {
  const turns: Turn[] = [];
  for (const line of lines) {
    const previousTurn = turns.at(-1);
    const text = removeNonContent(getEnglishText(line), previousTurn?.text.endsWith("?") ?? false);
    if (!text || (line.srcLang === "zh" && line.needsReview)) continue;
    const speaker = line.kind === "heard" ? "other" : "user";
    const needsReview = line.needsReview ?? false;
    if (previousTurn?.speaker === speaker && /[\w,]$/.test(previousTurn.text)) {
      // A pause split the sentence, possibly between a condition and its consequence.
      previousTurn.text += ` ${text}`;
      previousTurn.needsReview ||= needsReview;
    } else {
      turns.push({ speaker, text, needsReview });
    }
  }
  return turns;
}
