import type { Language } from "@/packages/contract";

/** Keeps a prompt and its answer within the translator's context. Models also drop parts of longer input. */
const MAX_SENTENCE_LENGTH: Record<Language, number> = { en: 320, zh: 100 };

/** Where to cut an overlong sentence, best first. The second never parts a number from its unit. */
const CUT_PATTERNS = [
  /^.{20,}(?:[，；]|[,;] )/su,
  /^.{20,}(?:[a-z] (?=[a-z])|\p{Script=Han}{4}(?=\p{Script=Han}{2}))/su,
  /^.+(?=.)/su,
];

/** Each clause keeps its closing punctuation. */
export function splitClauses(sentence: string): string[] {
  return sentence
    .split(
      /(?<=[，；])|(?<=[,;]) (?!\d{4}\b|[A-Z]\b[,.])| (?=but\b|because\b|and (?:I|you|we|it|then|do|don't|please)\b)/,
    )
    .filter((clause) => clause.trim() !== "");
}

export function splitOverlongSentence(sentence: string, language: Language): string[] {
  if (sentence.length <= MAX_SENTENCE_LENGTH[language]) return [sentence];
  const window = sentence.slice(0, MAX_SENTENCE_LENGTH[language]);
  const head = CUT_PATTERNS.map((pattern) => pattern.exec(window)?.[0]).find(Boolean)!;
  return [head.trim(), ...splitOverlongSentence(sentence.slice(head.length), language)];
}

export function joinTranslations(parts: string[], language: Language): string {
  // Chinese takes no space, except between two parts that would otherwise read as one number or code.
  return parts
    .reduce(
      (text, part) =>
        language === "en" || (/[ -~]$/.test(text) && /^[ -~]/.test(part)) ? `${text} ${part}` : text + part,
      "",
    )
    .trim();
}
