import { clearInterval, setInterval } from "node:timers";
import type { ApiError } from "@/apps/server/http/api-error";
import { SAMPLE_RATE } from "@/packages/contract";
import type { InferenceConfig } from "../config";
import type { JobOptions } from "../engines";
import { createUnavailableError, describeError } from "../errors";
import type { EngineSource, EngineSources } from "../managed-engine";
import { createSummarizer } from "../summarizer";
import { checkTranslator, createTranslator } from "../translator";
import { RemoteEndpoint, type RemoteSettings } from "./remote-endpoint";
import { createRemoteLanguageModel } from "./remote-language-model";
import { createRemoteRecognizer } from "./remote-recognizer";

const RECHECK_INTERVAL_MS = 2_000;

type RemoteEngineFactory<Engine> = (endpoint: RemoteEndpoint) => {
  engine: Engine;
  checkEngine(job: JobOptions): Promise<unknown>;
};

/** The engine is `failed` from a request that finds it down until one succeeds. Requests pass meanwhile. */
function createRemoteSource<Engine>(
  settings: RemoteSettings,
  signal: AbortSignal,
  createEngine: RemoteEngineFactory<Engine>,
): EngineSource<Engine> {
  const checkJob: JobOptions = { priority: "final_translation", ownerId: "self-check", signal };
  return {
    name: `${settings.model} (remote)`,
    async load({ setState }) {
      let recheckTimer: NodeJS.Timeout | undefined;
      function handleOutcome(error?: ApiError): void {
        if (error && error.code !== "engine_unavailable") return;
        clearInterval(recheckTimer);
        setState(error ? { status: "failed", cause: error.message } : { status: "ready" });
        // A load balancer sends no requests to an unhealthy server, so recovery cannot wait for one.
        if (error)
          recheckTimer = setInterval(
            () => checkEngine(checkJob).catch(() => {}),
            RECHECK_INTERVAL_MS,
          ).unref();
      }
      // Every failure is retried, because the engine can be repaired while this server runs.
      await createEngine(new RemoteEndpoint(settings, () => {}))
        .checkEngine(checkJob)
        .catch((error: unknown) => Promise.reject(createUnavailableError(describeError(error))));
      const { engine, checkEngine } = createEngine(new RemoteEndpoint(settings, handleOutcome));
      return engine;
    },
  };
}

/** Returns a source for each engine whose `*_URL` is set. */
export function createRemoteSources(config: InferenceConfig, signal: AbortSignal): Partial<EngineSources> {
  function createSource<Engine>(
    kind: "recognizer" | "translator" | "summarizer",
    createEngine: RemoteEngineFactory<Engine>,
  ): EngineSource<Engine> | undefined {
    const prefix = kind.toUpperCase() as Uppercase<typeof kind>;
    const [url, model, apiKey] = [
      config[`${prefix}_URL`],
      config[`${prefix}_MODEL`],
      config[`${prefix}_API_KEY`],
    ];
    if (!url || !model) return undefined;
    return createRemoteSource(
      { kind, url, model, apiKey, timeoutMs: config.REMOTE_TIMEOUT_MS },
      signal,
      createEngine,
    );
  }

  return {
    recognizer: createSource("recognizer", (endpoint) => {
      const engine = createRemoteRecognizer(endpoint);
      const silence = { samples: new Float32Array(SAMPLE_RATE), isFinal: true };
      return { engine, checkEngine: (job) => engine.recognize(silence, job) };
    }),
    translator: createSource("translator", (endpoint) => {
      const engine = createTranslator(createRemoteLanguageModel(endpoint));
      return { engine, checkEngine: (job) => checkTranslator(engine, job) };
    }),
    summarizer: createSource("summarizer", (endpoint) => {
      const model = createRemoteLanguageModel(endpoint);
      const jsonSchema = { type: "object", properties: { ok: { type: "boolean" } } } as const;
      const request = { prompt: 'Answer {"ok":true}', maxTokens: 32, jsonSchema, noTraining: true } as const;
      return { engine: createSummarizer(model), checkEngine: (job) => model.generateText(request, job) };
    }),
  };
}
