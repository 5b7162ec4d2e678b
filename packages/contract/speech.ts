import { z } from "zod";
import { languageSchema } from "./language";
import { nonBlankTextSchema } from "./text";

const indexParameterSchema = z.string().regex(/^\d+$/).transform(Number).pipe(z.int32());

export const sttQuerySchema = z.object({
  sessionId: z.uuid(),
  sampleOffset: indexParameterSchema,
  fromSegmentIndex: indexParameterSchema.default(0),
  flush: z.stringbool().default(false),
});
export type SttQuery = z.infer<typeof sttQuerySchema>;

const segmentSchema = z.object({
  index: z.int(),
  text: z.string(),
  isFinal: z.boolean(),
  startMs: z.number(),
  endMs: z.number(),
  /** Language that the recognizer heard; it decides the direction of text without letters. */
  language: languageSchema.optional(),
  /** True on a final segment whose recognition confidence is low. */
  needsReview: z.boolean().optional(),
});
export type Segment = z.infer<typeof segmentSchema>;

export const sttResponseSchema = z.object({
  text: z.string(),
  segments: z.array(segmentSchema),
  nextSampleOffset: z.int(),
  /** True from the start of speech, even before it has text, until the silence that ends its segment. */
  isSpeechActive: z.boolean(),
});
export type SttResponse = z.infer<typeof sttResponseSchema>;

export const translateRequestSchema = z.object({
  text: nonBlankTextSchema,
  srcLang: languageSchema.optional(),
  isDraft: z.boolean().optional(),
  sessionId: z.uuid().optional(),
});
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

export const translateResponseSchema = z.object({
  text: z.string(),
  detectedLang: languageSchema,
  needsReview: z.boolean(),
});
export type TranslateResponse = z.infer<typeof translateResponseSchema>;

export const voiceIdSchema = z.enum(["v1", "v2", "v3", "v4"]);
export type VoiceId = z.infer<typeof voiceIdSchema>;

export const ttsRequestSchema = z.object({ text: nonBlankTextSchema, voiceId: voiceIdSchema });
export type TtsRequest = z.infer<typeof ttsRequestSchema>;
