import type { Language } from "@/packages/contract";
import { DIGIT_NUMBER, parseDigits } from "../quantities/digits";
import { normalizeQuantities } from "../quantities/normalize";
import type { AnalyzedText, Check } from "./checks/analyzed-text";

const DOSE: Record<Language, string> = {
  en: String.raw`(?<amount>${DIGIT_NUMBER})(?: (?!times?\b)[a-z]+)?? ?(?:tablet|pill|capsule|drop|puff|spray|sachet|unit|(?:tea|table)?spoon(?:ful)?|(?:milli|micro)?gram|millilit(?:er|re)|mc?g|ml|g)s?\b`,
  zh: String.raw`(?<![\d.,])(?<amount>${DIGIT_NUMBER}) ?(?:个?(?:单位|胶囊|药片|喷雾)|毫克|微克|毫升|[茶汤]匙|[片粒颗滴喷揿口勺袋包克]|mc?g|ml|g)`,
};
/** "of amoxicillin", "in each eye". The excluded words end the instruction or make the amount a total. */
const QUALIFIER = String.raw`(?: (?!(?:and|or|but|then|day|daily|total|divided|split|over|across|into)\b)[a-z]+){0,4}?`;
const FREQUENCY = String.raw`,? (?:(?<maximum>up to|at most|no more than) |(?<minimum>at least) )?(?<count>(?:once or )?twice|\d+(?:(?:-| to | or )\d+)? times) (?:(?:a|per|each|every) day|daily)\b`;
const DOSE_WITH_FREQUENCY = new RegExp(`(?<dose>${DOSE.en}${QUALIFIER})${FREQUENCY}`, "gi");
const CHINESE_DOSE = new RegExp(DOSE.zh, "gi");

/** Patterns of an amount that is taken each time, and of one that is the total of a day. */
const AMOUNT_PATTERNS: Record<Language, Record<"single" | "daily", RegExp>> = {
  en: {
    single: new RegExp(`${DOSE.en}${QUALIFIER}(?:${FREQUENCY}| (?:each|every|at a|per) (?:time|dose))`, "gi"),
    daily: new RegExp(
      String.raw`(?<amount>${DIGIT_NUMBER})[a-z]*${QUALIFIER}(?<!once|twice|times) (?:(?:a|per|each|every) day|daily)\b`,
      "gi",
    ),
  },
  zh: {
    single: new RegExp(String.raw`[每一1][次回][^，。\d天日]{0,6}${DOSE.zh}`, "gi"),
    daily: new RegExp(String.raw`[每一1][天日][^，。\d次回]{0,6}${DOSE.zh}`, "gi"),
  },
};

function findAmounts({ text, language }: AnalyzedText, basis: "single" | "daily"): number[] {
  return [...text.matchAll(AMOUNT_PATTERNS[language][basis])].map(({ groups }) =>
    parseDigits(groups!.amount!),
  );
}

function turnsDoseIntoTotal(side: AnalyzedText, otherSide: AnalyzedText): boolean {
  const agreeingAmounts = [...findAmounts(side, "daily"), ...findAmounts(otherSide, "single")];
  return findAmounts(side, "single").some(
    (amount) => findAmounts(otherSide, "daily").includes(amount) && !agreeingAmounts.includes(amount),
  );
}

/** An amount per dose does not become an amount per day, nor the reverse. */
export const checkDosage: Check = (source, target) =>
  !turnsDoseIntoTotal(source, target) && !turnsDoseIntoTotal(target, source);

function formatFrequency({ maximum, minimum, count = "" }: Partial<Record<string, string>>): string {
  const counts = count.replace(/once/i, "1").replace(/twice/i, "2").match(/\d+/g)!;
  return `（每天${maximum ? "最多" : ""}${minimum ? "至少" : ""}${counts.join("-")}次）`;
}

/**
 * Models read "2 tablets 3 times a day" as 2 tablets a day. So `translate` gets the text without the frequency,
 * which is put back in pharmacy notation: 2片/次（每天3次）. If the output lacks the dose, the checks fail.
 */
export async function translateWithDosage(
  text: string,
  translate: (text: string) => Promise<string>,
): Promise<string> {
  const dosages = [...text.matchAll(DOSE_WITH_FREQUENCY)].map(({ groups }) => groups!);
  if (dosages.length === 0) return translate(text);
  const output = normalizeQuantities(await translate(text.replace(DOSE_WITH_FREQUENCY, "$<dose>")), "zh");
  return output.replace(CHINESE_DOSE, (dose, amount: string) => {
    const index = dosages.findIndex((dosage) => parseDigits(dosage.amount!) === parseDigits(amount));
    return index === -1 ? dose : `${dose}/次${formatFrequency(dosages.splice(index, 1)[0]!)}`;
  });
}
