import {
  CLASSIFIER,
  formatChineseNumber,
  NUMBER,
  NUMERAL,
  parseChineseDigits,
  parseChineseNumber,
} from "./chinese-numerals";
import { DIGIT_NUMBER, formatNumber, parseDigits } from "./digits";
import { createRule } from "./rewrite-rule";

const DIGIT = String.raw`[零〇一二两三四五六七八九\d]`;
export const PERIOD = "(?:天|日|晚|周|年|个?(?:月|星期|礼拜|小时|学期))";
export const CURRENCY = "(?:块钱?|元|美元|美金|刀|英镑|镑|欧元|欧|加元|澳元)";
/** Holds where a digit ends an elided form (三块五) instead of starting the next quantity (三块五个). */
export const QUANTITY_END = String.raw`(?![\d.:]\d|\d|${NUMERAL}|${CLASSIFIER}|${PERIOD}|[次片粒斤点号]|分钟|公[斤里])`;

export const HALF_RULES = [
  createRule(`(${NUMBER})个半(?![天年夜])`, ([, whole]) => `${formatChineseNumber(whole)}.5个`),
  createRule(
    `(${NUMBER})(年|天|周|岁|小时|分钟?|片|粒|勺|杯|斤|公斤|米|度|块|倍)半(?![个天年夜月价片粒]|小时)`,
    ([, whole, unit]) => `${formatChineseNumber(whole)}.5${unit === "分" ? "分钟" : unit}`,
  ),
  createRule("(?<![大多])半个?(?:小时|钟头)", "30分钟"),
  createRule("([一三])刻钟", ([, count]) => `${parseChineseNumber(count) * 15}分钟`),
  createRule("(?<![大一])半(?=[片粒颗斤磅升勺]|公[斤里]|毫[克升]|[茶汤]匙|英[里寸])", "0.5"),
];

export const ELIDED_UNIT_RULES = [
  createRule(
    `(${NUMBER})斤(${DIGIT})两`,
    ([, whole, tenths]) => `${formatChineseNumber(whole)}.${parseChineseDigits(tenths)}斤`,
  ),
  createRule(
    `(?<!${NUMERAL})([一二三四五六八])两(?=[白黄红]?酒|米?饭|[肉面])`,
    ([, count]) => `${parseChineseNumber(count) * 50}克`,
  ),
  createRule(
    `(${NUMBER})(度|米)(${DIGIT}{1,2})${QUANTITY_END}`,
    ([, whole, unit, decimals]) => `${formatChineseNumber(whole)}.${parseChineseDigits(decimals)}${unit}`,
  ),
  createRule(
    `(${NUMBER})(${CURRENCY})零?(${NUMBER}|(?<=零)${DIGIT})(?:美分|便士|分(?![钟期]))`,
    ([, whole, currency, cents]) =>
      `${formatChineseNumber(whole)}.${formatChineseNumber(cents).padStart(2, "0")}${currency}`,
  ),
  createRule(
    `(${NUMBER})(${CURRENCY})(${DIGIT})(?:[毛角](?:(${DIGIT})(?:分|${QUANTITY_END}))?钱?|十?(${DIGIT})?${QUANTITY_END})`,
    ([, whole, currency, tenths, namedHundredths, hundredths]) =>
      `${formatChineseNumber(whole)}.${parseChineseDigits(tenths + (namedHundredths || hundredths || "0"))}${currency}`,
  ),
  createRule(
    `(?<!${NUMERAL}|\\d)(${DIGIT})(?:毛(${DIGIT})?(?![病巾衣])分?钱?|角钱)`,
    ([, tenths, hundredths]) => `0.${parseChineseDigits(tenths + (hundredths || "0"))}块`,
  ),
];

/** These expect numbers that are already in digits. */
export const UNIT_WORDING_RULES = [
  // Without 发, models translate a fever as a burn.
  createRule(String.raw`(?<![发高低])烧(?=到了?(?:3[7-9]|4[0-2])[\d.]*度)`, "发烧"),
  // Models translate 斤 (500 g) as kilograms or pounds.
  createRule(String.raw`(?<![\d.,])${DIGIT_NUMBER}(?:[-到至]${DIGIT_NUMBER})?多?斤`, ([weight]) =>
    weight
      .replace(new RegExp(DIGIT_NUMBER, "g"), (digits) => formatNumber(parseDigits(digits) / 2))
      .replace("斤", "公斤"),
  ),
  createRule("每斤", "每500克"),
];
