import { afterEach, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import type { Engines } from "@/apps/server/inference/engines";
import { createLogger } from "@/apps/server/logger";
import { startLoopbackServer } from "@/tests/support/loopback-server";
import { createOfflineConfig, FAULTY_WORKER, TEST_JOB, waitForStatus } from "@/tests/support/scoped-engines";
import { createDictionaryTranslator } from "../stand-ins/dictionary/translator";
import { startDevEngines } from "./engines";

async function startEngines(
  settings: Record<string, string>,
): Promise<{ engines: Engines; logLines: string[] }> {
  const logLines: string[] = [];
  // The inference process inherits these options, as it does under tsx.
  vi.spyOn(process, "execArgv", "get").mockReturnValue(FAULTY_WORKER.execArgv);
  const logger = createLogger("warn", { write: (line) => void logLines.push(line) });
  const engines = startDevEngines(await createOfflineConfig(settings), logger);
  onTestFinished(engines.close);
  return { engines, logLines };
}

beforeAll(async () => void (await createDictionaryTranslator()));
afterEach(() => vi.unstubAllEnvs().restoreAllMocks());

test("a refused default gets a labelled stand-in, and a configured model never does", async () => {
  vi.stubEnv("USE_STAND_INS", undefined);
  const { engines, logLines } = await startEngines({ VAD_MODEL: "missing.onnx" });

  expect((await waitForStatus(engines, "translator", "ready")).name).toBe(
    "stand-in for tencent/Hy-MT2-1.8B-GGUF",
  );
  expect((await waitForStatus(engines, "summarizer", "ready")).name).toMatch(/^stand-in/);
  expect(await waitForStatus(engines, "vad", "failed")).toMatchObject({ name: "missing.onnx" });
  expect(await engines.translator.translate({ text: "tomorrow", srcLang: "en" }, TEST_JOB)).toBe("明天");
  expect(logLines).toContainEqual(
    expect.stringMatching(
      /Hy-MT2.*HTTP 403.*dictionary lookup.*TRANSLATOR_MODEL.*docs\/models.md#supplying-a-model-file/,
    ),
  );
});

test("USE_STAND_INS requests nothing from the hub", async () => {
  vi.stubEnv("USE_STAND_INS", "true");
  const handleRequest = vi.fn();
  const { engines } = await startEngines({ HF_ENDPOINT: await startLoopbackServer(handleRequest) });

  for (const kind of ["vad", "translator", "summarizer"] as const) {
    expect((await waitForStatus(engines, kind, "ready")).name).toMatch(/^stand-in/);
  }
  expect(handleRequest).not.toHaveBeenCalled();
});
