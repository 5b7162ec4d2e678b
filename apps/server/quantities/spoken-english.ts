import { ENGLISH_MONTHS } from "./calendar";
import { DIGIT_NUMBER, DIGIT_STRING, isDigitRange } from "./digits";
import { DIGIT_NAMES, formatOrdinal, SCALE } from "./english-numerals";
import { YEAR_CUE } from "./english-pair-rules";
import { hasMeasureUnit } from "./english-time-rules";
import { applyRules, createRule } from "./rewrite-rule";

const UNIT_NAMES: Record<string, string> = {
  mcg: "microgram",
  μg: "microgram",
  mg: "milligram",
  g: "gram",
  kg: "kilogram",
  lb: "pound",
  lbs: "pound",
  oz: "ounce",
  ml: "milliliter",
  dl: "deciliter",
  l: "liter",
  mmol: "millimole",
  tsp: "teaspoon",
  tbsp: "tablespoon",
  mm: "millimeter",
  cm: "centimeter",
  m: "meter",
  km: "kilometer",
  min: "minute",
  mins: "minute",
  h: "hour",
  hr: "hour",
  hrs: "hour",
  mo: "month",
};
const UNIT_SYMBOL = `(?:${Object.keys(UNIT_NAMES).join("|")})`;
const CURRENCY_NAMES: Record<string, [major: string, minor: string, minorPlural: string]> = {
  $: ["dollar", "cent", "cents"],
  "£": ["pound", "penny", "pence"],
  "€": ["euro", "cent", "cents"],
};
const FRACTION_NAMES: Record<string, string> = {
  "1/2": "a half",
  "1/3": "one third",
  "2/3": "two thirds",
  "1/4": "a quarter",
  "3/4": "three quarters",
};
const IDENTIFIER_CUE =
  /\b(?:number|phone|mobile|call|dial|code|pin|zip|postcode|extension|password|id)(?: is| was|:)? $/i;

function pluralize(amount: string, unit: string): string {
  return `${amount} ${unit}${amount === "1" ? "" : "s"}`;
}

/** Commas make the voice pause between groups of three or four digits. */
function spellDigits(text: string): string {
  const groups = text.match(/(?<!\d)\d{5}(?!\d)|\d{1,4}(?!\d)|\d{3}/g) ?? [];
  return groups.map((group) => [...group].map((digit) => DIGIT_NAMES[Number(digit)]).join(" ")).join(", ");
}

/** Without a comma after it, the letter A is read as the article. */
function spellCode(code: string): string {
  return code
    .match(/[a-z]|\d+/gi)!
    .map((part) => (/^(?:0|\d{3})/.test(part) ? spellDigits(part) : part.toUpperCase()))
    .join(", ");
}

function formatMoney(symbol: string, amount: string, scale: string): string {
  const [major, minor, minorPlural] = CURRENCY_NAMES[symbol]!;
  const [whole = "", decimals = ""] = amount.split(".");
  if (scale || decimals.length > 2) return `${amount}${scale} ${major}s`;
  const cents = Number(decimals.padEnd(2, "0"));
  const parts = [
    (whole !== "0" || cents === 0) && pluralize(whole, major),
    cents > 0 && `${cents} ${cents === 1 ? minor : minorPlural}`,
  ];
  return parts.filter(Boolean).join(" and ");
}

const DATE_AND_TIME_RULES = [
  createRule(
    String.raw`\b((?:19|20)\d\d)[-/](0?[1-9]|1[0-2])[-/]([0-3]?\d)\b`,
    ([, year, month, day]) => `${ENGLISH_MONTHS[Number(month) - 1]} ${Number(day)}, ${year}`,
  ),
  createRule(String.raw`(?<=\b(?:${ENGLISH_MONTHS.join("|")}) )[0-3]?\d\b(?![:.,]\d)`, ([day], context) =>
    hasMeasureUnit(context) ? undefined : formatOrdinal(Number(day)),
  ),
  // The periods of "p.m." would be heard as the end of a sentence.
  createRule(
    String.raw`(?<=\d) ?([ap])(?:\.m\b(?:\.(?!$))?|m\b)`,
    ([, letter]) => ` ${letter.toUpperCase()}M`,
  ),
  createRule(
    String.raw`(?<![\d:])([01]?\d|2[0-3]):([0-5]\d)(?![\d:])( [AP]M\b)?`,
    ([, hourText, minute, statedPeriod]) => {
      const hour = Number(hourText);
      const period = statedPeriod || (hour > 12 ? " PM" : "") || (hour === 0 ? " AM" : "");
      return `${hour % 12 || 12}${minute === "00" && period ? "" : `:${minute}`}${period}`;
    },
  ),
];

const IDENTIFIER_RULES = [
  createRule(String.raw`(\+)?\(?(?<![a-z])(${DIGIT_STRING})`, ([, plus, digits], context) =>
    isDigitRange(digits) || hasMeasureUnit(context) || /^[1-9]\d{0,3}0{5,}$/.test(digits)
      ? undefined
      : `${plus && "plus "}${spellDigits(digits)}`,
  ),
  createRule(String.raw`(?<![\w.,:])\d{3,6}\b(?![.,]\d)`, ([digits], context) =>
    (digits.startsWith("0") || IDENTIFIER_CUE.test(context.before)) && !hasMeasureUnit(context)
      ? spellDigits(digits)
      : undefined,
  ),
  createRule(String.raw`\b[a-z](?:-[a-z]\b){2,}`, ([letters]) => spellCode(letters)),
  createRule(
    String.raw`(?<![\w.,$£€'])(?:[a-z](?: [a-z]\b){2,}|(?=\w*\d)(?=\w*[a-z])[a-z\d]+\b)`,
    ([code]) =>
      /[a-z]/.test(code) || new RegExp(String.raw`^\d+(?=\D\D)${UNIT_SYMBOL}$`, "i").test(code)
        ? undefined
        : spellCode(code),
  ),
];

const AMOUNT_RULES = [
  createRule(String.raw`([$£€])(${DIGIT_NUMBER}) ?[-–] ?\1?(?=\d)`, "$2 to $1"),
  createRule(
    String.raw`([$£€]${DIGIT_NUMBER})([km])\b`,
    ([, amount, suffix]) => `${amount} ${/k/i.test(suffix) ? "thousand" : "million"}`,
  ),
  createRule(
    String.raw`([$£€]) ?(${DIGIT_NUMBER})((?: ${SCALE})*)(?: (?:dollar|pound|euro)s?\b)?`,
    ([, symbol, amount, scale]) => formatMoney(symbol, amount, scale),
  ),
  createRule(String.raw`¥ ?(${DIGIT_NUMBER})`, "$1 yuan"),
  createRule(
    String.raw`(?<=\w)/(${UNIT_SYMBOL}|hour|day|night|week|month|year|dose|person|visit)\b`,
    ([, unit]) => ` per ${UNIT_NAMES[unit.toLowerCase()] ?? unit}`,
  ),
  createRule(String.raw`(?<![\w.,])(${DIGIT_NUMBER}) ?(${UNIT_SYMBOL})\b`, ([, amount, unit]) =>
    pluralize(amount, UNIT_NAMES[unit.normalize("NFKC").toLowerCase()]!),
  ),
  createRule(String.raw` ?(?:° ?C\b|℃)`, " degrees Celsius"),
  createRule(String.raw` ?(?:° ?F\b|℉)`, " degrees Fahrenheit"),
  createRule(
    String.raw`(?:(?<![\d.,/])(\d+) ?)??(?<![\d/](?=\d))(\d+/\d+(?![\d/])|[¼-¾⅓⅔])`,
    ([, whole, fractionText]) => {
      const fraction = fractionText.normalize("NFKC").replace("⁄", "/");
      const name = FRACTION_NAMES[fraction];
      if (name) return whole ? `${whole} and ${name}` : name;
      return !whole && parseInt(fraction) > 31 ? fraction.replace("/", " over ") : undefined;
    },
  ),
  createRule(String.raw`#(?=\d)`, "number "),
  // kokoro-js reads any four digits as a year: 1250 would be "twelve fifty".
  createRule(String.raw`(?<![\w.,/])(\d)(\d{3})\b`, ([digits, thousands, rest], context) => {
    const isYear =
      /^(?:19|20)/.test(digits) &&
      !hasMeasureUnit(context) &&
      (YEAR_CUE.test(context.before) || Number(digits) % 10 !== 0);
    return isYear ? undefined : `${thousands},${rest}`;
  }),
];

const SPEECH_RULES = [...DATE_AND_TIME_RULES, ...IDENTIFIER_RULES, ...AMOUNT_RULES];

/**
 * Rewrites what kokoro-js misreads: "$1250" (12 dollars 50), "415-555-0100" (415 to 555 to 100), "12 mg",
 * "€20" and "15:30". Plain numbers, decimals and 12-hour times are left to it.
 */
export function toSpokenEnglish(text: string): string {
  return applyRules(text, SPEECH_RULES);
}
