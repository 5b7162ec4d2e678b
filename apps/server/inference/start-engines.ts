import { setMaxListeners } from "node:events";
import type { Logger } from "../logger";
import type { InferenceConfig } from "./config";
import { createEngineSources } from "./engine-sources";
import type { Engines } from "./engines";
import { ManagedEngine } from "./managed-engine";

export interface RunningEngines extends Engines {
  close(): Promise<void>;
}

/** Returns at once. Models download and load in the background, those for captions first. */
export function startEngines(
  config: InferenceConfig,
  logger: Logger,
  createSources = createEngineSources,
): RunningEngines {
  // ONNX Runtime reads this when it loads, here and in the inference process.
  process.env.ORT_DISABLE_TELEMETRY = "1";
  const closeController = new AbortController();
  const { signal } = closeController;
  setMaxListeners(0, signal);
  const sources = createSources(config, logger, signal);

  const vad = new ManagedEngine("vad", sources.vad, logger, signal);
  const recognizer = new ManagedEngine("recognizer", sources.recognizer, logger, signal);
  const translator = new ManagedEngine("translator", sources.translator, logger, signal);
  const synthesizer = new ManagedEngine("synthesizer", sources.synthesizer, logger, signal);
  const summarizer = new ManagedEngine("summarizer", sources.summarizer, logger, signal);

  return {
    vad: { createStream: () => vad.getEngine().createStream() },
    recognizer: {
      recognize: async (request, job) => (await recognizer.waitForEngine(job.signal)).recognize(request, job),
    },
    translator: {
      translate: async (request, job) => (await translator.waitForEngine(job.signal)).translate(request, job),
    },
    synthesizer: {
      synthesize: async (request, job) =>
        (await synthesizer.waitForEngine(job.signal)).synthesize(request, job),
    },
    summarizer: {
      summarize: async (request, job) => (await summarizer.waitForEngine(job.signal)).summarize(request, job),
    },
    getStates: () => ({
      vad: vad.state,
      recognizer: recognizer.state,
      translator: translator.state,
      synthesizer: synthesizer.state,
      summarizer: summarizer.state,
    }),
    close: async () => closeController.abort(),
  };
}
