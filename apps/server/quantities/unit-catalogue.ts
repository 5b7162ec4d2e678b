import type { Language } from "@/packages/contract";

export type UnitKind =
  | "currency"
  | "dayPeriod"
  | "mass"
  | "volume"
  | "length"
  | "percentage"
  | "temperature"
  | "duration"
  | "dose"
  | "count";

/**
 * How one language writes a unit: a template in which # is the number and "(s)" the plural ending,
 * the pattern of the words after the number, and the pattern of those before it.
 */
export type UnitSpelling = [template: string, suffix?: string, prefix?: string];

export interface UnitDefinition extends Record<Language, UnitSpelling> {
  /** Units with the same base convert into each other: 2 weeks equal 14 days. */
  scale?: [base: string, factor: number];
}

const DAY = "(?:o'clock )?(?:in the |at |this |tomorrow |yesterday |last )?";
/** 晚上12点 and 晚上2点 are after midnight. */
const SMALL_HOUR = String.raw`(?:12|[1-3])(?!\d)`;

/** A word that is listed under two units ("pounds", 夜里) is read as either. */
export const UNIT_CATALOGUE: Record<UnitKind, UnitDefinition[]> = {
  currency: [
    {
      en: ["$#", "(?:US )?dollars?|bucks?|USD", String.raw`(?:US)?\$|USD`],
      zh: ["#美元", "美元|美金|美刀|刀", String.raw`\$`],
    },
    { en: ["£#", "(?:British )?pounds?(?: sterling)?|quid|GBP", "£|GBP"], zh: ["#英镑", "英镑|镑", "£"] },
    { en: ["€#", "euros?|EUR", "€|EUR"], zh: ["#欧元", "欧元|欧(?![洲盟美])", "€"] },
    {
      en: ["# Canadian dollar(s)", "Canadian dollars?|CAD", String.raw`CA?\$|CAD`],
      zh: ["#加元", "加元|加币|加拿大元"],
    },
    {
      en: ["# Australian dollar(s)", "Australian dollars?|AUD", String.raw`AU?\$|AUD`],
      zh: ["#澳元", "澳元|澳币|澳大利亚元"],
    },
    {
      en: ["# New Zealand dollar(s)", "New Zealand dollars?|NZD", String.raw`NZ\$`],
      zh: ["#新西兰元", "新西兰元|纽币|纽元"],
    },
    { en: ["# Singapore dollar(s)", "Singapore dollars?|SGD"], zh: ["#新加坡元", "新加坡元|新币|新元"] },
    { en: ["# Hong Kong dollar(s)", "Hong Kong dollars?|HKD", String.raw`HK\$`], zh: ["#港币", "港币|港元"] },
    { en: ["# yen", "(?:Japanese )?yen|JPY"], zh: ["#日元", "日元|日币|日圆"] },
    {
      en: ["# yuan", "(?:Chinese )?yuan(?: RMB)?|RMB|renminbi|CNY", "¥|RMB|CNY"],
      zh: ["#元人民币", "(?:元|块钱?)?人民币", "人民币|¥"],
    },
    // Abroad, 块 and 元 mean the local money, whatever it is.
    { en: ["#"], zh: ["#元", "块钱?|元钱?"] },
    { en: ["# cent(s)", "cents?"], zh: ["#美分", "美分|分钱|欧分"] },
    { en: ["# pence", String.raw`pence|penny|(?<=\d)p(?!\.m)`], zh: ["#便士", "便士"] },
  ],
  dayPeriod: [
    {
      en: ["# a.m.", String.raw`a\.m\.?|(?<=\d ?)am|${DAY}(?:morning|night|midnight|noon)`],
      zh: [
        "上午#",
        undefined,
        `上午|早上|早晨|清晨|凌晨|[今明]早|中午|夜里|半夜|午夜|[今明昨]?晚上?(?=${SMALL_HOUR})`,
      ],
    },
    {
      en: ["# p.m.", String.raw`p\.m\.?|pm|${DAY}(?:afternoon|evening|night|tonight|noon|midday)`],
      zh: [
        "下午#",
        undefined,
        `下午|傍晚|晚间|中午|夜里|半夜|深夜|(?:[今明昨每]晚|晚上)(?!上?${SMALL_HOUR})`,
      ],
    },
  ],
  mass: [
    { en: ["# microgram(s)", "micrograms?|mcg|[μµu]g"], zh: ["#微克", "微克"], scale: ["gram", 1e-6] },
    { en: ["# mg", "milligram(?:me)?s?|mgs?"], zh: ["#毫克", "毫克"], scale: ["gram", 1e-3] },
    {
      en: ["# gram(s)", String.raw`gram(?:me)?s?|(?<=\d ?)g`],
      zh: ["#克", "(?<![毫微千])克"],
      scale: ["gram", 1],
    },
    { en: ["# kg", "kilo(?:gram)?s?|kgs?"], zh: ["#公斤", "公斤|千克"], scale: ["gram", 1e3] },
    { en: ["# lb", "pounds?|lbs?"], zh: ["#磅", "磅"] },
    { en: ["# ounce(s)", "ounces?|oz"], zh: ["#盎司", "盎司"] },
    { en: ["# stone", "stone"], zh: ["#英石", "英石"] },
  ],
  volume: [
    { en: ["# ml", "millilit(?:er|re)s?|mls?|mils?|cc"], zh: ["#毫升", "毫升"], scale: ["litre", 1e-3] },
    {
      en: ["# liter(s)", String.raw`lit(?:er|re)s?|(?<=\d ?)l`],
      zh: ["#升", "(?<!毫)公?升"],
      scale: ["litre", 1],
    },
    { en: ["# teaspoon(s)", "(?:tea)?spoon(?:ful)?s?|tsp"], zh: ["#茶匙", "茶[匙勺]|小[勺匙]|勺"] },
    {
      en: ["# tablespoon(s)", "(?:table)?spoon(?:ful)?s?|tbsp|scoops?"],
      zh: ["#汤匙", "汤[匙勺]|大[勺匙]|勺"],
    },
    { en: ["# pint(s)", "pints?"], zh: ["#品脱", "品脱"] },
    { en: ["# gallon(s)", "gallons?"], zh: ["#加仑", "加仑"] },
  ],
  length: [
    { en: ["# mm", "millimet(?:er|re)s?|mm(?:Hg)?"], zh: ["#毫米", "毫米"], scale: ["metre", 1e-3] },
    { en: ["# cm", "centimet(?:er|re)s?|cm"], zh: ["#厘米", "厘米|公分"], scale: ["metre", 1e-2] },
    {
      en: ["# meter(s)", String.raw`met(?:er|re)s?|(?<=\d ?)m`],
      zh: ["#米", "(?<![毫厘千方])米|公尺"],
      scale: ["metre", 1],
    },
    { en: ["# km", "kilomet(?:er|re)s?|km"], zh: ["#公里", "公里|千米"], scale: ["metre", 1e3] },
    { en: ["# inches", "inch(?:es)?"], zh: ["#英寸", "英?寸"] },
    { en: ["# feet", "f(?:oo|ee)?t"], zh: ["#英尺", "英?尺"] },
    { en: ["# mile(s)", "miles?|mph"], zh: ["#英里", "英里|迈"] },
    { en: ["# square feet", String.raw`square f(?:oo|ee)t|sq\.? ?ft`], zh: ["#平方英尺", "平方英?尺"] },
    { en: ["# square meter(s)", "square met(?:er|re)s?|sqm"], zh: ["#平方米", "平方?米"] },
  ],
  percentage: [{ en: ["#%", "%|per ?cent(?:age points?)?"], zh: ["#%", "%|个百分点"] }],
  temperature: [
    { en: ["# degree(s)", "degrees?|°"], zh: ["#度", "度"] },
    {
      en: ["#°C", "(?:degrees? )?(?:celsius|centigrade)|(?:° ?|degrees )C"],
      zh: ["#摄氏度", "摄氏度", "摄氏"],
    },
    { en: ["#°F", "(?:degrees? )?fahrenheit|(?:° ?|degrees )F"], zh: ["#华氏度", "华氏度", "华氏"] },
  ],
  duration: [
    { en: ["# second(s)", "seconds?|secs?"], zh: ["#秒", "秒钟?"], scale: ["second", 1] },
    { en: ["# minute(s)", "minutes?|mins?"], zh: ["#分钟", "分钟"], scale: ["second", 60] },
    { en: ["# hour(s)", "hours?|hrs?"], zh: ["#小时", "个?多?(?:小时|钟头)"], scale: ["second", 3_600] },
    {
      en: ["# day(s)", "(?:(?:business|working) )?days?"],
      zh: ["#天", "天|日(?=内)|个?(?:工作|营业)日"],
      scale: ["second", 86_400],
    },
    {
      en: ["# week(s)", "weeks?"],
      zh: ["#周", "周(?![岁年])|个?多?(?:星期|礼拜)"],
      scale: ["second", 604_800],
    },
    { en: ["# month(s)", "months?"], zh: ["#个月", "个多?月"], scale: ["month", 1] },
    { en: ["# year(s)", "years?|yrs?"], zh: ["#年", "周?年(?![级代])|周?岁"], scale: ["month", 12] },
  ],
  dose: [
    { en: ["# tablet(s)", "tablets?|pills?|capsules?|caplets?"], zh: ["#片", "片|粒|颗"] },
    { en: ["# drop(s)", "drops?"], zh: ["#滴", "滴"] },
    { en: ["# puff(s)", "puffs?|sprays?"], zh: ["#喷", "喷|揿"] },
    { en: ["# unit(s)", "units?|IU"], zh: ["#单位", "个?(?:国际)?单位"] },
  ],
  count: [
    { en: ["# time(s)", "times?|puffs?|sprays?"], zh: ["#次", "次|遍|倍"] },
    {
      en: ["# piece(s)", String.raw`(?<!\d\d )(?:pieces?|slices?)`],
      zh: ["#块", String.raw`(?<![\d.,]\d)块|片`],
    },
  ],
};
