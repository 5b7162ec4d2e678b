import { CLASSIFIER, NUMERAL, parseChineseNumber } from "./chinese-numerals";
import { formatTime } from "./digits";
import { createRule, type MatchContext } from "./rewrite-rule";
import { getLeadingUnitKind } from "./units";

const DIGIT = "[一二三四五六七八九]";
const HOUR_NUMBER = String.raw`(?:二十[一二三四]?|十${DIGIT}?|[零两]|${DIGIT}|2[0-4]|[01]?\d)`;
const HOUR = String.raw`(?<![\d.第]|${NUMERAL})${HOUR_NUMBER}`;
const TWO_DIGIT_MINUTE = String.raw`(?:[二三四五]?十${DIGIT}?|零${DIGIT}|[0-5]\d)`;
const ANY_MINUTE = String.raw`(?:${TWO_DIGIT_MINUTE}|两|${DIGIT}|\d)`;
const DAY_PERIOD = /(?:[上中下]午|[早晚]上|早晨|凌晨|傍晚|夜里|半夜|[今明昨][早晚])的?$/;

export function hasDayPeriod({ before }: MatchContext): boolean {
  return DAY_PERIOD.test(before);
}

function parseMinutes(text: string): number {
  if (text === "半") return 30;
  return parseChineseNumber(text.replace(/^过|^零|分钟?$|刻$/g, "")) * (text.endsWith("刻") ? 15 : 1);
}

function formatTimeBefore(hour: string, minutes: string): string {
  return formatTime(parseChineseNumber(hour), -parseMinutes(minutes));
}

/** 一点 is "a little" unless its context makes it one o'clock. */
function isOneOClock(context: MatchContext): boolean {
  if (/^[也都儿点]/.test(context.after)) return false;
  return hasDayPeriod(context) || new RegExp(`^(?:[钟整]|[到至]${HOUR_NUMBER}[点:])`).test(context.after);
}

export const CHINESE_TIME_RULES = [
  createRule(String.raw`(1[0-2]|[1-9])\.([0-5]\d)(?![\d点])`, ([, hour, minute], context) =>
    hasDayPeriod(context) && !getLeadingUnitKind(context.after, "zh") ? `${hour}:${minute}` : undefined,
  ),
  createRule(`差(${ANY_MINUTE}分钟?|[一1]刻)到?(${HOUR_NUMBER})点钟?`, ([, minutes, hour]) =>
    formatTimeBefore(hour, minutes),
  ),
  createRule(`(${HOUR})点差([一1]刻|${ANY_MINUTE}(?:分钟?)?)`, ([, hour, minutes]) =>
    formatTimeBefore(hour, minutes),
  ),
  createRule(
    String.raw`(${HOUR})(?:点|时(?=.{1,3}分))(?:(半|[一三13]刻|过?${ANY_MINUTE}分)钟?|(${TWO_DIGIT_MINUTE})(?![\d点]|${NUMERAL}|${CLASSIFIER}))`,
    ([match, hour, markedMinutes, bareMinutes], context) => {
      const hasUnit = bareMinutes
        ? getLeadingUnitKind(context.after, "zh") !== undefined
        : match.endsWith("分钟");
      const isDecimal = hasUnit || (hour === "零" && bareMinutes.startsWith("零"));
      if (isDecimal && !hasDayPeriod(context)) return undefined;
      return formatTime(parseChineseNumber(hour), parseMinutes(markedMinutes || bareMinutes));
    },
  ),
];

/** Runs after decimals are rewritten, when a remaining 点 follows a whole hour. */
export const CHINESE_HOUR_RULE = createRule(`(${HOUR})点`, ([, hourText], context) => {
  const hour = parseChineseNumber(hourText);
  if (hourText === "一" && !isOneOClock(context)) return undefined;
  return hour > 12 && !context.after.startsWith("钟") ? formatTime(hour, 0) : `${hour}点`;
});
