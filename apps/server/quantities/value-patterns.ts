import type { Language } from "@/packages/contract";
import { CHINESE_WEEKDAY, CHINESE_WEEKDAYS, ENGLISH_MONTHS, ENGLISH_WEEKDAYS } from "./calendar";
import { CLASSIFIER, FIXED_EXPRESSION, parseChineseNumber } from "./chinese-numerals";
import { DIGIT_NUMBER, DIGIT_STRING, formatTime, isDigitRange, parseDigits } from "./digits";
import { ONES, ORDINAL, parseEnglishNumber } from "./english-numerals";
import type { MatchContext } from "./rewrite-rule";

export type ValueKind = "number" | "time" | "digitString" | "weekday" | "month";

export interface Reading {
  kind?: ValueKind;
  /** The value that a translation must keep. Words such as "a", "both" and 一 have none. */
  value?: string;
  /** Values that a translation may state for these words. */
  alternatives?: string[];
  /** English spelling of a unit that the words include, as "twice" and 15:00 do. */
  impliedUnit?: string;
}

/** `readMatch` returns undefined to leave the match to later patterns. */
export type ValuePattern = [
  pattern: RegExp,
  readMatch: (match: string, context: MatchContext) => Reading | undefined,
];

function allowValues(pattern: RegExp, ...alternatives: string[]): ValuePattern {
  return [pattern, () => ({ alternatives })];
}

/** Uses the 12-hour clock, and a whole hour is its number, so that 15:00, "3 p.m." and 3点 agree. */
function readTime(match: string): Reading {
  const [hour, minute] = match.split(":").map(Number) as [number, number];
  const clockHour = hour % 12 || 12;
  return {
    kind: "time",
    value: minute === 0 ? String(clockHour) : formatTime(clockHour, minute),
    impliedUnit: hour > 12 && hour < 24 ? "p.m." : undefined,
  };
}

function readNumber(match: string, { before, after }: MatchContext): Reading {
  const number = parseDigits(match);
  // Leading zeros are part of a PIN or an extension.
  const value = /^0\d{2,}$/.test(match) ? match : String(number);
  // The digits of "B12" are checked as part of that code.
  if (/[A-Z]-?$/.test(before)) return { alternatives: [value] };
  const month = ENGLISH_MONTHS[number - 1];
  if (month && /^(?:[-到至、或和]\d+)?月/.test(after))
    return { kind: "month", value: month, alternatives: [value] };
  const isInDate = /\d[/-]$/.test(before) || /^[/-]\d/.test(after);
  const isShortYear = /^\d\d$/.test(match) && (/^(?:年|s\b)/.test(after) || /(?:'|\bin )$/.test(before));
  return {
    value,
    alternatives: [
      ...(month && isInDate ? [month] : []),
      ...(isShortYear ? [`19${match}`, `20${match}`] : []),
    ],
  };
}

const DIGIT_PATTERNS: ValuePattern[] = [
  [/(?<![\d:])\d\d?:[0-5]\d(?!\d)/g, readTime],
  [
    new RegExp(DIGIT_STRING, "g"),
    (match) =>
      isDigitRange(match) || /^\d{4}-\d\d-\d\d$|^\d\d?-\d\d?-\d{4}$/.test(match)
        ? undefined
        : { kind: "digitString", value: match.replace(/\D/g, "") },
  ],
  [new RegExp(DIGIT_NUMBER, "g"), readNumber],
];

function readEnglishMonth(match: string, { before, after }: MatchContext): Reading {
  const month = ENGLISH_MONTHS.find((name) =>
    name.toLowerCase().startsWith(match.slice(0, 3).toLowerCase()),
  )!;
  const isOtherWord = match.length < month.length || /^(?:may|march)$/i.test(match);
  const isInDate =
    /^\.? (?:the )?\d/.test(after) ||
    /(?:\b(?:in|of|since|until|by|from|to|next|last|early|late|mid)|\d(?:st|nd|rd|th))[ -]$/i.test(before);
  return isOtherWord && !isInDate
    ? { alternatives: [month] }
    : { kind: "month", value: month, alternatives: [String(ENGLISH_MONTHS.indexOf(month) + 1)] };
}

const ENGLISH_PATTERNS: ValuePattern[] = [
  [
    new RegExp(String.raw`\b(?:${ENGLISH_WEEKDAYS.join("|")})(?=s?\b)`, "gi"),
    (match) => ({
      kind: "weekday",
      value: ENGLISH_WEEKDAYS.find((name) => name.toLowerCase() === match.toLowerCase()),
    }),
  ],
  [
    new RegExp(
      String.raw`\b(?:${ENGLISH_MONTHS.join("|")}|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\b`,
      "gi",
    ),
    readEnglishMonth,
  ],
  [/\btwice\b/gi, () => ({ value: "2", impliedUnit: "times" })],
  [
    /\bonce(?= (?:an?|per|every|each) (?:\d|hour|day|night|week|month|year)| daily| weekly)/gi,
    () => ({ value: "1", impliedUnit: "times" }),
  ],
  [
    /(?<!\b(?:first|second|other) )\bhalf\b(?![ -](?:term|time|way))/gi,
    () => ({ value: "0.5", alternatives: ["50"] }),
  ],
  allowValues(/\bcouple (?:of )?hundred\b/gi, "200"),
  allowValues(/\bcouple (?:of )?thousand\b/gi, "2000"),
  allowValues(/\b(?:an?(?!\.m)|one|once|first|single|each|every|per|another|daily|weekly|monthly)\b/gi, "1"),
  allowValues(
    /\b(?:second|both|couple|pair|doubled?|either|neither|twins?|few|again|next|each other)\b/gi,
    "2",
  ),
  [
    new RegExp(String.raw`\b(?:${ONES}|ten\b|${ORDINAL})`, "gi"),
    (match) => ({ value: String(parseEnglishNumber(match)) }),
  ],
  allowValues(/\b(?:half|halve[ds]?|halfway)\b/gi, "0.5"),
  allowValues(/\bzero\b/gi, "0"),
  allowValues(/\b(?:tripled?|thrice)\b/gi, "3"),
  allowValues(/\bquarter(?:ly)?\b/gi, "1", "3", "4", "15", "25"),
  allowValues(/\bdecades?\b/gi, "10"),
  allowValues(/\b(?:noon|midday|midnight)\b/gi, "12", "0"),
  allowValues(/\bweekdays?\b/gi, "Monday", "Friday"),
  allowValues(/\bweekends?\b/gi, "Saturday", "Sunday"),
];

function readChineseNumeral(match: string, { before, after }: MatchContext): Reading {
  const number = parseChineseNumber(match);
  const isApproximate = /[几数]$/.test(before) || after.startsWith("几");
  const isCounted = before.endsWith("第")
    ? number > 2
    : number > 1 && new RegExp(`^${CLASSIFIER}`).test(after);
  if (isCounted && !isApproximate) return { value: String(number) };
  return { alternatives: number === 10 && isApproximate ? ["10", "12"] : [String(number)] };
}

const CHINESE_PATTERNS: ValuePattern[] = [
  [
    new RegExp(CHINESE_WEEKDAY, "g"),
    (match) => ({ kind: "weekday", value: ENGLISH_WEEKDAYS.at(CHINESE_WEEKDAYS.indexOf(match.at(-1)!)) }),
  ],
  allowValues(/(?<=[这过])两(?=天)/g, "2"),
  allowValues(FIXED_EXPRESSION),
  // Not rewritten, because 我6个月 reads as an age.
  [/(?<![上下前后大])半年/g, () => ({ value: "6", impliedUnit: "months" })],
  [/一半|(?<=[减对])半|半(?=个|价)/g, () => ({ value: "0.5", alternatives: ["50"] })],
  [/[二三四五六七八九]?十|[零一二两三四五六七八九百千万]/g, readChineseNumeral],
  allowValues(/半/g, "0.5"),
  allowValues(/[每单首]/g, "1"),
  allowValues(/[双俩]/g, "2"),
  allowValues(/仨/g, "3"),
];

/** Earlier patterns claim their text first. They expect the output of `normalizeQuantities`. */
export const VALUE_PATTERNS: Record<Language, ValuePattern[]> = {
  en: [...DIGIT_PATTERNS, ...ENGLISH_PATTERNS],
  zh: [...DIGIT_PATTERNS, ...CHINESE_PATTERNS, ...ENGLISH_PATTERNS],
};
