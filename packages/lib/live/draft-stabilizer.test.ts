import { describe, expect, it } from "vitest";
import { createDraftStabilizer } from "./draft-stabilizer";

describe("createDraftStabilizer", () => {
  it.each([
    [
      "shows part of the first draft, and grows",
      ["你的预约。", "你的预约已经安排好了。"],
      ["你的", "你的预约已经"],
    ],
    ["shows a draft of one character", ["不。"], ["不"]],
    ["replaces text that a later draft negates", ["可以开车回家", "不可以开车回家"], ["可以", "不可以"]],
    [
      "shows a number whole, once two drafts agree",
      ["共100美元已转", "共1,171.50美元已转", "总共1,171.50美元已转"],
      ["共", "共", "总共1,171.50"],
    ],
    ["cuts English between words", ["I can't come tomorrow."], ["I can't"]],
  ])("%s", (_description, translations, expectedTexts) => {
    const stabilizeText = createDraftStabilizer();
    expect(translations.map((translation) => stabilizeText(translation))).toEqual(expectedTexts);
  });
});
