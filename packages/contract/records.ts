import { z } from "zod";
import { languageSchema } from "./language";
import { MAX_LINES_PER_REQUEST, MAX_SUMMARY_ITEMS } from "./limits";
import { nonBlankTextSchema, textSchema } from "./text";

/** More than one line for every second of the longest session. */
export const MAX_LINES_PER_SESSION = 10_000;

const timestampSchema = z.iso.datetime({ offset: true });

/** Checks the length first: zod would otherwise report an issue for each of millions of elements. */
function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
): z.ZodType<z.output<Item>[]> {
  return z.array(z.any()).max(maxLength).pipe(z.array(itemSchema));
}

export const sessionSchema = z.object({
  id: z.uuid(),
  /** Null for a guest's session. */
  userId: z.string().nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  durationSec: z.int(),
  title: z.string(),
  status: z.enum(["live", "summarising", "ready", "summary_failed"]),
});
export type Session = z.infer<typeof sessionSchema>;

const lineSchema = z.object({
  id: nonBlankTextSchema.max(64),
  sessionId: z.uuid(),
  seq: z.int32().nonnegative(),
  ts: timestampSchema,
  srcLang: languageSchema,
  srcText: nonBlankTextSchema,
  /** Empty after a failed translation. */
  dstText: textSchema,
  kind: z.enum(["heard", "said", "relay"]),
  spoken: z.boolean(),
  needsReview: z.boolean().optional(),
});
export type Line = z.infer<typeof lineSchema>;

/** A line's `sessionId` defaults to the one in the path. */
export const saveLinesRequestSchema = z.object({
  lines: createListSchema(lineSchema.partial({ sessionId: true }), MAX_LINES_PER_REQUEST),
});

const summaryItemsSchema = createListSchema(nonBlankTextSchema, MAX_SUMMARY_ITEMS);

export const summaryContentSchema = z.object({
  keyPoints: summaryItemsSchema,
  decisions: summaryItemsSchema,
  followUps: summaryItemsSchema,
});
export type SummaryContent = z.infer<typeof summaryContentSchema>;

export const SUMMARY_LIST_NAMES = summaryContentSchema.keyof().options;

export const saveSummaryRequestSchema = summaryContentSchema.extend({
  /** True when the content was translated from the other language, which then stays current. */
  isTranslation: z.boolean().optional(),
});
export type SaveSummaryRequest = z.infer<typeof saveSummaryRequestSchema>;

export const summarySchema = summaryContentSchema.extend({
  sessionId: z.uuid(),
  lang: languageSchema,
  editedAt: timestampSchema.nullable(),
  /** True when the other language was edited more recently. */
  isOutdated: z.boolean(),
});
export type Summary = z.infer<typeof summarySchema>;

export const sessionPageQuerySchema = z.object({
  cursor: z.string().max(100).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});

export const sessionPageSchema = z.object({
  sessions: z.array(sessionSchema),
  nextCursor: z.string().nullable(),
});
export type SessionPage = z.infer<typeof sessionPageSchema>;

export const sessionDetailSchema = z.object({
  session: sessionSchema,
  lines: z.array(lineSchema),
  summaries: z.array(summarySchema),
});
export type SessionDetail = z.infer<typeof sessionDetailSchema>;

export const summarizeRequestSchema = z.object({ sessionId: z.uuid(), noTraining: z.literal(true) });
