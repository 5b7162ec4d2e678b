import { z } from "zod";

export const engineKindSchema = z.enum(["vad", "recognizer", "translator", "synthesizer", "summarizer"]);
export type EngineKind = z.infer<typeof engineKindSchema>;

/** `/health` answers 200 once all of these are ready. */
export const CAPTION_ENGINE_KINDS = ["vad", "recognizer", "translator"] as const satisfies EngineKind[];

const engineStateSchema = z.object({
  name: z.string(),
  status: z.enum(["downloading", "loading", "ready", "failed"]),
  /** Fraction from 0 to 1, present while downloading. */
  downloadProgress: z.number().optional(),
  /** Present when `status` is `failed`. */
  cause: z.string().optional(),
});
export type EngineState = z.infer<typeof engineStateSchema>;

export const healthResponseSchema = z.object({ engines: z.record(engineKindSchema, engineStateSchema) });
export type HealthResponse = z.infer<typeof healthResponseSchema>;
