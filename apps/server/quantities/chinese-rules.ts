import {
  CLASSIFIER,
  FIXED_EXPRESSION,
  formatChineseNumber,
  NONZERO_DIGIT,
  NUMBER,
  NUMERAL,
  parseChineseDigits,
  parseChineseNumber,
  parseChineseRange,
} from "./chinese-numerals";
import { CHINESE_HOUR_RULE, CHINESE_TIME_RULES, hasDayPeriod } from "./chinese-time-rules";
import {
  CURRENCY,
  ELIDED_UNIT_RULES,
  HALF_RULES,
  PERIOD,
  QUANTITY_END,
  UNIT_WORDING_RULES,
} from "./chinese-unit-rules";
import { formatNumber } from "./digits";
import { applyRules, createRule, type MatchContext } from "./rewrite-rule";
import { getLeadingUnitKind } from "./units";

const DIGIT_GROUP = "[零〇幺一二三四五六七八九]{3,}";

/** 周一三五 and 周一到五 name each weekday in full. */
const WEEKDAY_LIST_RULE = createRule(
  `(?<![\\d一两三四几]个?)(周|星期|礼拜)((?:[一二三四五六]、?){2,}[三四五六日]|[一二三四五六][到至和或、][二三四五六日]|二四|六日)${QUANTITY_END}`,
  ([, prefix, days]) =>
    days
      .replace(
        /([一二三四五六日])([到至和或、]?)/g,
        (_, day: string, separator: string) => prefix + day + (separator || "、"),
      )
      .slice(0, -1),
);

/** 一 means "per" in 一千五一个月 and 一天两次. */
const RATE_RULES = [
  createRule(
    String.raw`(?<=(?:[百千万\d]|(?:\d|${NUMERAL})${CURRENCY})${NONZERO_DIGIT}?|十[二三四五六七八九])一(?=${PERIOD}|${CLASSIFIER}|次|(?<!百一)(?:[斤磅]|公斤))`,
    "每",
  ),
  // 一千二百五十一个月 is a monthly rent, since nobody counts 1,251 months.
  createRule("(?<=[百千].{1,2}十|[五六七八九]十)一(?=个月|周(?![岁年])|个?(?:星期|礼拜|学期))", "每"),
  createRule(`(?<!${NUMERAL}|[年在到从])一(?=月${NONZERO_DIGIT}[百千万])`, "每"),
  createRule(
    String.raw`(?<![第每这那上下前后有\d]|${NUMERAL})一(?=(?:${PERIOD}|次)[要吃喝服用打]{0,3}(?:[\d.到至半]|${NUMERAL})+(?:[次片粒颗滴]|毫[克升]))`,
    "每",
  ),
];

const DECIMAL_RULES = [
  createRule(
    String.raw`(?<!第)(${NUMBER})点([零〇一二三四五六七八九]+(?![十百千刻点])|\d+(?![\d点:]))`,
    ([, whole, decimals], context) => {
      // 早上八点一次 is a time and a count.
      const isHour =
        hasDayPeriod(context) &&
        /^[次片粒]/.test(context.after) &&
        !/^[五5]$/.test(decimals) &&
        whole !== "零";
      return isHour ? undefined : `${formatChineseNumber(whole)}.${parseChineseDigits(decimals)}`;
    },
  ),
];

const DIGIT_STRING_RULES = [
  createRule(`(?<![十百千万])${DIGIT_GROUP}(?:[，、-]${DIGIT_GROUP})*(?![十百千万])`, ([match]) =>
    parseChineseDigits(match).replace(/[，、]/g, "-"),
  ),
  // A two-digit year, unless the digits are consecutive, which is a range: 九八年, but 七八年.
  createRule(`(?<!${NUMERAL})[零〇五六七八九][零〇一二三四五六七八九](?=年)`, ([year], { after }) =>
    /^(?:五六|六七|七八|八九)$/.test(year) && !/^年(?:出?生|.{1,2}月)/.test(after)
      ? undefined
      : parseChineseDigits(year),
  ),
];

/** 八折 is the share that is paid, in tenths, and 八五折 in hundredths. */
function formatDiscount(share: string): string {
  const value = share === "对" || share === "半" ? 5 : Number(parseChineseDigits(share));
  return `${formatNumber(100 - (value < 10 ? value * 10 : value))}%`;
}

const PROPORTION_RULES = [
  createRule("百分之?百", "100%"),
  createRule(
    `百分之(${NUMBER})(?:([到至])(?:百分之)?(${NUMBER}))?(?!几|${NUMERAL})`,
    ([, low, separator, high]) =>
      [low, high]
        .filter(Boolean)
        .map((number) => `${formatChineseNumber(number)}%`)
        .join(separator),
  ),
  createRule(`(${NUMBER}|[千万])分之(${NUMBER})`, ([, denominatorText, numeratorText], { after }) => {
    const [numerator, denominator] = [parseChineseNumber(numeratorText), parseChineseNumber(denominatorText)];
    const isDecimal = [2, 4].includes(denominator) && getLeadingUnitKind(after, "zh") !== undefined;
    return isDecimal ? formatNumber(numerator / denominator) : `${numerator}/${denominator}`;
  }),
  createRule(
    String.raw`(打了?个?)?(?<![\d.]|${NUMERAL})(\d\.\d|[1-9]\d?|${NONZERO_DIGIT}{1,2}|(?<=打了?个?)[对半])折(?![扣叠磨腾断])(的?(?:优惠|折扣))?`,
    ([, verb, share, noun]) =>
      noun && !verb ? `${formatDiscount(share)}的优惠` : `优惠${formatDiscount(share)}`,
  ),
  createRule(
    `(?<!${NUMERAL}|[第统唯])(${NONZERO_DIGIT}{1,2})成(?![为员绩功年人本长立熟新])`,
    ([, tenths]) => `${formatChineseNumber(tenths, (value) => value * 10)}%`,
  ),
];

/** Numbers up to ten stay numerals unless they measure something. 一 is also the indefinite article. */
function isMeasured(numeral: string, { before, after }: MatchContext): boolean {
  if (before.endsWith("第")) return false;
  const afterRange = after.replace(new RegExp(String.raw`^[到至或、](?:[\d.]|${NUMERAL})+`), "");
  if (/^[月号点斤岁]/.test(afterRange) && !after.startsWith("点")) return true;
  if (before.endsWith("月") && after.startsWith("日")) return true;
  const kind = getLeadingUnitKind(afterRange, "zh");
  if (numeral !== "一" || afterRange !== after) return kind !== undefined;
  return (
    kind !== undefined &&
    kind !== "duration" &&
    kind !== "count" &&
    !/^(?:[颗刀]|块(?!钱))/.test(after) &&
    !/[这那哪每]$/.test(before)
  );
}

const CARDINAL_RULES = [
  // A repeated magnitude starts another number: the blood pressure 一百四十九十.
  createRule(`(${NONZERO_DIGIT}([十百千万])${NONZERO_DIGIT}??)(?=${NONZERO_DIGIT}\\2)`, "$1，"),
  createRule("([俩仨])(?=月|小时|钟头|星期|礼拜)", ([count]) => (count === "俩" ? "2个" : "3个")),
  // 三到五万 is 30,000 to 50,000.
  createRule(`(${NUMBER})([到至或-])(${NUMBER})`, ([, low, separator, high]) => {
    const [, head, magnitude] = /^(.+?)([百千]?[万亿]|[百千])$/.exec(high) ?? [];
    const isElided = head && !/[百千万亿]/.test(low) && parseChineseNumber(low) < parseChineseNumber(head);
    return isElided ? low + magnitude + separator + high : undefined;
  }),
  createRule(`(${NUMBER})([多余])([万亿])`, "$1$3$2"),
  createRule(`${NUMBER}(?!几|${NUMERAL}(?<!千))`, ([number], context) => {
    if (!new RegExp(NUMERAL).test(number)) return undefined;
    const values = parseChineseRange(number);
    const isQuantity =
      values.some((value) => value > 10) ||
      isMeasured(number, context) ||
      (values.length > 1 && new RegExp(`^(?:点|${CLASSIFIER})`).test(context.after));
    return isQuantity ? formatChineseNumber(number) : undefined;
  }),
];

const CHINESE_RULES = [
  ...RATE_RULES,
  ...CHINESE_TIME_RULES,
  ...DECIMAL_RULES,
  CHINESE_HOUR_RULE,
  ...DIGIT_STRING_RULES,
  ...PROPORTION_RULES,
  ...HALF_RULES,
  ...ELIDED_UNIT_RULES,
  ...CARDINAL_RULES,
  ...UNIT_WORDING_RULES,
];

export function normalizeChineseQuantities(text: string): string {
  return WEEKDAY_LIST_RULE(text)
    .split(FIXED_EXPRESSION)
    .map((part, index) => (index % 2 === 0 ? applyRules(part, CHINESE_RULES) : part))
    .join("");
}
