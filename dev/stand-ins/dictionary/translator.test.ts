import { expect, test } from "vitest";
import { detectLanguage } from "@/packages/contract";
import { createDictionaryTranslator } from "./translator";

const translator = await createDictionaryTranslator();

test.each([
  ["Can you come back tomorrow at 3:15 p.m.?", /回来明天.*3:15下午？$/],
  ["Take 0.5 mg every 12 hours.", /0\.5毫克每12小时。$/],
  ["The rent is $1,850.", /^房租是\$1,850。$/],
  ["You can’t have pets.", /不能有宠物/],
  ["She didn't bring the passports.", /^她没有带护照。$/],
  ["The children stopped coughing.", /^孩子停止咳嗽。$/],
  ["Ask Bill at SW1A.", /(?:Bill|比尔)在SW1A/],
  ["The", /^The$/],
  ["我不同意涨房租。", /^I disagree .*rent\.$/],
  ["我没有发烧。", /^I don't have fever\.$/],
  ["我对penicillin过敏，押金是1,500。", /penicillin allergic, deposit is 1,500\.$/],
])("looks up %s", async (text, expected) => {
  expect(await translator.translate({ text, srcLang: detectLanguage(text) }, null)).toMatch(expected);
});
