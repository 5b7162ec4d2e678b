import { DIGIT_NUMBER, formatNumber } from "./digits";
import {
  BELOW_HUNDRED,
  CARDINAL,
  DIGIT_WORD,
  NUMBER,
  ONES,
  parseEnglishDigits,
  parseEnglishNumber,
  SCALE,
  TWO_DIGIT_WORDS,
} from "./english-numerals";
import { ENGLISH_PAIR_RULES, hasMoneyCue } from "./english-pair-rules";
import { ENGLISH_DATE_RULES, ENGLISH_TIME_RULES, hasMeasureUnit } from "./english-time-rules";
import { applyRules, createRule, type MatchContext } from "./rewrite-rule";
import { getLeadingUnitKind } from "./units";

const FRACTION_VALUES: Record<string, number> = { "a half": 0.5, "a quarter": 0.25, "three quarters": 0.75 };
const FRACTION = `(${Object.keys(FRACTION_VALUES).join("|").replaceAll(" ", "[ -]")})`;
const SPOKEN_DIGIT = String.raw`(?:(?:double|triple|treble) (?:${DIGIT_WORD}|\d\b)|${DIGIT_WORD}|\d\b(?![.,:/]\d))`;
const WEIGHT_CUE = /\b(?:weigh\w*|gain\w*|los[te]|losing|heav\w+|lift\w*|put on)\b/i;
const CURRENCY_SYMBOLS: Record<string, string> = { d: "$", b: "$", p: "£", q: "£", e: "€" };

function addFraction(whole: string, fraction: string): string {
  return formatNumber(parseEnglishNumber(whole) + FRACTION_VALUES[fraction.toLowerCase().replace("-", " ")]!);
}

const DECIMAL_RULES = [
  createRule(
    String.raw`\b(?:(${NUMBER}|oh) )?point ((?:${TWO_DIGIT_WORDS}|\d+\b)|${DIGIT_WORD}(?: ${DIGIT_WORD}(?! times))*)`,
    ([, whole, decimals], context) => {
      const isNoun = /\b(?:this|that|some|any|the|which|my|your|good) $/i.test(context.before);
      if (!whole && (isNoun || !hasMeasureUnit(context))) return undefined;
      if (/^one$/i.test(whole) && /\bat $/i.test(context.before) && /^ \w+ ago\b|^ of\b/.test(context.after))
        return undefined;
      const isCompound = new RegExp(`^${TWO_DIGIT_WORDS}`, "i").test(decimals);
      return `${parseEnglishNumber(whole)}.${isCompound ? parseEnglishNumber(decimals) : parseEnglishDigits(decimals)}`;
    },
  ),
  // A leading point is easily missed.
  createRule(String.raw`(?<=^|[ $£€])\.(?=\d)`, "0."),
];

const DIGIT_STRING_RULES = [
  createRule(
    String.raw`(?<!\d[.,:/]|ty[ -]|[$£€])\b(?!oh,)${SPOKEN_DIGIT}(?:(?:,? |-)${SPOKEN_DIGIT})*(?! ${SCALE})`,
    ([match], context) => {
      const digits = parseEnglishDigits(match);
      // Short runs with commas are lists or hesitations: "one, two, three", "two, three days".
      const isList = match.includes(",") && (digits.length < 5 || "0123456789".includes(digits));
      if (digits.length < 3 || isList || (digits.length < 5 && hasMeasureUnit(context))) return undefined;
      const groups = match.split(",").map(parseEnglishDigits);
      return groups.every((group) => group.length > 1) && digits.length >= 7 ? groups.join("-") : digits;
    },
  ),
];

const FRACTION_RULES = [
  createRule(
    String.raw`\b(?:(\d+) )?(?<![\d/])([13])/([24])(?![\d/])(?: (?:of )?an?\b)?`,
    ([, whole, numerator, denominator], context) =>
      hasMeasureUnit(context)
        ? formatNumber(Number(whole) + Number(numerator) / Number(denominator))
        : undefined,
  ),
  createRule(String.raw`\b(${NUMBER})[ -]and[ -]${FRACTION}\b`, ([, whole, fraction]) =>
    addFraction(whole, fraction),
  ),
  createRule(
    String.raw`\b(${NUMBER}|an?) ([a-z]+?)s? and ${FRACTION}\b`,
    ([, whole, unit, fraction], context) =>
      getLeadingUnitKind(unit, "en") && !hasMeasureUnit(context)
        ? `${addFraction(whole, fraction)} ${unit}s`
        : undefined,
  ),
  createRule(String.raw`\b(?:a )?half(?: an |[ -])hour\b`, "30 minutes"),
  createRule(String.raw`\b(?:three|3)[ -]quarters of an hour\b`, "45 minutes"),
  createRule(String.raw`\b(?:a )?quarter of an hour\b`, "15 minutes"),
  createRule(String.raw`\bhalf a year\b`, "6 months"),
  createRule(String.raw`\bhalf a dozen\b`, "6"),
  createRule(String.raw`\bhalf a (?=${SCALE})`, "0.5 "),
  createRule(String.raw`\b(?:a |one[ -])?(half|quarter)(?: of)?(?: an?)?(?= )`, ([, fraction], { after }) => {
    const kind = getLeadingUnitKind(after, "en");
    if (!kind || !["dose", "mass", "volume", "length"].includes(kind)) return undefined;
    return /half/i.test(fraction) ? "0.5" : "0.25";
  }),
  createRule(
    String.raw`\b(a|${ONES})[ -](quarter|third|fourth|fifth|sixth|eighth|tenth)(?:s\b|(?= of\b))`,
    ([, numerator, denominator]) =>
      `${parseEnglishNumber(numerator)}/${/quarter/i.test(denominator) ? 4 : parseEnglishNumber(denominator)}`,
  ),
];

/** Numbers up to ten stay words unless they measure something, which spares "which one" and "one day". */
function isMeasured(value: number, { before, after }: MatchContext): boolean {
  const afterRange = after.replace(new RegExp(`^(?: to | or | and |-)${NUMBER}`, "i"), "");
  const kind = getLeadingUnitKind(afterRange, "en");
  if (value !== 1 || afterRange !== after) return kind !== undefined;
  if (/\b(?:this|that|which|no|the|any|each|every) $/i.test(before)) return false;
  return (
    kind !== undefined &&
    !/^[ -](?:more )?(?:day|time|sec|minute|piece|morning|afternoon|evening|night)/i.test(after)
  );
}

const CARDINAL_RULES = [
  createRule(
    String.raw`\b(?<!${SCALE} (?:and )?|ty[ -]|\d[.,])(${BELOW_HUNDRED}|\d{1,3}(?:\.\d+)?)( to | or |-|(?<=between \S+) and )(${BELOW_HUNDRED}|\d{1,3}(?:\.\d+)?) (${SCALE})`,
    ([, low, separator, high, scale]) =>
      parseEnglishNumber(low) < parseEnglishNumber(high)
        ? `${low} ${scale}${separator}${high} ${scale}`
        : undefined,
  ),
  createRule(
    String.raw`(?<!(?:${BELOW_HUNDRED}|\d|\ba|few|several|couple|of)[ -])\bhundred(?= and ${BELOW_HUNDRED})`,
    "a hundred",
  ),
  createRule(String.raw`\b(?:a |one )?fortnight\b`, "2 weeks"),
  createRule(String.raw`\bfortnightly\b`, "every 2 weeks"),
  createRule(String.raw`\b(every) (?:other|second) (day|week|month)\b`, "$1 2 $2s"),
  createRule(String.raw`\b(a|${ONES}) dozen\b`, ([, count]) => String(12 * parseEnglishNumber(count))),
  createRule(String.raw`\b${CARDINAL}(?: grand\b)?`, ([words], context) => {
    const value = parseEnglishNumber(words);
    const isIdiom = /\bthanks $/i.test(context.before);
    return !isIdiom && (value > 10 || isMeasured(value, context)) ? formatNumber(value) : undefined;
  }),
  createRule(String.raw`(?<![\d.,])(${DIGIT_NUMBER})[ -]?(${SCALE}(?: ${SCALE})*)`, ([, amount, scale]) =>
    formatNumber(parseEnglishNumber(`${amount} ${scale}`)),
  ),
  createRule(String.raw`\b(?!401k)(\d+(?:\.\d+)?) ?(k|m|bn)\b`, ([, amount, suffix], context) => {
    const scale = { k: 1e3, m: 1e6, bn: 1e9 }[suffix.toLowerCase()]!;
    const isMoney = /[$£€]$/.test(context.before) || (scale === 1e3 && hasMoneyCue(context));
    return isMoney ? formatNumber(Number(amount) * scale) : undefined;
  }),
];

const COMPOUND_UNIT_RULES = [
  createRule(
    String.raw`\b(\d[\d,]*|a) (dollar|buck|pound|quid|euro)s?(?: and (\d\d?) (?:cents?|pence)| (\d\d?)(?: cents?| pence|p)?)\b(?![.,:]\d)`,
    ([, whole, currency, namedCents, bareCents], context) =>
      hasMeasureUnit(context) || WEIGHT_CUE.test(context.before)
        ? undefined
        : `${CURRENCY_SYMBOLS[currency[0]!.toLowerCase()]}${formatNumber(parseEnglishNumber(whole))}.${(namedCents || bareCents).padStart(2, "0")}`,
  ),
  createRule(String.raw`(?<![\d.,])(${DIGIT_NUMBER}) mils?\b`, ([, amount], context) =>
    hasMoneyCue(context) || /[$£€]$/.test(context.before)
      ? formatNumber(parseEnglishNumber(`${amount} million`))
      : `${amount} ml`,
  ),
  createRule(String.raw`\b(${DIGIT_NUMBER}) quid\b`, "£$1"),
  createRule(String.raw`\b(${DIGIT_NUMBER}) bucks\b`, "$$$1"),
  createRule(String.raw`(?<![£\d.,])(${DIGIT_NUMBER}) pounds?\b(?! sterling)`, ([, amount], context) => {
    const isWeight = WEIGHT_CUE.test(context.before + context.after) || context.after.startsWith(" of ");
    if (isWeight === hasMoneyCue(context)) return undefined;
    return isWeight ? `${amount} lb` : `£${amount}`;
  }),
  createRule(
    String.raw`\b(\d) f(?:oo|ee)t (${ONES}|ten|1[01]|\d)\b(?! inch)`,
    ([, feet, inches]) => `${feet} feet ${parseEnglishNumber(inches)} inches`,
  ),
  createRule(String.raw`\ba (?=(?:tablet|pill|capsule) (?:once|twice|\d+ times|every)\b)`, "1 "),
  // Blood pressure.
  createRule(String.raw`\b([12]\d\d|[89]\d) over (1?\d\d)\b`, ([, systolic, diastolic], context) =>
    hasMeasureUnit(context) ? undefined : `${systolic}/${diastolic}`,
  ),
];

const ENGLISH_RULES = [
  ...DECIMAL_RULES,
  ...ENGLISH_TIME_RULES,
  ...FRACTION_RULES,
  ...ENGLISH_DATE_RULES,
  ...ENGLISH_PAIR_RULES,
  ...DIGIT_STRING_RULES,
  ...CARDINAL_RULES,
  ...COMPOUND_UNIT_RULES,
];

export function normalizeEnglishQuantities(text: string): string {
  return applyRules(text, ENGLISH_RULES);
}
