import path from "node:path";
import type { EngineKind } from "@/packages/contract";
import type { Logger } from "../logger";
import type { InferenceConfig } from "./config";
import type { Engines } from "./engines";
import type { EngineSource, EngineSources, LoadContext } from "./managed-engine";
import { MODEL_CATALOGUE } from "./models/catalogue";
import { createModelStore } from "./models/model-store";
import { createRemoteSources } from "./remote/remote-sources";
import type { WorkerEngineKind } from "./worker/protocol";
import type { WorkerOptions } from "./worker/spawn-worker";
import { WorkerSupervisor, type JobRunner } from "./worker/supervisor";

export type ProcessOptions = Omit<WorkerOptions, "signal"> & { stallTimeoutMs: number };

const DEFAULT_PROCESS_OPTIONS: ProcessOptions = {
  // The entry is beside this module, both in the source tree and in the bundle.
  entryUrl: new URL(`./inference-worker${path.extname(import.meta.filename)}`, import.meta.url),
  stallTimeoutMs: 30_000,
};

/** Chooses for each engine its remote address, its configured file or its default model, in that order. */
export function createEngineSources(
  config: InferenceConfig,
  logger: Logger,
  signal: AbortSignal,
  processOptions = DEFAULT_PROCESS_OPTIONS,
): EngineSources {
  const modelStore = createModelStore(config, { ...processOptions, signal });
  const supervisor = new WorkerSupervisor({ ...processOptions, signal, logger });
  const configuredPaths: Partial<Record<EngineKind, string>> = {
    vad: config.VAD_MODEL,
    translator: config.TRANSLATOR_MODEL,
    summarizer: config.SUMMARIZER_MODEL,
  };

  function createLocalSource<Engine>(
    kind: EngineKind,
    loadModels: (modelPaths: string[], context: LoadContext) => Promise<Engine>,
  ): EngineSource<Engine> {
    const configuredPath = configuredPaths[kind];
    const models = configuredPath ? [] : MODEL_CATALOGUE[kind];
    return {
      name: configuredPath
        ? path.basename(configuredPath)
        : models.map((model) => model.repository).join(" + "),
      async load(context) {
        const modelPaths = await modelStore.ensureModels(models, (downloadProgress) =>
          context.setState({ status: "downloading", downloadProgress }),
        );
        context.setState({ status: "loading" });
        return loadModels(configuredPath ? [path.resolve(configuredPath)] : modelPaths, context);
      },
    };
  }

  function createWorkerSource<Kind extends WorkerEngineKind>(
    kind: Kind,
    toEngine: (runJob: JobRunner<Kind>) => Engines[Kind],
  ): EngineSource<Engines[Kind]> {
    return createLocalSource(kind, async (modelPaths, { reload }) =>
      toEngine(
        await supervisor.loadEngine(kind, { modelPaths, threadCount: config.INFERENCE_THREADS }, reload),
      ),
    );
  }

  const remote = createRemoteSources(config, signal);
  return {
    vad: createLocalSource("vad", async ([modelPath]) =>
      (await import("./silero-vad")).loadSileroVad(modelPath!),
    ),
    recognizer: remote.recognizer ?? createWorkerSource("recognizer", (recognize) => ({ recognize })),
    translator: remote.translator ?? createWorkerSource("translator", (translate) => ({ translate })),
    synthesizer: createWorkerSource("synthesizer", (synthesize) => ({ synthesize })),
    summarizer: remote.summarizer ?? createWorkerSource("summarizer", (summarize) => ({ summarize })),
  };
}
