import { ENGLISH_MONTHS, ENGLISH_WEEKDAYS } from "./calendar";
import { formatTime } from "./digits";
import { BELOW_HUNDRED, formatOrdinal, ONES, ORDINAL, parseEnglishNumber, SCALE } from "./english-numerals";
import { createRule, type MatchContext } from "./rewrite-rule";
import { getLeadingUnitKind } from "./units";

const MONTH = `(?:${ENGLISH_MONTHS.join("|")})`;
const DAY = `(?:today|tonight|tomorrow|yesterday|${ENGLISH_WEEKDAYS.join("|")})`;
const HOUR = String.raw`(?:${ONES}|ten|eleven|twelve|1[0-2]|[1-9])\b(?![.,:]\d| ${SCALE}| of\b)`;
const TIME_PREPOSITION = /\b(?:at|by|until|till|before|after|since)(?: about| around)? $/i;
const TIME_SUFFIX = new RegExp(String.raw`^ (?:o'clock|sharp|(?:on |next |this )?${DAY})\b`, "i");
const RANGE_CUE = /\b(?:from|between|open|hours|work|works|shift|aged?|ages|scale|down|up)\b[^,.]{0,12}$/i;

/** True if the number is followed by a unit that a clock time cannot have. */
export function hasMeasureUnit({ before, after }: MatchContext): boolean {
  const kind = getLeadingUnitKind(after, "en");
  return /[$£€]$/.test(before) || (kind !== undefined && kind !== "dayPeriod");
}

export function hasDayPeriod({ after }: MatchContext): boolean {
  return getLeadingUnitKind(after, "en") === "dayPeriod";
}

export function hasTimeCue(context: MatchContext): boolean {
  if (hasMeasureUnit(context)) return false;
  return hasDayPeriod(context) || TIME_PREPOSITION.test(context.before) || TIME_SUFFIX.test(context.after);
}

/** "Ten to three" is a time, while "five to ten" and "open ten to three" are ranges. */
function isRelativeTime(minuteText: string, relation: string, hour: number, context: MatchContext): boolean {
  if (hasMeasureUnit(context)) return false;
  if (/past/i.test(relation) || /quarter/i.test(minuteText)) return true;
  if (/half/i.test(minuteText) || RANGE_CUE.test(context.before.replace(/.*\b(?:at|until) $/i, "")))
    return false;
  if (/minute/i.test(minuteText)) return true;
  const minutes = parseEnglishNumber(minuteText);
  const isAnnounced = TIME_PREPOSITION.test(context.before) || /\bit(?:'s| is) $/i.test(context.before);
  return minutes % 5 === 0 && minutes < 30 && (isAnnounced || (minutes > hour && /^[a-z]/i.test(minuteText)));
}

function parseMinutes(text: string): number {
  if (/quarter/i.test(text)) return 15;
  return /half/i.test(text) ? 30 : parseEnglishNumber(text.replace(/ minutes?/i, ""));
}

export const ENGLISH_TIME_RULES = [
  createRule(String.raw`(?<=(?:\d|${BELOW_HUNDRED}|o'clock) )([ap])\.? m\b\.?`, "$1.m."),
  createRule(
    String.raw`\b((?:a )?quarter|half|(?:${BELOW_HUNDRED}|(?<![\d.,:])\d\d?)(?: minutes?)?)[ -](past|after|to|till|before)[ -](${HOUR})(?: o'clock)?`,
    ([, minuteText, relation, hourText], context) => {
      const [hour, minutes] = [parseEnglishNumber(hourText), parseMinutes(minuteText)];
      if (minutes > 59 || !isRelativeTime(minuteText, relation, hour, context)) return undefined;
      return formatTime(hour, /past|after/i.test(relation) ? minutes : -minutes);
    },
  ),
  createRule(String.raw`\b(?:a )?quarter (to|past) (noon|midnight)\b`, ([, relation, hour]) => {
    const isBefore = relation.toLowerCase() === "to";
    return `${formatTime(12, isBefore ? -15 : 15)} ${isBefore === /noon/i.test(hour) ? "a.m." : "p.m."}`;
  }),
  // British "half five" is 5:30.
  createRule(String.raw`(?<!\b(?:a|in|first|second) )\bhalf (${HOUR})`, ([, hour], context) =>
    hasMeasureUnit(context) ? undefined : formatTime(parseEnglishNumber(hour), 30),
  ),
  createRule(
    String.raw`(?<![\d.,:$£€])(1[0-2]|0?[1-9])[.-]?([0-5]\d)(?= ?[ap]\.?m\b)`,
    ([match, hour, minute]) => (/-1[0-2]$/.test(match) ? undefined : `${hour}:${minute}`),
  ),
  createRule(
    String.raw`\b${HOUR}(?= o'clock)|(?<=\b(?:at|until|till) )${HOUR}(?=[.,?!]|$| (?:on |next |this )?${DAY})`,
    ([hour]) => String(parseEnglishNumber(hour)),
  ),
];

export const ENGLISH_DATE_RULES = [
  createRule(String.raw`\b${ORDINAL}`, ([ordinal], { before, after }) => {
    const value = parseEnglishNumber(ordinal);
    const isDate =
      new RegExp(`${MONTH} (?:the )?$`).test(before) ||
      new RegExp(String.raw`^ of (?:${MONTH}|(?:the|each|every|this|next) month)\b`, "i").test(after) ||
      (/\b(?:on|by|until|before|after|from|day,?) the $/i.test(before) && /^(?:[.,?!]|$| at\b)/.test(after));
    const isDuration = / second$/i.test(ordinal) && !/\bthe $/i.test(before);
    return isDate || (value > 10 && !isDuration) ? formatOrdinal(value) : undefined;
  }),
];
