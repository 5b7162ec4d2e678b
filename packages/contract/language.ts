import { z } from "zod";

export const languageSchema = z.enum(["en", "zh"]);
export type Language = z.infer<typeof languageSchema>;

/** "Z-H-A-N-G", "L I U", "SW1A", "500mg". */
const SPELLING_OR_CODE = /\b[a-z](?:[-,. ]{1,2}[a-z]\b(?!['’]))+|\b[a-z]*\d[a-z\d]*/gi;

export function getTargetLanguage(srcLang: Language): Language {
  return srcLang === "en" ? "zh" : "en";
}

/**
 * Compares Han characters with Latin words, so that 我对penicillin过敏 is Chinese.
 * Digits, punctuation, spelled letters and codes do not count; text with no Han character is English.
 */
export function detectLanguage(text: string): Language {
  const normalizedText = text.normalize("NFKC").replace(SPELLING_OR_CODE, " ");
  const hanCount = normalizedText.match(/\p{Script=Han}/gu)?.length ?? 0;
  const wordCount = normalizedText.match(/\p{Script=Latin}+(?:['’]\p{Script=Latin}+)*/gu)?.length ?? 0;
  return hanCount > 0 && hanCount >= wordCount ? "zh" : "en";
}
