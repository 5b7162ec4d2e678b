import type { Language } from "@/packages/contract";
import { analyzeText, type AnalyzedText } from "./checks/analyzed-text";
import { findMissingCodes } from "./checks/codes";
import { isQuestion, QUESTION_WORDS } from "./checks/form";
import { repairUnit, repairValue, type Repair } from "./quantity-repair";

const MAX_REPAIR_COUNT = 8;
const RELATIVE_DAYS: Record<Language, string>[] = [
  { en: "the day before yesterday", zh: "前天" },
  { en: "yesterday", zh: "昨天" },
  { en: "today", zh: "今天" },
  { en: "tomorrow", zh: "明天" },
  { en: "the day after tomorrow", zh: "后天" },
];
const RELATIVE_DAY = new RegExp(
  `(?<![大以之目然最午饭]|after |before )(?:${RELATIVE_DAYS.flatMap(Object.values).join("|")})(?![性气天])|[昨今明]天`,
  "gi",
);

const BARE_TIME =
  /^(?:[\d:., ]|(?:[ap]\.?m|o'clock|st|nd|rd|th|at|on|in|the|this|next|tomorrow|tonight|morning|afternoon|evening|week|[a-z]+day)\b)+$/i;

/** 几百块 has no value to attach a unit to, and is no more in yuan than 500块 is. */
const repairVagueAmount: Repair = (source, target) => {
  const text = target.text.replace(
    /(?<=\b(?:few|several|dozen|ten|hundred|thousand)s?)(?: of)? (?:yuan|RMB|dollars)\b/i,
    "",
  );
  return text === target.text || /人民币|[美加澳港纽][元金币]|刀/.test(source.text) ? undefined : text;
};

/** Small models turn 后天 into "tomorrow". */
const repairRelativeDay: Repair = (source, target) => {
  const [sourceDays, targetDays] = [source.text.match(RELATIVE_DAY), target.text.match(RELATIVE_DAY)];
  if (
    sourceDays?.length !== 1 ||
    targetDays?.length !== 1 ||
    /今|明|昨|tonight|last night/i.test(source.text.replace(RELATIVE_DAY, ""))
  )
    return undefined;
  const day = RELATIVE_DAYS.find((names) => names[source.language] === sourceDays[0].toLowerCase());
  return day && day[target.language] !== targetDays[0].toLowerCase()
    ? target.text.replace(RELATIVE_DAY, day[target.language])
    : undefined;
};

/** 周五十点可以 accepts a time, and a small model returns only the time. */
const repairAcceptance: Repair = (source, target) =>
  /^[^不，]+(?:可以|[都也就点]行|没问题)的?[。！]?$/.test(source.text) && BARE_TIME.test(target.text)
    ? target.text.replace(/(?:(?<![ap]\.m)\.)?$/, " is fine.")
    : undefined;

const repairCode: Repair = (source, target) => {
  const missingCodes = findMissingCodes(source.text, target.text);
  const extraCodes = findMissingCodes(target.text, source.text);
  return missingCodes.length === 1 && extraCodes.length === 1
    ? target.text.replace(extraCodes[0]!, missingCodes[0]!)
    : undefined;
};

const repairQuestionMark: Repair = (source, target) =>
  isQuestion(source) && !/[?？]/.test(target.text) && QUESTION_WORDS[target.language].test(target.text)
    ? target.text.replace(/[.。!！]?$/, target.language === "en" ? "?" : "？")
    : undefined;

const REPAIRS = [
  repairCode,
  repairValue,
  repairUnit,
  repairVagueAmount,
  repairRelativeDay,
  repairAcceptance,
  repairQuestionMark,
];

/** Restores the source's value, unit or code wherever only one correction is possible. */
export function repairTranslation(source: AnalyzedText, target: AnalyzedText): AnalyzedText {
  let result = target;
  for (let repairCount = 0; repairCount < MAX_REPAIR_COUNT; repairCount++) {
    const text = REPAIRS.reduce<string | undefined>(
      (repaired, repair) => repaired ?? repair(source, result),
      undefined,
    );
    if (text === undefined) break;
    result = analyzeText(text, target.language);
  }
  return result;
}
