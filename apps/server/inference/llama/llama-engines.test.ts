import { writeFileSync } from "node:fs";
import path from "node:path";
import { Llama } from "node-llama-cpp";
import { afterEach, expect, test, vi } from "vitest";
import { createTemporaryDirectory } from "@/tests/support/server-process";
import { createTinyGguf } from "@/tests/support/tiny-gguf";
import { JobQueue } from "../worker/job-queue";
import type { LoadOptions } from "../worker/protocol";
import { loadSummarizerEngine, loadTranslatorEngine, SUMMARIZER_IDLE_TIMEOUT_MS } from "./llama-engines";

vi.hoisted(() => vi.stubEnv("NODE_LLAMA_CPP_GPU", "false"));

const MODEL_BYTES = createTinyGguf("qwen35");

function writeModel(content: Buffer | string): LoadOptions {
  const modelPath = path.join(createTemporaryDirectory(), "model.gguf");
  writeFileSync(modelPath, content);
  return { modelPaths: [modelPath], threadCount: 1 };
}

afterEach(() => vi.useRealTimers().restoreAllMocks());

test("the summarizer's weights are in memory only from a job until the idle timeout", async () => {
  const loadWeights = vi.spyOn(Llama.prototype, "loadModel");
  const engine = await loadSummarizerEngine(writeModel(MODEL_BYTES));
  expect(loadWeights).not.toHaveBeenCalled();

  const preparations = await Promise.all([engine.prepareJob!(() => {}), engine.prepareJob!(() => {})]);
  expect(loadWeights).toHaveBeenCalledOnce();
  const weights = await loadWeights.mock.results[0]!.value;

  vi.useFakeTimers({ toFake: ["setTimeout"] });
  for (const preparation of preparations) {
    expect(weights.disposed).toBe(false);
    preparation.release();
    await vi.advanceTimersByTimeAsync(SUMMARIZER_IDLE_TIMEOUT_MS);
  }
  await vi.waitFor(() => expect(weights.disposed).toBe(true), 10_000);
});

test("a summarizer file that is truncated or not GGUF fails at start", async () => {
  await expect(loadSummarizerEngine(writeModel(MODEL_BYTES.subarray(0, 100_000)))).rejects.toThrow(
    "truncated at 100000 bytes",
  );
  await expect(loadSummarizerEngine(writeModel("<html>Forbidden</html>"))).rejects.toThrow(/GGUF/);
});

test("a model that does not translate fails its self-check", async () => {
  await expect(loadTranslatorEngine(writeModel(MODEL_BYTES), new JobQueue(() => {}))).rejects.toThrow(
    "Self-check failed",
  );
});
