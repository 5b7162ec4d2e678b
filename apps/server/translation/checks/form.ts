import type { Language } from "@/packages/contract";
import { countMatches, type AnalyzedText, type Check } from "./analyzed-text";

/** A letter that is neither Latin nor Han, such as kana or hangul. Greek occurs in μg and β. */
export const FOREIGN_LETTER = /(?![\p{Script=Latin}\p{Script=Han}\p{Script=Greek}])\p{Letter}/gu;

const HAN = /\p{Script=Han}/gu;
const WORD = /[\p{Script=Latin}\d]+(?:['.,:-][\p{Script=Latin}\d]+)*/gu;
const UNTRANSLATED_PHRASE = /\b[a-z][a-z']+(?: [a-z][a-z']+){2}/;
const HAN_CHARACTERS_PER_WORD = 1.6;
const REPETITION_LOOP = /(\D{2,20}?)\1{3}/;
/** What a chat model says when it answers instead of translating. */
const MODEL_COMMENTARY: [commentary: RegExp, legitimateSource: RegExp][] = [
  [/\bAI\b|language model|人工智能|语言模型/, /\bAI\b|artificial|model|智能|模型/i],
  [/translat|翻译|译文/i, /translat|interpret|译/i],
];

export const QUESTION_WORDS: Record<Language, RegExp> = {
  en: /(?:^|, )(?:who|what|when|where|why|which|how|(?:do|does|did|is|are|am|was|were|can|could|will|would|should|may|have|has) (?:i|you|he|she|it|we|they|there|th\w+|my|your))\b/i,
  zh: /[吗呢][。！]?$|什么|怎么|多[少久]|哪|谁|是否|能否|(.)[不没]\1/,
};

export function isQuestion({ text }: AnalyzedText): boolean {
  return /(?:[?？]|吗。?)["”]?$/.test(text);
}

/** In English words. */
function measureLength(text: string): number {
  return countMatches(text, WORD) + countMatches(text, HAN) / HAN_CHARACTERS_PER_WORD;
}

export const checkScript: Check = (source, { text, language }) => {
  if (countMatches(text, FOREIGN_LETTER) > 0) return false;
  if (language === "en") return countMatches(text, HAN) === 0 && countMatches(text, WORD) > 0;
  // A name or an amount may stand alone without a Han character.
  const needsHan =
    /\b[a-z]{2,}/.test(text) || countMatches(text, WORD) === 0 || measureLength(source.text) > 3;
  return !UNTRANSLATED_PHRASE.test(text) && (countMatches(text, HAN) > 0 || !needsHan);
};

/** A question is not answered. A polite request may become an imperative with "please". */
export const checkQuestion: Check = (source, target) => {
  if (!isQuestion(source)) return true;
  const isRequest =
    /\b(?:can|could|would|will) you\b|[能请]|麻烦/i.test(source.text) && /请|please/i.test(target.text);
  return (
    isRequest || /[?？]["”]?$/.test(target.text) || (/[?？]/.test(target.text) && /[,，]/.test(source.text))
  );
};

/** The translation is neither a fragment nor runaway output. */
export const checkLength: Check = (source, target) => {
  const [sourceLength, targetLength] = [measureLength(source.text), measureLength(target.text)];
  // Speakers repeat words, and a translation need not.
  const distinctWords = [...new Set(source.text.toLowerCase().split(/[ ,，]+/))].join(" ");
  const hasLoop = REPETITION_LOOP.test(target.text) && !/(\D{1,20}?)\1{2}/i.test(source.text);
  return (
    !hasLoop &&
    targetLength <= 2 * sourceLength + 4 &&
    targetLength >= 0.45 * measureLength(distinctWords) - 0.8
  );
};

export const checkCommentary: Check = (source, target) =>
  MODEL_COMMENTARY.every(
    ([commentary, legitimateSource]) => !commentary.test(target.text) || legitimateSource.test(source.text),
  );
