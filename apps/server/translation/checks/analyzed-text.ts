import { normalizeQuantities } from "@/apps/server/quantities/normalize";
import { findQuantities, type Quantity } from "@/apps/server/quantities/values";
import type { Language } from "@/packages/contract";

/** One side of a translation, with its quantities in digits. */
export interface AnalyzedText {
  text: string;
  language: Language;
  quantities: Quantity[];
}

/** Returns true if `target` agrees with `source` in one respect. */
export type Check = (source: AnalyzedText, target: AnalyzedText) => boolean;

export function analyzeText(rawText: string, language: Language): AnalyzedText {
  const text = normalizeQuantities(rawText, language);
  return { text, language, quantities: findQuantities(text, language) };
}

export function countMatches(text: string, globalPattern: RegExp): number {
  return text.match(globalPattern)?.length ?? 0;
}
