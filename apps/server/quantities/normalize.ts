import type { Language } from "@/packages/contract";
import { normalizeChineseQuantities } from "./chinese-rules";
import { normalizeEnglishQuantities } from "./english-rules";

/**
 * Rewrites the spoken quantities of one sentence as digits: 六万五 becomes 65,000 and "a quarter to
 * three" 2:45. Idioms, and numbers up to ten that measure nothing, stay words.
 */
export function normalizeQuantities(text: string, language: Language): string {
  return language === "en" ? normalizeEnglishQuantities(text) : normalizeChineseQuantities(text);
}
