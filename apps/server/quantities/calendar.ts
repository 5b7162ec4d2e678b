export const ENGLISH_WEEKDAYS = "Monday Tuesday Wednesday Thursday Friday Saturday Sunday".split(" ");
export const CHINESE_WEEKDAYS = [..."一二三四五六日"];
export const ENGLISH_MONTHS =
  "January February March April May June July August September October November December".split(" ");

/**
 * 周三 is Wednesday, except after a count (一周三次) or before a counter (每周三次, 每周四十小时),
 * and where its last character starts another word (下周一定, 这周天气).
 */
export const CHINESE_WEEKDAY = [
  String.raw`(?<!(?<![周期拜:\d])(?:[一二两三四五六七八九十几半]|\d+)个?)(?:周|星期|礼拜)`,
  "(?:(?:一(?![定共直般样]|起[去来吃玩])|[二三四五六])(?![次天个节百千片粒遍趟]|小时|到[两二三四五六七][次天个节]|十(?![一二]?点|[一二三四五六七八九]?号))",
  "|日(?!程)|天(?![气天]))",
].join("");
