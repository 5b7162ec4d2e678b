const CHINESE_UNITS =
  "毫克|微克|毫升|公斤|千克|公里|英里|英镑|美元|美分|欧元|便士|分钟|个?小时|个月|个?星期|摄氏度|华氏度|[片粒颗滴次天周年岁斤克升磅度元块秒折倍]";
const ENGLISH_UNITS =
  "[ap]\\.m\\.|(?:[ap]m|mg|mcg|ml|kg|g|percent|(?:milligram|millilit(?:er|re)|dollar|pound|euro|cent|degree|tablet|pill|time|minute|hour|day|week|month|year)s?)\\b";
const CHINESE_NUMBER = "[零一二两三四五六七八九十百千万半]+";
const ENGLISH_NUMBER =
  "(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|half(?: an?)?)";

const QUANTITY_PATTERN = new RegExp(
  `(${[
    "(?:凌晨|早上|上午|中午|下午|晚上)?(?:\\d+|[二两三四五六七八九十][一二]?|(?<=[午晨])一)点(?:半|钟|[\\d零一二三四五六七八九十]+分)?",
    `[$£€¥]?\\d+(?:[.,:/-]\\d+)*[万亿]?(?: ?(?:%|°[CF]?|[月日号]|${CHINESE_UNITS}|${ENGLISH_UNITS}))?`,
    "(?:[上下这本]+个?)?(?:星期|周|礼拜)[一二三四五六日天](?!次)",
    `${CHINESE_NUMBER}(?:${CHINESE_UNITS})`,
    `\\b(?:${ENGLISH_NUMBER}[ -])+(?:${ENGLISH_UNITS})`,
    "\\b(?:twice|(?:mon|tues|wednes|thurs|fri|satur|sun)day)\\b",
  ].join("|")})`,
  "i",
);

export interface TextSpan {
  text: string;
  isQuantity: boolean;
}

/** Splits a caption for emphasis only: the server, not this pattern, verifies values. */
export function splitQuantitySpans(text: string): TextSpan[] {
  return text
    .split(QUANTITY_PATTERN)
    .map((spanText, index) => ({ text: spanText, isQuantity: index % 2 === 1 }))
    .filter((span) => span.text !== "");
}
