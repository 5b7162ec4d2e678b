import type { Language } from "@/packages/contract";
import { UNIT_CATALOGUE, type UnitDefinition, type UnitKind } from "./unit-catalogue";

interface UnitPatterns {
  suffix: RegExp;
  prefix: RegExp;
  mention: RegExp;
}

export interface Unit extends UnitDefinition {
  kind: UnitKind;
  patterns: Record<Language, UnitPatterns>;
}

export interface Span {
  start: number;
  end: number;
}

const NO_MATCH = "(?!)";
const RANGE_TAIL = /^(?: to | or | and |, |[-到至或、])\d+(?:\.\d+)?/;

function compilePatterns(suffix = NO_MATCH, prefix = NO_MATCH): UnitPatterns {
  // A Latin unit ends at a word boundary; a Han one may touch a Latin word.
  const word = `(?:${suffix})(?!(?<=[a-z])[a-z])`;
  return {
    suffix: new RegExp(`(?:[ -]|多| more | full | whole )?${word}`, "iy"),
    prefix: new RegExp(`(?<=((?:${prefix})[ 的]?))`, "iy"),
    mention: new RegExp(`(?<![a-z](?=[a-z]))${word}|${prefix}`, "i"),
  };
}

/** Chinese text also uses the English spellings: 500mg, 38°C. */
function compileUnit(kind: UnitKind, definition: UnitDefinition): Unit {
  const [, englishSuffix, englishPrefix] = definition.en;
  const [, chineseSuffix, chinesePrefix] = definition.zh;
  const patterns = {
    en: compilePatterns(englishSuffix, englishPrefix),
    zh: compilePatterns([chineseSuffix, englishSuffix].filter(Boolean).join("|"), chinesePrefix),
  };
  return { ...definition, kind, patterns };
}

export const UNITS = Object.entries(UNIT_CATALOGUE).flatMap(([kind, definitions]) =>
  definitions.map((definition) => compileUnit(kind as UnitKind, definition)),
);

/** Returns the units with the longest `side` pattern at `index`, and that length. */
function matchUnits(
  text: string,
  index: number,
  language: Language,
  side: "prefix" | "suffix",
): { units: Unit[]; length: number } {
  const lengths = UNITS.map(({ patterns }) => {
    const pattern = patterns[language][side];
    pattern.lastIndex = index;
    return pattern.exec(text)?.at(-1)?.length ?? 0;
  });
  const length = Math.max(...lengths);
  return { units: UNITS.filter((_, unitIndex) => length > 0 && lengths[unitIndex] === length), length };
}

/** Returns the possible units of the number at `span`, and the span of the number with its unit. */
export function readUnits(text: string, span: Span, language: Language): { units: Unit[]; unitSpan: Span } {
  const prefix = matchUnits(text, span.start, language, "prefix");
  const suffix = matchUnits(text, span.end, language, "suffix");
  const rangeTail = RANGE_TAIL.exec(text.slice(span.end))?.[0];
  const rangeUnits = rangeTail ? matchUnits(text, span.end + rangeTail.length, language, "suffix").units : [];
  // In "2 to 3 days" both numbers are days, as they are in 2天到3天.
  if (rangeUnits[0]?.kind === "duration") return { units: rangeUnits, unitSpan: span };
  const [prefixKind, suffixKind] = [prefix.units[0]?.kind, suffix.units[0]?.kind];
  // 早上2片 is a dose and not a time of day.
  if (!prefixKind || (prefixKind === "dayPeriod" && suffixKind && suffixKind !== prefixKind)) {
    return { units: suffix.units, unitSpan: { start: span.start, end: span.end + suffix.length } };
  }
  const end = span.end + (suffixKind === prefixKind ? suffix.length : 0);
  return { units: prefix.units, unitSpan: { start: span.start - prefix.length, end } };
}

/** Returns the kind of the unit that `text` starts with, where `text` follows a number. */
export function getLeadingUnitKind(text: string, language: Language): UnitKind | undefined {
  return matchUnits(`0${text}`, 1, language, "suffix").units[0]?.kind;
}

export function mentionsUnit(text: string, unit: Unit, language: Language): boolean {
  return unit.patterns[language].mention.test(text);
}

export function formatWithUnit(digits: string, unit: Unit | undefined, language: Language): string {
  const template = unit?.[language][0] ?? "#";
  return template.replace("(s)", digits === "1" ? "" : "s").replace("#", digits);
}
