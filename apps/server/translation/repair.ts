import type { Language } from "@/packages/contract";
import { CHINESE_WEEKDAYS, ENGLISH_MONTHS, ENGLISH_WEEKDAYS } from "../quantities/calendar";
import { roundValue } from "../quantities/digits";
import type { UnitKind } from "../quantities/unit-catalogue";
import { formatWithUnit, type Span } from "../quantities/units";
import type { Quantity } from "../quantities/values";
import { analyzeText, type AnalyzedText } from "./checks/analyzed-text";
import { findMissingCodes } from "./checks/codes";
import { isQuestion, QUESTION_WORDS } from "./checks/form";
import { findUnmatchedQuantities, mentionsAnyUnit, sharesUnit, sharesValue } from "./checks/quantities";

/** Returns the text of `target` with one fault corrected, or undefined if it finds none that is unambiguous. */
type Repair = (source: AnalyzedText, target: AnalyzedText) => string | undefined;

const MAX_REPAIR_COUNT = 8;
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
const repairValue: Repair = (source, target) => {
  const [expected, ...otherMissing] = findUnmatchedQuantities(source, target);
  const [actual, ...otherExtra] = findUnmatchedQuantities(target, source);
  if (!expected || !actual || otherMissing.length + otherExtra.length > 0) return undefined;
  const isWord =
    actual.kind === "number" &&
    !/^\d[\d,.]*(?![\d,.]|st|nd|rd|th)/.test(target.text.slice(actual.valueSpan.start));
  if (isWord || sharesValue(expected, actual) || !hasSameRole(expected, actual)) return undefined;
  if (mayHaveMagnitude(source, expected, actual)) return undefined;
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
  if (isImplied || mentionsAnyUnit(source, actual.units) || expected.units.length > 1) return false;
  if (expectedKind && actualKind) return expectedKind === actualKind;
  if (actualKind) return actual.units.every((unit) => DETACHABLE_KINDS.includes(unit.kind));
  return (
    expectedKind !== undefined &&
    DETACHABLE_KINDS.includes(expectedKind) &&
    !mentionsAnyUnit(target, expected.units)
  );
}

/** The value is right, and its unit was changed, invented or dropped: 171元 for $171. */
const repairUnit: Repair = (source, target) => {
  for (const actual of target.quantities) {
    const digits = getValueText(target, actual);
    const [expected, ...others] = source.quantities.filter(
      ({ value }) => value !== undefined && value === actual.value,
    );
    if (!expected || !/^\d/.test(digits) || others.some(({ units }) => units[0] !== expected.units[0]))
      continue;
    if (!canReplaceUnit(expected, actual, source, target)) continue;
    const text = replaceSpan(
      target.text,
      actual.unitSpan,
      formatWithUnit(digits, expected.units[0], target.language),
    );
    if (text !== target.text) return text;
  }
  return undefined;
};

/** 几百块 has no value to attach a unit to, and is no more in yuan than 500块 is. */
const repairVagueAmount: Repair = (source, target) => {
  const text = target.text.replace(
    /(?<=\b(?:few|several|dozen|ten|hundred|thousand)s?)(?: of)? (?:yuan|RMB|dollars)\b/i,
    "",
  );
  return text === target.text || /人民币|[美加澳港纽][元金币]|刀/.test(source.text) ? undefined : text;
};

const repairCode: Repair = (source, target) => {
  const missingCodes = findMissingCodes(source.text, target.text);
  const extraCodes = findMissingCodes(target.text, source.text);
  return missingCodes.length === 1 && extraCodes.length === 1
    ? target.text.replace(extraCodes[0]!, missingCodes[0]!)
    : undefined;
};

const repairQuestionMark: Repair = (source, target) =>
  isQuestion(source) && !/[?？]/.test(target.text) && QUESTION_WORDS[target.language].test(target.text)
    ? target.text.replace(/[.。!！]?$/, target.language === "en" ? "?" : "？")
    : undefined;

const REPAIRS = [repairCode, repairValue, repairUnit, repairVagueAmount, repairQuestionMark];

/** Restores the source's value, unit or code wherever only one correction is possible. */
export function repairTranslation(source: AnalyzedText, target: AnalyzedText): AnalyzedText {
  let result = target;
  for (let repairCount = 0; repairCount < MAX_REPAIR_COUNT; repairCount++) {
    const text = REPAIRS.reduce<string | undefined>(
      (repaired, repair) => repaired ?? repair(source, result),
      undefined,
    );
    if (text === undefined) break;
    result = analyzeText(text, target.language);
  }
  return result;
}
