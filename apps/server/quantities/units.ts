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

interface UnitMatch {
  units: Unit[];
  length: number;
}

export interface Span {
  start: number;
  end: number;
}

const NO_MATCH = "(?!)";
const HOUR_PREFIX = /\b(?:at|by|until|till|from|to|around|about|before|after|since|is|was|it's) $/i;
const HOUR_PREFIX_LENGTH = 8;
const HOUR_SUFFIX = /^(?:(?:[-到至]\d+)?[点时:]| ?[ap]\.?m| o'clock)/i;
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

const UNITS = Object.entries(UNIT_CATALOGUE).flatMap(([kind, definitions]) =>
  definitions.map((definition) => compileUnit(kind as UnitKind, definition)),
);

/** Returns the units with the longest `side` pattern at `index`, and that length. */
function matchUnits(text: string, index: number, language: Language, side: "prefix" | "suffix"): UnitMatch {
  const lengths = UNITS.map(({ patterns }) => {
    const pattern = patterns[language][side];
    pattern.lastIndex = index;
    return pattern.exec(text)?.at(-1)?.length ?? 0;
  });
  const length = Math.max(...lengths);
  return { units: UNITS.filter((_, unitIndex) => length > 0 && lengths[unitIndex] === length), length };
}

/** "Two in the morning" and 早上2片 are doses, while "at two in the morning" and 早上2点 are times. */
function canBeHour(text: string, { start, end }: Span): boolean {
  return (
    text.slice(start, end).includes(":") ||
    HOUR_PREFIX.test(text.slice(Math.max(0, start - HOUR_PREFIX_LENGTH), start)) ||
    HOUR_SUFFIX.test(text.slice(end))
  );
}

/** Returns the possible units of the number at `span`, and the span of the number with its unit. */
export function readUnits(text: string, span: Span, language: Language): { units: Unit[]; unitSpan: Span } {
  const rangeTail = RANGE_TAIL.exec(text.slice(span.end))?.[0];
  const rangeUnits = rangeTail ? matchUnits(text, span.end + rangeTail.length, language, "suffix").units : [];
  // In "2 to 3 days" both numbers are days, as they are in 2天到3天.
  if (rangeUnits[0]?.kind === "duration") return { units: rangeUnits, unitSpan: span };

  const matchSide = (index: number, side: "prefix" | "suffix"): UnitMatch => {
    const match = matchUnits(text, index, language, side);
    return match.units[0]?.kind === "dayPeriod" && !canBeHour(text, span) ? { units: [], length: 0 } : match;
  };
  const [prefix, suffix] = [matchSide(span.start, "prefix"), matchSide(span.end, "suffix")];
  const { units } = prefix.length > 0 ? prefix : suffix;
  const suffixLength = suffix.units[0]?.kind === units[0]?.kind ? suffix.length : 0;
  return { units, unitSpan: { start: span.start - prefix.length, end: span.end + suffixLength } };
}

/** Returns the units that English spells as `name`. */
export function findUnits(name: string): Unit[] {
  return matchUnits(name, 0, "en", "suffix").units;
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
