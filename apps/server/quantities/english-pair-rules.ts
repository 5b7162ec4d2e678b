import { ENGLISH_MONTHS } from "./calendar";
import { formatTime } from "./digits";
import {
  BELOW_HUNDRED,
  DIGIT_WORD,
  ONES,
  parseEnglishNumber,
  SCALE,
  TWO_DIGIT_WORDS,
} from "./english-numerals";
import { hasDayPeriod, hasMeasureUnit, hasTimeCue } from "./english-time-rules";
import { createRule, type MatchContext } from "./rewrite-rule";
import { getLeadingUnitKind } from "./units";

const LARGE_AMOUNT_CUE = /\b(?:rent|deposit|bond|salary|mortgage|tuition|deductible|earns?)\b/i;
const PRICE_CUE =
  /\b(?:costs?|price|fees?|fare|pay|paid|payment|co-?pay|charges?d?|owes?|total|bill|refund|balance|comes to|that(?:'ll| will) be)\b/i;
const SCHEDULE_CUE =
  /\b(?:appointment|time|meet|meeting|opens?|closes?|starts?|ends?|slot|free|book|booked|(?:how|what) about)\b/i;
const LABEL_CUE =
  /\b(?:room|flat|apartment|unit|suite|number|bus|route|page|extension|gate|flight|over|weighs?) $/i;
const READING_CUE =
  /\b(?:pressure|sugar|glucose|cholesterol|pulse|heart rate|weigh\w*|fever|temperature|scored?|levels?|a1c|rate)\b/i;
export const YEAR_CUE = new RegExp(
  String.raw`(?:\b(?:in|since|of|year|born|until|${ENGLISH_MONTHS.join("|")})|\d(?:st|nd|rd|th)),? $`,
  "i",
);
const UNIT_PRICE_SUFFIX = /^ (?:each(?! (?:day|morning|evening|night|week))|an?|per)\b(?!\.m)/i;
const WHOLE_NUMBER = new RegExp(`^${BELOW_HUNDRED}$`, "i");

export function hasMoneyCue({ before, after }: MatchContext): boolean {
  return LARGE_AMOUNT_CUE.test(before + after) || PRICE_CUE.test(before + after);
}

/** Decides whether "twelve fifty" is 12:50, 12.50 or 1250. Without a cue it stays two numbers. */
function formatPair(first: number, second: number, context: MatchContext): string {
  const { before, after } = context;
  const sentence = before + after;
  const joinParts = (separator: string): string => `${first}${separator}${String(second).padStart(2, "0")}`;
  const isValidTime = first <= 23 && second <= 59 && !hasMeasureUnit(context);

  if ((first === 19 || first === 20) && YEAR_CUE.test(before)) return joinParts("");
  if (LABEL_CUE.test(before) || /^ (?:over\b|\w+ (?:street|road|avenue)\b)/i.test(after))
    return joinParts("");
  if (isValidTime && hasTimeCue(context)) return joinParts(":");
  if (LARGE_AMOUNT_CUE.test(sentence) || READING_CUE.test(sentence)) return joinParts("");
  if (PRICE_CUE.test(sentence) || second === 99 || UNIT_PRICE_SUFFIX.test(after)) return joinParts(".");
  if ((first === 19 && second > 30) || (first === 20 && second < 30)) return joinParts("");
  if (isValidTime && (second % 15 === 0 || SCHEDULE_CUE.test(sentence))) return joinParts(":");
  return joinParts(second < 10 ? "" : " ");
}

/** Before a unit, "ten fifteen minutes" is a range and "take one twenty minutes later" two quantities. */
function formatSpokenPair(first: number, second: number, context: MatchContext): string | undefined {
  const kind = getLeadingUnitKind(context.after, "en");
  if (!kind || kind === "dayPeriod") return formatPair(first, second, context);
  if (!/^ (?:\w+s|percent)\b/i.test(context.after)) return undefined;
  if (first % 5 === 0 && second % 5 === 0 && second > first && second <= 2 * first)
    return `${first}-${second}`;
  return ["duration", "dose", "count"].includes(kind) ? undefined : formatPair(first, second, context);
}

/** Two numbers side by side that are not part of a longer digit string. */
const DIGIT_PAIR = String.raw`(?<![\w.,:/-]|\d |(?:${ENGLISH_MONTHS.join("|")}) )([1-9]\d?) (\d\d)(?!\w|[.,:/ -]\d)`;

export const ENGLISH_PAIR_RULES = [
  createRule(
    String.raw`\b(?<!(?:${DIGIT_WORD}|${SCALE}|double|triple|ty)[ -])(${BELOW_HUNDRED})[ -](${TWO_DIGIT_WORDS}|(?:oh|o)[ -]${ONES})(?![ -](?:${DIGIT_WORD}|${SCALE}|double|triple)|-)`,
    ([match, first, second], context) =>
      WHOLE_NUMBER.test(match) || /^(?:fifty.fifty|twenty.four.seven)$/i.test(match)
        ? undefined
        : formatSpokenPair(parseEnglishNumber(first), parseEnglishNumber(second), context),
  ),
  createRule(DIGIT_PAIR, ([, first, second], context) =>
    hasMeasureUnit(context) ? undefined : formatPair(Number(first), Number(second), context),
  ),
  // The recognizer writes a British speaker's times with a period.
  createRule(String.raw`(?<![\d.,])(1?\d|2[0-3])\.([0-5][05])(?!\d|\.\d)`, ([, hour, minute], context) => {
    const sentence = context.before + context.after;
    const isAmount =
      hasMeasureUnit(context) ||
      hasMoneyCue(context) ||
      READING_CUE.test(sentence) ||
      UNIT_PRICE_SUFFIX.test(context.after);
    const isTime =
      hasDayPeriod(context) || (!isAmount && (hasTimeCue(context) || SCHEDULE_CUE.test(sentence)));
    return isTime && hour !== "0" ? formatTime(Number(hour), Number(minute)) : undefined;
  }),
];

/** True if `normalizedText` holds a pair such as "12 50" whose meaning its sentence does not settle. */
export function hasAmbiguousPair(normalizedText: string): boolean {
  return new RegExp(DIGIT_PAIR).test(normalizedText);
}
