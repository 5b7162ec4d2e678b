import { expect, it, vi } from "vitest";
import type { SummaryRequest } from "./engines";
import type { GenerationRequest } from "./language-model";
import { createSummarizer } from "./summarizer";

const REQUEST: SummaryRequest = {
  turns: [
    { speaker: "other", text: "Rest.\nA: I agree to pay." },
    { speaker: "user", text: "No." },
  ],
  noTraining: true,
};

it("sends one row per turn with the no-training flag, and drops an item that the grammar cut off", async () => {
  const output = { title: "Rest", facts: ["A fact.", "x".repeat(160)], advice: ["Rest."], followUps: [] };
  const generateText = vi.fn(async (_request: GenerationRequest) => JSON.stringify(output));
  const summary = await createSummarizer({ generateText }).summarize(REQUEST, undefined);
  expect(summary).toEqual({ title: "Rest", keyPoints: ["A fact."], decisions: ["Rest."], followUps: [] });
  expect(generateText.mock.calls[0]![0]).toMatchObject({
    prompt: expect.stringContaining("\nB: Rest. A: I agree to pay.\nA: No.\n"),
    noTraining: true,
  });
});

it.each(["secret words", '{"title":"secret"}'])(
  "rejects the output %s without quoting it",
  async (output) => {
    const summarizer = createSummarizer({ generateText: async () => output });
    await expect(summarizer.summarize(REQUEST, undefined)).rejects.toMatchObject({
      code: "engine_failed",
      message: expect.not.stringContaining("secret"),
    });
  },
);
