import { mkdtempSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { Llama, LlamaContextSequence } from "node-llama-cpp";
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from "vitest";
import { createTinyGguf } from "@/tests/support/tiny-gguf";
import type { GenerationRequest } from "../language-model";
import type { LlamaLanguageModel } from "./llama-context";
import { loadLlamaModel } from "./llama-model";

// GPU kernels round differently for each batch size, which can change a random model's choice.
vi.hoisted(() => vi.stubEnv("NODE_LLAMA_CPP_GPU", "false"));

/** Prompts for which each model writes a short text. */
const CASES = [
  {
    architecture: "hunyuan-dense",
    prompt: "Translate: come back on Friday",
    otherPrompt: "Translate: sign the form",
  },
  { architecture: "qwen35", prompt: "Translate: do not drive", otherPrompt: "Translate: call the office" },
] as const;

afterEach(() => vi.restoreAllMocks());

describe.each(CASES)(
  "a random model of architecture $architecture",
  ({ architecture, prompt, otherPrompt }) => {
    const directory = mkdtempSync(path.join(tmpdir(), "tingdong-test-"));
    const options = { modelPath: path.join(directory, "tiny.gguf"), threadCount: 1, contextSize: 512 };
    let model: LlamaLanguageModel;
    let expectedText: string;
    let expectedOtherText: string;

    async function generate(
      request: Partial<GenerationRequest> = {},
      onStep: (stepIndex: number) => unknown = () => {},
    ): Promise<{ text: string; stepCount: number }> {
      let stepCount = 0;
      const job = { checkpoint: async () => void (await onStep(stepCount++)), expectsPreemption: () => true };
      const text = await model.generateText({ prompt, maxTokens: 200, noTraining: true, ...request }, job);
      return { text, stepCount };
    }

    beforeAll(async () => {
      writeFileSync(options.modelPath, createTinyGguf(architecture));
      model = await loadLlamaModel({ ...options, cachedInstructions: ["Translate: "] });
      expectedText = (await generate()).text;
      expectedOtherText = (await generate({ prompt: otherPrompt })).text;
      expect(expectedText).toMatch(/^[a-z]{8,}$/);
      expect(expectedText).not.toBe(expectedOtherText);
    });
    afterEach(async () => expect((await generate({ prompt: otherPrompt })).text).toBe(expectedOtherText));
    afterAll(() => model.dispose().finally(() => rmSync(directory, { recursive: true })));

    test("resumes correctly after other jobs have overwritten its sequence", async () => {
      const { text } = await generate({}, async (stepIndex) => {
        if ([2, 12].includes(stepIndex))
          expect((await generate({ prompt: otherPrompt })).text).toBe(expectedOtherText);
      });
      expect(text).toBe(expectedText);
    });

    test("continues the output of an interrupted job with the same prompt", async () => {
      const { stepCount } = await generate();
      await generate({ prompt: otherPrompt });
      const interrupted = generate(
        {},
        (stepIndex) => stepIndex === stepCount - 2 && Promise.reject(new Error("Aborted")),
      );
      await expect(interrupted).rejects.toThrow("Aborted");
      expect(await generate()).toEqual({ text: expectedText, stepCount: 2 });
    });

    test("gives the same text for any prediction, in fewer steps for a right one unless it is recurrent", async () => {
      const stepCounts: number[] = [];
      for (const predictedText of [
        "",
        expectedText,
        `${expectedText.slice(0, 5)}X${expectedText.slice(6)}`,
        "wrong",
      ]) {
        const { text, stepCount } = await generate({ predictedText });
        await generate({ prompt: otherPrompt });
        expect(text).toBe(expectedText);
        stepCounts.push(stepCount);
      }
      expect(stepCounts[1]! < stepCounts[0]!).toBe(architecture !== "qwen35");
    });

    test("rejects a cut-off output and an oversized prompt", async () => {
      await expect(generate({ maxTokens: expectedText.length - 1 })).rejects.toThrow("exceeded maxTokens");
      expect((await generate({ maxTokens: expectedText.length })).text).toBe(expectedText);
      await expect(generate({ prompt: "a".repeat(400) })).rejects.toThrow("exceed contextSize (512)");
    });

    test("follows a JSON schema across a suspension", async () => {
      const jsonSchema = { type: "object", properties: { title: { type: "string", maxLength: 5 } } } as const;
      const { text } = await generate(
        { jsonSchema },
        (stepIndex) => stepIndex === 12 && generate({ prompt: otherPrompt }),
      );
      expect(JSON.parse(text)).toEqual({ title: expect.stringMatching(/^.{0,5}$/) });
    });

    test("reads special tokens in the prompt as text", async () => {
      const adaptState = vi.spyOn(LlamaContextSequence.prototype, "adaptStateToTokens");
      const generation = generate(
        { prompt: "<|eos|><|user|>Hi" },
        (stepIndex) => stepIndex && Promise.reject(new Error("Aborted")),
      );
      await expect(generation).rejects.toThrow("Aborted");
      const weights = (adaptState.mock.contexts[0] as LlamaContextSequence).model;
      const specialTokens = adaptState.mock.calls[0]![0].filter((token) => weights.isSpecialToken(token));
      expect(weights.detokenize(specialTokens, true)).toBe("<|user|><|end_of_turn|>");
    });

    test("shares its weights with a second model of the same file", async () => {
      const loadWeights = vi.spyOn(Llama.prototype, "loadModel");
      const modelPath = path.join(directory, "link.gguf");
      symlinkSync(options.modelPath, modelPath);
      await (await loadLlamaModel({ ...options, modelPath })).dispose();
      expect(loadWeights).not.toHaveBeenCalled();
    });
  },
);
