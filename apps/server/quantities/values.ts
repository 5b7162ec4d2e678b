import { splitSentences, type Language } from "@/packages/contract";
import { normalizeQuantities } from "./normalize";
import { findUnits, readUnits, type Span, type Unit } from "./units";
import { VALUE_PATTERNS, type Reading, type ValueKind } from "./value-patterns";

export interface Quantity {
  kind: ValueKind;
  /** Canonical in both languages: "1500", "2:45", "Friday". Undefined for words that only may be a number. */
  value?: string;
  /** `value`, and whatever else a translation may state for these words. */
  acceptedValues: string[];
  /** The possible readings of its unit; empty if it has none. */
  units: Unit[];
  valueSpan: Span;
  /** Covers the value and its unit. */
  unitSpan: Span;
}

function createQuantity(reading: Reading, text: string, valueSpan: Span, language: Language): Quantity {
  const { kind = "number", value, alternatives = [], impliedUnit } = reading;
  const acceptedValues = value === undefined ? alternatives : [value, ...alternatives];
  const quantity = { kind, value, acceptedValues, valueSpan, units: [], unitSpan: valueSpan };
  if (impliedUnit) return { ...quantity, units: findUnits(impliedUnit) };
  return kind === "weekday" || kind === "month"
    ? quantity
    : { ...quantity, ...readUnits(text, valueSpan, language) };
}

/** Returns the quantities of `normalizedText`, an output of `normalizeQuantities`, in text order. */
export function findQuantities(normalizedText: string, language: Language): Quantity[] {
  const quantities: Quantity[] = [];
  const claimedMask = new Uint8Array(normalizedText.length);
  for (const [pattern, readMatch] of VALUE_PATTERNS[language]) {
    for (const match of normalizedText.matchAll(pattern)) {
      const [start, end] = [match.index, match.index + match[0].length];
      if (claimedMask.subarray(start, end).includes(1)) continue;
      const reading = readMatch(match[0], {
        before: normalizedText.slice(0, start),
        after: normalizedText.slice(end),
      });
      if (!reading) continue;
      claimedMask.fill(1, start, end);
      quantities.push(createQuantity(reading, normalizedText, { start, end }, language));
    }
  }
  return quantities.sort((left, right) => left.valueSpan.start - right.valueSpan.start);
}

/**
 * Returns the numbers, times, weekdays and months that `text` states, in words or digits. The forms
 * compare with `===` across languages: 一千五 and "fifteen hundred" both give "1500".
 */
export function extractValues(text: string, language: Language): string[] {
  return splitSentences(text)
    .flatMap((sentence) => findQuantities(normalizeQuantities(sentence, language), language))
    .flatMap((quantity) => quantity.value ?? []);
}
