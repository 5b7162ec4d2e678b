import envPaths from "env-paths";
import { availableParallelism } from "node:os";
import path from "node:path";
import { z } from "zod";

const MAX_DEFAULT_THREADS = 8;

/**
 * Native thread pools wait for their slowest thread, so above 2 cores a quarter is left to other processes.
 * `availableParallelism` counts the cores in the CPU affinity mask.
 */
function getDefaultThreadCount(): number {
  const coreCount = availableParallelism();
  return coreCount <= 2 ? coreCount : Math.min(MAX_DEFAULT_THREADS, Math.floor(coreCount * 0.75));
}

const SETTING_DEPENDENCIES = [
  ["RECOGNIZER_MODEL", "RECOGNIZER_URL"],
  ["RECOGNIZER_URL", "RECOGNIZER_MODEL"],
  ["TRANSLATOR_URL", "TRANSLATOR_MODEL"],
  ["SUMMARIZER_URL", "SUMMARIZER_MODEL"],
] as const;

const optionalStringSchema = z.string().optional();
const engineUrlSchema = z.url({ protocol: /^https?$/ }).optional();

export const inferenceConfigSchema = z
  .object({
    MODEL_DIRECTORY: z.string().default(path.join(envPaths("tingdong", { suffix: "" }).cache, "models")),
    HF_ENDPOINT: z.url({ protocol: /^https?$/ }).default("https://huggingface.co"),
    INFERENCE_THREADS: z.coerce.number().int().min(1).max(256).default(getDefaultThreadCount),
    // Below the app's own request timeout, so that the app receives the typed error.
    REMOTE_TIMEOUT_MS: z.coerce.number().int().min(1).max(600_000).default(12_000),
    // `*_MODEL` is a file path, or with `*_URL` the name under which that engine serves the model.
    VAD_MODEL: optionalStringSchema,
    RECOGNIZER_URL: engineUrlSchema,
    RECOGNIZER_MODEL: optionalStringSchema,
    RECOGNIZER_API_KEY: optionalStringSchema,
    TRANSLATOR_URL: engineUrlSchema,
    TRANSLATOR_MODEL: optionalStringSchema,
    TRANSLATOR_API_KEY: optionalStringSchema,
    SUMMARIZER_URL: engineUrlSchema,
    SUMMARIZER_MODEL: optionalStringSchema,
    SUMMARIZER_API_KEY: optionalStringSchema,
  })
  .superRefine((config, context) => {
    for (const [setting, requiredSetting] of SETTING_DEPENDENCIES) {
      if (config[setting] && !config[requiredSetting]) {
        context.addIssue({ code: "custom", path: [requiredSetting], message: `is required with ${setting}` });
      }
    }
  });
export type InferenceConfig = z.infer<typeof inferenceConfigSchema>;
