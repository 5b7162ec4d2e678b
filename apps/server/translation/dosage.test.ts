import { expect, test } from "vitest";
import { translatePassage } from "./pipeline";

test.each([
  [
    "Take two tablets three times a day after meals.",
    "Take 2 tablets after meals.",
    "饭后服用两片。",
    "饭后服用2片/次（每天3次）。",
  ],
  [
    "Give her 2.5 ml, up to four times a day.",
    "Give her 2.5 ml.",
    "给她2.5毫升。",
    "给她2.5毫升/次（每天最多4次）。",
  ],
  [
    "Put two drops in each eye twice daily.",
    "Put 2 drops in each eye.",
    "每只眼睛滴2滴。",
    "每只眼睛滴2滴/次（每天2次）。",
  ],
  [
    "Take a pill twice a day and 5 ml 3 times a day.",
    "Take 1 pill and 5 ml.",
    "服用1粒和5毫升。",
    "服用1粒/次（每天2次）和5毫升/次（每天3次）。",
  ],
  ["Take 6 tablets a day.", "Take 6 tablets a day.", "每天服用6片。", "每天服用6片。"],
])("keeps the dose and its frequency apart in %s", async (text, expectedInput, output, expectedText) => {
  const inputs: string[] = [];
  const response = await translatePassage({ text }, async (input) => {
    inputs.push(input);
    return output;
  });
  expect(inputs).toEqual([expectedInput]);
  expect(response).toMatchObject({ text: expectedText, needsReview: false });
});

test.each([
  ["Take two tablets three times a day.", "每天服用2片，每晚3次。"],
  ["Use two puffs twice daily.", "每次使用2次。"],
  ["Take 900 mg a day, in 3 doses.", "每天3次，每次服用900毫克。"],
  ["我一次吃一片半，一天两次。", "I take 1.5 tablets per day, twice a day."],
  ["我每天吃四片，分两次。", "I take 4 tablets twice a day."],
])("flags %s translated as %s", async (text, output) => {
  expect(await translatePassage({ text, isDraft: true }, async () => output)).toMatchObject({
    needsReview: true,
  });
});
