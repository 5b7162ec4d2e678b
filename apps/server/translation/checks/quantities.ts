import { DIGIT_NUMBER, parseDigits, roundValue } from "@/apps/server/quantities/digits";
import { hasAmbiguousPair } from "@/apps/server/quantities/english-pair-rules";
import type { UnitKind } from "@/apps/server/quantities/unit-catalogue";
import { mentionsUnit, readUnits, type Unit } from "@/apps/server/quantities/units";
import type { Quantity } from "@/apps/server/quantities/values";
import type { AnalyzedText, Check } from "./analyzed-text";

/** Units that a translation may neither drop nor add. Others are often implied: "take 2" is 吃2片. */
const MANDATORY_KINDS: UnitKind[] = ["currency", "dayPeriod", "mass", "volume", "length", "percentage"];

const CURRENCY_NAME =
  /\b(?:(?:(?:Canadian|Australian|New Zealand|Singapore|Hong Kong) )?dollars?|euros?|yuan|RMB)\b|美元|英镑|欧元|人民币/g;
const ORDERED_PAIR = new RegExp(
  String.raw`(?<![\d/])(\d+)/(\d+)(?![\d/])|(?:from |从)\D{0,4}(${DIGIT_NUMBER})\D{1,16}(${DIGIT_NUMBER})`,
  "gi",
);

export function sharesUnit(left: Quantity, right: Quantity): boolean {
  return left.units.some((unit) => right.units.includes(unit));
}

export function sharesValue(left: Quantity, right: Quantity): boolean {
  return left.acceptedValues.includes(right.value!) || right.acceptedValues.includes(left.value!);
}

function convertToBaseUnit({ acceptedValues, units }: Quantity): string | undefined {
  const [base, factor] = units[0]?.scale ?? [];
  const value = Number(acceptedValues[0]);
  return factor && Number.isFinite(value) ? `${roundValue(value * factor)} ${base}` : undefined;
}

function isSameMeasure(left: Quantity, right: Quantity): boolean {
  const measure = convertToBaseUnit(left);
  return measure !== undefined && measure === convertToBaseUnit(right);
}

/** A duration never loses its unit in translation, except an age or a year: "I'm 40" is 我40岁. */
function canOmitUnit({ units: [unit] }: Quantity): boolean {
  return unit?.kind !== "duration" || unit.en[0].includes("year");
}

function isEquivalent(stated: Quantity, other: Quantity): boolean {
  const hasCompatibleUnit =
    sharesUnit(stated, other) ||
    ([stated, other].some(({ units }) => units.length === 0) && [stated, other].every(canOmitUnit));
  return (hasCompatibleUnit && sharesValue(stated, other)) || isSameMeasure(stated, other);
}

/** Returns the quantities that `side` states and `otherSide` lacks. */
export function findUnmatchedQuantities(side: AnalyzedText, otherSide: AnalyzedText): Quantity[] {
  return side.quantities.filter(
    (quantity) =>
      quantity.value !== undefined && !otherSide.quantities.some((other) => isEquivalent(quantity, other)),
  );
}

export function mentionsAnyUnit({ text, language, quantities }: AnalyzedText, units: Unit[]): boolean {
  return units.some(
    (unit) =>
      mentionsUnit(text, unit, language) || quantities.some((quantity) => quantity.units.includes(unit)),
  );
}

function findOrderedPairs(text: string): string[] {
  return [...text.matchAll(ORDERED_PAIR)].map((match) =>
    match.slice(1).filter(Boolean).map(parseDigits).join(" "),
  );
}

/** Catches a currency that stands without an amount, as in "How many yuan?". */
function inventsCurrency(source: AnalyzedText, { text, language }: AnalyzedText): boolean {
  return [...text.matchAll(CURRENCY_NAME)].some(
    ({ index }) => !mentionsAnyUnit(source, readUnits(text, { start: index, end: index }, language).units),
  );
}

function keepsUnits(side: AnalyzedText, otherSide: AnalyzedText, canOmit: (unit: Unit) => boolean): boolean {
  return side.quantities.every(
    (quantity) =>
      quantity.value === undefined ||
      quantity.units.length === 0 ||
      quantity.units.some((unit) => !MANDATORY_KINDS.includes(unit.kind) || canOmit(unit)) ||
      mentionsAnyUnit(otherSide, quantity.units) ||
      otherSide.quantities.some((other) => isSameMeasure(quantity, other)),
  );
}

/** "It's twelve fifty" can be a time or two different prices, so any translation of it is a guess. */
export const checkAmbiguity: Check = (source) => !hasAmbiguousPair(source.text);

/** No value is lost, invented or attached to another unit. */
export const checkValues: Check = (source, target) =>
  findUnmatchedQuantities(source, target).length === 0 &&
  findUnmatchedQuantities(target, source).length === 0;

/** Both values of "from 40 to 20" and of 140/90 survive a swap, so their order is compared. */
export const checkOrder: Check = (source, target) => {
  const [sourcePairs, targetPairs] = [findOrderedPairs(source.text), findOrderedPairs(target.text)];
  return sourcePairs.every(
    (pair) => targetPairs.includes(pair) || !targetPairs.includes(pair.split(" ").reverse().join(" ")),
  );
};

/** No currency, a.m. or p.m., or unit of measurement is lost or invented. English has no word for 块. */
export const checkUnits: Check = (source, target) =>
  keepsUnits(source, target, (unit) => unit[target.language][0] === "#") &&
  keepsUnits(target, source, () => false) &&
  !inventsCurrency(source, target);
