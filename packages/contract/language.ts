import { z } from "zod";

export const languageSchema = z.enum(["en", "zh"]);
export type Language = z.infer<typeof languageSchema>;

export function getTargetLanguage(srcLang: Language): Language {
  return srcLang === "en" ? "zh" : "en";
}

/**
 * Compares Han characters with Latin words, so that 我对penicillin过敏 is Chinese.
 * Digits, spaces and punctuation do not count; text with no Han character is English.
 */
export function detectLanguage(text: string): Language {
  const normalizedText = text.normalize("NFKC");
  const hanCount = normalizedText.match(/\p{Script=Han}/gu)?.length ?? 0;
  const wordCount = normalizedText.match(/\p{Script=Latin}+(?:['’]\p{Script=Latin}+)*/gu)?.length ?? 0;
  return hanCount > 0 && hanCount >= wordCount ? "zh" : "en";
}
