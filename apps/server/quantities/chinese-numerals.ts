import nzh from "nzh";
import { CHINESE_WEEKDAY } from "./calendar";
import { DIGIT_NUMBER, formatNumber, parseDigits } from "./digits";

export const NONZERO_DIGIT = "[一二两三四五六七八九]";
export const NUMERAL = "[零〇一二两三四五六七八九十百千万亿]";
/** 千 in 千克 and 千米 belongs to the unit. */
const MAGNITUDE = "(?:[十百万亿]|千(?![克米卡瓦]))";
/** A whole run of numerals, in which digits may alternate with magnitudes: 六万五, 6万5, 1.5万. */
export const NUMBER = String.raw`(?<![\d.几数]|\d,|${NUMERAL})(?:${DIGIT_NUMBER}|[零〇]|${NONZERO_DIGIT}{1,2}|(?=十))(?:${MAGNITUDE}零?(?:\d{1,4}|${NONZERO_DIGIT}{1,2})?){0,12}(?<=\d|${NUMERAL})`;

/** Measure words that are not units of measurement. */
export const CLASSIFIER =
  "(?:[个位名只张本间件条份杯瓶盒包袋支针节门套辆台把家口人楼层岁晚夜顿种项封碗课室房站]|年级|学期)";

/** Words whose numerals state no quantity. */
const IDIOMS = [
  `(?<!${NUMERAL}|[点差了得考])十分(?![钟之])`,
  `(?<!${NUMERAL}|[\\d几数上])(?:千万|万一|万分|十足|十字|十全十美|十万火急|十有八九|十之八九|十二指肠)`,
  `(?<!${NUMERAL}|[幺点])一(?:下|些|样|切|旦|般|边|向|再|致|律|会|块儿|度(?!电)|片(?=[空混漆寂黑狼好])|点一点|点点|五一十|成不变|毛不拔|清二楚|干二净|举两得|分为二)`,
  "(?<!十)一(?:起|直|定|共)",
  `(?<!${NUMERAL}|幺)(?:三三两两|七七八八(?!${NUMERAL}|幺)|三天两头|三心二意|三番五次|三长两短|七上八下|五颜六色|四分五裂|半斤八两)`,
  "七老八十|七零八[落碎]|三五成群|三番两次|九牛一毛|五十肩|正经八百|[百千万]儿八[十百千]|十万八千里|不怕一万",
  `(?<!${NUMERAL})(?:一分钱一分货|一点一滴|一年半载|一刀两断|一波三折|一元[一二]次|二次(?=[方函感伤])|八成(?=[是要会]))`,
  "乱七八糟|独一无二|接二连三|说一不二|成千上万|千千万万|略知一二",
  "(?<=[这过])两天|(?<=[顾望向看屋子])四周|四周(?=[都围])|大年三十|打成一片",
  "(?<=(?<![今明昨每])[早晚]|[快慢好宜贵轻])一点(?![钟半了])|半信半疑|两点一线|双十一|十一(?=放假|假期|长假)",
].join("|");

/** Splits text so that the parts at odd indexes are idioms and weekdays. */
export const FIXED_EXPRESSION = new RegExp(`(${CHINESE_WEEKDAY}|${IDIOMS})`, "g");

/** Magnitudes that do not decrease, as in 一百四十九十, or a decimal that a numeral follows. */
const MALFORMED_NUMBER =
  /十[^万亿]*[十百千]|百[^万亿]*[百千]|千[^万亿]*千|万[^亿]*万|亿.*亿|[.,]\d+\D+[^十百千万亿]/;
const ELIDED_MAGNITUDES: Record<string, string> = { 百: "十", 千: "百", 万: "千", 亿: "千万" };

/** Turns 幺三八 into "138". */
export function parseChineseDigits(text: string): string {
  return text.replace(
    /[零〇幺一二两三四五六七八九]/g,
    (digit) => "0011223456789"["零〇幺一二两三四五六七八九".indexOf(digit)]!,
  );
}

/** Takes a match of `NUMBER` that is not a range. */
export function parseChineseNumber(text: string): number {
  const [, digits, magnitudes] = /^([\d,.]+)([十百千万亿]*)$/.exec(text) ?? [];
  if (digits) return parseDigits(digits) * Number(nzh.cn.decodeS(`一${magnitudes}`));
  const standardForm = text
    .replace(/\d+/g, (group) => nzh.cn.encodeS(group, { tenMin: false }))
    .replaceAll("两", "二")
    .replaceAll("〇", "零")
    // nzh reads 一千五 as 1005; in speech the last magnitude is elided.
    .replace(
      /([百千万亿])[一二三四五六七八九](?=$|(?<=[百千].)[万亿])/g,
      (match, magnitude: string) => match + ELIDED_MAGNITUDES[magnitude],
    );
  return Number(nzh.cn.decodeS(standardForm));
}

/** Returns one value, two for a range (两三百, 十五六, 三五), or none if `text` is no number. */
export function parseChineseRange(text: string): number[] {
  if (MALFORMED_NUMBER.test(text.replace(/^[\d,.]+$/, ""))) return [];
  const pair = new RegExp(`${NONZERO_DIGIT}{2}`).exec(text)?.[0];
  if (!pair) return [parseChineseNumber(text)];
  const [low, high] = [...parseChineseDigits(pair)].map(Number) as [number, number];
  if (high !== low + 1 && pair !== "三五") return [];
  return [...pair].map((digit) => parseChineseNumber(text.replace(pair, digit)));
}

/** Writes a match of `NUMBER` in digits, after `convertValue`; a range becomes "2-3". */
export function formatChineseNumber(text: string, convertValue = (value: number): number => value): string {
  const values = parseChineseRange(text).map(convertValue);
  return values.length > 0
    ? values
        .sort((left, right) => left - right)
        .map(formatNumber)
        .join("-")
    : text;
}
