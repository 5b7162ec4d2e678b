import type { InferenceConfig } from "@/apps/server/inference/config";
import { createEngineSources } from "@/apps/server/inference/engine-sources";
import type { EngineSource } from "@/apps/server/inference/managed-engine";
import { ModelDownloadError } from "@/apps/server/inference/models/model-store";
import { startEngines, type RunningEngines } from "@/apps/server/inference/start-engines";
import type { Logger } from "@/apps/server/logger";
import { createEnergyVad } from "../stand-ins/energy-vad";

interface StandIn<Engine> {
  setting: "VAD_MODEL" | "TRANSLATOR_MODEL" | "SUMMARIZER_MODEL";
  /** What the developer gets instead of the model. */
  effect: string;
  load(): Promise<Engine>;
}

/**
 * Starts the production engines, and hands in a stand-in where a default model cannot be downloaded.
 * A configured model, or a downloaded one that does not load, still fails.
 * `USE_STAND_INS=true` does not request the three defaults that have a stand-in.
 */
export function startDevEngines(config: InferenceConfig, logger: Logger): RunningEngines {
  function addStandIn<Engine>(source: EngineSource<Engine>, standIn: StandIn<Engine>): EngineSource<Engine> {
    if (config[standIn.setting]) return source;
    return {
      name: source.name,
      async load(context) {
        let reason = `USE_STAND_INS skips ${source.name}`;
        try {
          if (process.env.USE_STAND_INS !== "true") return await source.load(context);
        } catch (error) {
          if (!(error instanceof ModelDownloadError)) throw error;
          reason = error.message;
        }
        logger.warn(
          `${reason}. Using a stand-in: ${standIn.effect}. ` +
            `To use a model, set ${standIn.setting}: docs/models.md#supplying-a-model-file`,
        );
        context.setState({ name: `stand-in for ${source.name}`, status: "loading" });
        return standIn.load();
      },
    };
  }

  return startEngines(config, logger, (...parameters) => {
    const sources = createEngineSources(...parameters);
    return {
      ...sources,
      vad: addStandIn(sources.vad, {
        setting: "VAD_MODEL",
        effect: "speech is detected by an energy threshold",
        load: async () => createEnergyVad(),
      }),
      translator: addStandIn(sources.translator, {
        setting: "TRANSLATOR_MODEL",
        effect: "captions are a dictionary lookup, not a translation",
        load: async () => (await import("../stand-ins/dictionary/translator")).createDictionaryTranslator(),
      }),
      summarizer: addStandIn(sources.summarizer, {
        setting: "SUMMARIZER_MODEL",
        effect: "summaries are lines extracted from the transcript",
        load: async () => (await import("../stand-ins/extractive-summarizer")).createExtractiveSummarizer(),
      }),
    };
  });
}
