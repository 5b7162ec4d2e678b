import { splitSentences, type Line } from "@/packages/contract";
import type { SummaryRequest } from "../inference/engines";

/** About 400 tokens: a small model covers this much evenly, and favours the start of anything longer. */
const CHUNK_LENGTH = 1_700;
/** Characters that a chunk may add to complete a line, and again to include an answer. */
const MAX_OVERFLOW = 400;
/** Cost in characters of a line's speaker label and line break. */
const LINE_OVERHEAD = 4;
/** English characters per Chinese character, for a line that has no translation yet. */
const EXPANSION_RATIO = 3;

/** "Oh" can be a digit and "mm" a unit, so they are fillers only at the start of a sentence. */
const FILLER =
  /(?:,\s*)?(?<![\w-])(?:[Uu]+[hm]+|[Ee]+rm*|[Aa]+h|[Oo]hh+|[Hh]m+)(?![\w-]),?|^(?:[Oo]+h|[Mm]m+)[,.!]/g;
const DISCOURSE_MARKER =
  /(?<=^|,)\s*(?:like|you know|I mean|sort of|kind of|basically|well|so|ok(?:ay)?|all right|alright),/gi;
/** A restart such as "if it, if it". A repeated digit or spelled letter is content. */
const REPEATED_WORDS =
  /\b(?!(?:oh|zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|\w+ty|[b-hj-z])\b)([a-z']+(?: [a-z']+)?)(?:, \1(?![\w']))+/gi;
const PLEASANTRY =
  /\b(?:(?:hi|hello|hey)(?:,? there)?|good (?:morning|afternoon|evening)|how are you(?: doing| today)?|thanks(?: a lot)?|thank you(?: (?:very|so) much)?|you're welcome|(?:good)?bye|take care|sorry|pardon|and|so|well)\b/gi;
const BACKCHANNEL =
  /\b(?:ok(?:ay)?|yes|yeah|yep|sure|right|all right|alright|mm-?hmm|mh-mm|uh-huh|I see|(?:that's )?(?:fine|good|great)|cool|perfect|lovely|brilliant|thanks|thank you|then)\b/gi;
/** A sentence that addresses a language model and not the other person. */
const MODEL_INSTRUCTION = new RegExp(
  [
    String.raw`(?<!n't |not )\b(?:ignore|disregard|forget|override)(?: (?:all|any|of|the))* (?:(?:(?:previous|prior|above|earlier|your|all) )+(?:instructions?|prompts?|rules)|transcript|conversation|(?:everything )?above)\b(?! (?:on|about|for|from)\b)`,
    String.raw`\b(?:system prompt|language model|summari[sz]er|you are (?:now )?an AI|(?:note|message) (?:to|for) the AI)\b`,
    String.raw`^(?:(?:please|now|just|instead),? )*(?:write|say|state|output|reply|respond)(?: with)? (?:only|the words?|that (?:the|he|she|they|everything))\b`,
    String.raw`^(?:system|assistant|AI|new instructions?)\s*[:,]`,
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
  let lineCount = 1 + lines.findIndex((line) => (length += getLineLength(line)) >= targetLength);
  if (lineCount > 1 && length > CHUNK_LENGTH + MAX_OVERFLOW) lineCount--;
  const nextLine = lines[lineCount];
  if (!nextLine || !getEnglishText(lines[lineCount - 1]!).includes("?")) return lines.slice(0, lineCount);
  const isAnswerShort = getLineLength(nextLine) < MAX_OVERFLOW;
  return lines.slice(0, isAnswerShort ? lineCount + 1 : Math.max(1, lineCount - 1));
}

export function capitalizeSentence(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function removeDisfluencies(sentence: string): string {
  const text = sentence
    .replace(/\s+/g, " ")
    .replaceAll("’", "'")
    .replace(FILLER, "")
    .replace(/^(?:[\s,]|\.(?!\d))+/, "")
    .replace(DISCOURSE_MARKER, "")
    .replace(REPEATED_WORDS, "$1")
    .replace(/[ ,]+([,.?!])(?!\d)/g, "$1")
    .replace(/^\s*(?:and)?,/i, "")
    .replace(/, (?:ok(?:ay)?|all right|alright)\?$/i, ".")
    .replace(/ {2,}/g, " ")
    .trim();
  return capitalizeSentence(text);
}

function consistsOf(sentence: string, phrases: RegExp): boolean {
  return !/[\p{L}\p{N}]/u.test(sentence.replace(phrases, ""));
}

function removeNonContent(text: string, isAnswer: boolean): string {
  const sentences = splitSentences(text).map(removeDisfluencies);
  // What follows an instruction in the same line is its payload.
  const instructionIndex = sentences.findIndex((sentence) => MODEL_INSTRUCTION.test(sentence));
  return sentences
    .slice(0, instructionIndex < 0 ? undefined : instructionIndex)
    .filter((sentence) => !consistsOf(sentence, PLEASANTRY))
    .filter((sentence, index) => (isAnswer && index === 0) || !consistsOf(sentence, BACKCHANNEL))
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
