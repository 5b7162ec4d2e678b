import { isDeepStrictEqual } from "node:util";
import { and, eq, ne } from "drizzle-orm";
import {
  languageSchema,
  SUMMARY_LIST_NAMES,
  type Language,
  type SaveSummaryRequest,
  type Summary,
  type SummaryContent,
} from "@/packages/contract";
import type { Database } from "../database/connection";
import { summaries } from "../database/schema";

function toSummary(row: typeof summaries.$inferSelect): Summary {
  return { ...row, editedAt: row.editedAt === null ? null : new Date(row.editedAt).toISOString() };
}

export function getSummaries(database: Database, sessionId: string): Summary[] {
  return database.select().from(summaries).where(eq(summaries.sessionId, sessionId)).all().map(toSummary);
}

export function isEdited(summary: Summary): boolean {
  return summary.editedAt !== null;
}

type SummaryEdit = SaveSummaryRequest & { sessionId: string; lang: Language; editedAt: number };

/** Stores an edit and marks the other language outdated. Unchanged content is not an edit. */
export function saveEditedSummary(database: Database, { isTranslation, ...edit }: SummaryEdit): Summary {
  const stored = getSummaries(database, edit.sessionId).find(({ lang }) => lang === edit.lang);
  const isUnchanged =
    stored && SUMMARY_LIST_NAMES.every((name) => isDeepStrictEqual(stored[name], edit[name]));
  if (isUnchanged && !(isTranslation && stored.isOutdated)) return stored;

  const row = { ...edit, isOutdated: false };
  database.transaction(() => {
    database
      .insert(summaries)
      .values(row)
      .onConflictDoUpdate({ target: [summaries.sessionId, summaries.lang], set: row })
      .run();
    database
      .update(summaries)
      .set({ isOutdated: !isTranslation })
      .where(and(eq(summaries.sessionId, edit.sessionId), ne(summaries.lang, edit.lang)))
      .run();
  });
  return toSummary(row);
}

/** Replaces both languages. Once either is edited, it only adds a missing one, as outdated. */
export function saveGeneratedSummaries(
  database: Database,
  sessionId: string,
  contents: Record<Language, SummaryContent>,
): void {
  const hasEdit = getSummaries(database, sessionId).some(isEdited);
  if (!hasEdit) database.delete(summaries).where(eq(summaries.sessionId, sessionId)).run();
  const rows = languageSchema.options.map((lang) => ({
    ...contents[lang],
    sessionId,
    lang,
    isOutdated: hasEdit,
  }));
  database.insert(summaries).values(rows).onConflictDoNothing().run();
}
