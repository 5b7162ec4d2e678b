import type { Language } from "@/packages/contract";
import { CHINESE_WEEKDAYS, ENGLISH_MONTHS, ENGLISH_WEEKDAYS } from "../quantities/calendar";
import { roundValue } from "../quantities/digits";
import type { UnitKind } from "../quantities/unit-catalogue";
import { formatWithUnit, type Span } from "../quantities/units";
import type { Quantity } from "../quantities/values";
import type { AnalyzedText } from "./checks/analyzed-text";
import { findUnmatchedQuantities, mentionsAnyUnit, sharesUnit, sharesValue } from "./checks/quantities";

/** Returns the text of `target` with one fault corrected, or undefined if it finds none that is unambiguous. */
export type Repair = (source: AnalyzedText, target: AnalyzedText) => string | undefined;

/** Units that can be added to a number, or removed from it, without breaking the grammar. */
const DETACHABLE_KINDS: UnitKind[] = ["currency", "dayPeriod"];

function replaceSpan(text: string, { start, end }: Span, replacement: string): string {
  return (
    text.slice(0, start) +
    replacement +
    text.slice(replacement.endsWith(".") && text[end] === "." ? end + 1 : end)
  );
}

function getValueText({ text }: AnalyzedText, { valueSpan }: Quantity): string {
  return text.slice(valueSpan.start, valueSpan.end);
}

function formatValue(source: AnalyzedText, quantity: Quantity, language: Language): string {
  const value = quantity.value!;
  if (language === "zh" && quantity.kind === "weekday")
    return `周${CHINESE_WEEKDAYS[ENGLISH_WEEKDAYS.indexOf(value)]}`;
  if (language === "zh" && quantity.kind === "month") return String(ENGLISH_MONTHS.indexOf(value) + 1);
  const sourceText = getValueText(source, quantity);
  return quantity.kind !== "month" && /^\d/.test(sourceText) ? sourceText.replace(/[() ]+/g, " ") : value;
}

function getHourSuffix({ text }: AnalyzedText, { valueSpan }: Quantity): string {
  return /^(?:点钟?| o'clock)/.exec(text.slice(valueSpan.end))?.[0] ?? "";
}

function isClockTime(side: AnalyzedText, quantity: Quantity): boolean {
  return (
    quantity.kind === "time" ||
    getHourSuffix(side, quantity) !== "" ||
    /^ ?[ap]\.?m\b/i.test(side.text.slice(quantity.valueSpan.end))
  );
}

function hasSameRole(expected: Quantity, actual: Quantity): boolean {
  const kinds = [expected.kind, actual.kind].map((kind) => (kind === "digitString" ? "number" : kind));
  const unitKinds = [expected, actual].map(({ units }) => units[0]?.kind ?? "currency");
  return (
    kinds[0] === kinds[1] &&
    (sharesUnit(expected, actual) || unitKinds.every((kind) => DETACHABLE_KINDS.includes(kind)))
  );
}

/** In "25 K" or "2 mill" the model may have read a magnitude that the normaliser does not know. */
function mayHaveMagnitude(source: AnalyzedText, expected: Quantity, actual: Quantity): boolean {
  const isScaled = [1e3, 1e6, 1e9].includes(roundValue(Number(actual.value) / Number(expected.value)));
  return (
    isScaled &&
    /^ ?[a-z]/i.test(source.text.slice(expected.valueSpan.end)) &&
    expected.unitSpan.end === expected.valueSpan.end
  );
}

/** Exactly one value is missing, and exactly one other value stands in the same role. */
export const repairValue: Repair = (source, target) => {
  const [expected, ...otherMissing] = findUnmatchedQuantities(source, target);
  const [actual, ...otherExtra] = findUnmatchedQuantities(target, source);
  if (!expected || !actual || otherMissing.length + otherExtra.length > 0) return undefined;
  const isWord =
    actual.kind === "number" &&
    !/^\d[\d,.]*(?![\d,.]|st|nd|rd|th)/.test(target.text.slice(actual.valueSpan.start));
  if (isWord || sharesValue(expected, actual)) return undefined;
  if (isClockTime(source, expected) && isClockTime(target, actual)) {
    const end = actual.valueSpan.end + getHourSuffix(target, actual).length;
    const time = getValueText(source, expected).replace(/^\d+$/, "$&:00");
    return replaceSpan(target.text, { ...actual.valueSpan, end }, time);
  }
  if (!hasSameRole(expected, actual) || mayHaveMagnitude(source, expected, actual)) return undefined;
  return replaceSpan(target.text, actual.valueSpan, formatValue(source, expected, target.language));
};

function canReplaceUnit(
  expected: Quantity,
  actual: Quantity,
  source: AnalyzedText,
  target: AnalyzedText,
): boolean {
  const [expectedKind, actualKind] = [expected.units[0]?.kind, actual.units[0]?.kind];
  const isImplied = actualKind && actual.unitSpan === actual.valueSpan;
  // A unit that the source has elsewhere may have been swapped, which takes a new translation.
  if (isImplied || mentionsAnyUnit(source, actual.units)) return false;
  if (expectedKind && actualKind)
    return expected.units.filter(({ kind }) => kind === actualKind).length === 1;
  if (actualKind) return actual.units.every((unit) => DETACHABLE_KINDS.includes(unit.kind));
  return (
    expected.units.length === 1 &&
    DETACHABLE_KINDS.includes(expectedKind!) &&
    !mentionsAnyUnit(target, expected.units)
  );
}

/** The value is right, and its unit was changed, invented or dropped: 171元 for $171. */
export const repairUnit: Repair = (source, target) => {
  for (const actual of target.quantities) {
    const digits = getValueText(target, actual);
    const [expected, ...others] = source.quantities.filter(
      ({ value }) => value !== undefined && value === actual.value,
    );
    if (!expected || !/^\d/.test(digits) || others.some(({ units }) => units[0] !== expected.units[0]))
      continue;
    if (!canReplaceUnit(expected, actual, source, target)) continue;
    const unit = expected.units.find(({ kind }) => kind === actual.units[0]?.kind) ?? expected.units[0];
    const text = replaceSpan(target.text, actual.unitSpan, formatWithUnit(digits, unit, target.language));
    if (text !== target.text) return text;
  }
  return undefined;
};
