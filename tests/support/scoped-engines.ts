import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { expect, onTestFinished, vi } from "vitest";
import { inferenceConfigSchema, type InferenceConfig } from "@/apps/server/inference/config";
import { createEngineSources } from "@/apps/server/inference/engine-sources";
import type { Engines, JobOptions } from "@/apps/server/inference/engines";
import { MODEL_CATALOGUE } from "@/apps/server/inference/models/catalogue";
import { startEngines, type RunningEngines } from "@/apps/server/inference/start-engines";
import { createLogger } from "@/apps/server/logger";
import type { EngineKind, EngineState } from "@/packages/contract";
import { startLoopbackServer } from "./loopback-server";
import { createTemporaryDirectory } from "./server-process";

export const TEST_JOB: JobOptions = { priority: "final_translation", ownerId: "test" };

export const FAULTY_WORKER = {
  entryUrl: new URL("faulty-inference-worker.ts", import.meta.url),
  execArgv: ["--import", "tsx"],
};

/** Its hub refuses every file. Its model directory has empty files for the recognizer and the synthesizer. */
export async function createOfflineConfig(settings: Record<string, string> = {}): Promise<InferenceConfig> {
  const MODEL_DIRECTORY = createTemporaryDirectory();
  for (const { repository, revision, files } of [
    ...MODEL_CATALOGUE.recognizer,
    ...MODEL_CATALOGUE.synthesizer,
  ]) {
    for (const file of Object.keys(files)) {
      const filePath = path.join(MODEL_DIRECTORY, repository, revision, file);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, "");
    }
  }
  const HF_ENDPOINT = await startLoopbackServer((_request, response) => response.writeHead(403).end());
  return inferenceConfigSchema.parse({ MODEL_DIRECTORY, HF_ENDPOINT, ...settings });
}

/** Starts the production runtime on the faulty worker, and closes it when the current test ends. */
export async function startScopedEngines(
  settings: Record<string, string> = {},
  stallTimeoutMs = 30_000,
): Promise<RunningEngines> {
  const config = await createOfflineConfig({
    VAD_MODEL: "missing.onnx",
    TRANSLATOR_MODEL: "fake",
    SUMMARIZER_MODEL: "fake",
    ...settings,
  });
  const engines = startEngines(config, createLogger("silent"), (_config, logger, signal) =>
    createEngineSources(config, logger, signal, { ...FAULTY_WORKER, stallTimeoutMs }),
  );
  onTestFinished(engines.close);
  return engines;
}

export async function waitForStatus(
  engines: Engines,
  kind: EngineKind,
  status: EngineState["status"],
): Promise<EngineState> {
  await vi.waitFor(() => expect(engines.getStates()[kind]).toMatchObject({ status }), {
    timeout: 25_000,
    interval: 10,
  });
  return engines.getStates()[kind];
}
