import type { Language } from "@/packages/contract";

/** Returns the values that `text` states, in a canonical form that compares with `===`. */
export function extractValues(text: string, _language: Language): string[] {
  return (text.match(/\d+(?:[,.:]\d+)*/g) ?? []).map((digits) => digits.replaceAll(",", ""));
}
