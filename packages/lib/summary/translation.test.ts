import { expect, test } from "vitest";
import type { Language, Summary } from "@/packages/contract";
import { EMPTY_CONTENT } from "./content";
import { pairItems, translateSummary } from "./translation";

function createSummary(lang: Language, keyPoints: string[], isOutdated = false): Summary {
  return { ...EMPTY_CONTENT, sessionId: "a", lang, keyPoints, editedAt: null, isOutdated };
}

test("translates only the changed items and reports those that need review", async () => {
  const translation = await translateSummary({
    api: {
      translateText: async ({ text }) => ({
        text: `<${text}>`,
        detectedLang: "zh",
        needsReview: text === "押金六万五",
      }),
    },
    source: {
      keyPoints: ["押金六万五", "周五交租"],
      decisions: ["NW1 6XE"],
      followUps: ["Call Dr Smith at Boots 明天"],
    },
    srcLang: "zh",
    knownPairs: pairItems([
      createSummary("zh", ["已删除", "周五交租"]),
      createSummary("en", ["Removed", "Rent is due on Friday"]),
    ]),
  });
  expect(translation.content).toEqual({
    keyPoints: ["<押金六万五>", "Rent is due on Friday"],
    decisions: ["NW1 6XE"],
    followUps: ["<Call Dr Smith at Boots 明天>"],
  });
  expect(translation.translatedItems.map(({ needsReview }) => needsReview)).toEqual([true, false]);
});

test("pairs no items of an outdated summary or of lists that differ in length", () => {
  expect(pairItems([createSummary("zh", ["周六"]), createSummary("en", ["Friday"], true)])).toEqual([]);
  expect(pairItems([createSummary("zh", ["周六"]), createSummary("en", ["Friday", "Saturday"])])).toEqual([]);
});
