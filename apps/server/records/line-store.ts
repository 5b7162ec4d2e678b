import { and, count, eq, inArray } from "drizzle-orm";
import { MAX_LINES_PER_SESSION, type Line } from "@/packages/contract";
import type { Database } from "../database/connection";
import { lines, sessions } from "../database/schema";
import { ApiError } from "../http/api-error";

export function getLines(database: Database, sessionId: string): Line[] {
  return database
    .select()
    .from(lines)
    .where(eq(lines.sessionId, sessionId))
    .orderBy(lines.seq, lines.id)
    .all()
    .map((row) => ({ ...row, needsReview: row.needsReview ?? undefined }));
}

function assertLineLimit(database: Database, sessionId: string): void {
  const row = database.select({ lineCount: count() }).from(lines).where(eq(lines.sessionId, sessionId)).get();
  if (row && row.lineCount > MAX_LINES_PER_SESSION) {
    throw new ApiError("payload_too_large", `A session holds at most ${MAX_LINES_PER_SESSION} lines`);
  }
}

/**
 * Inserts new lines, and updates `dstText`, `spoken` and `needsReview` of stored ones. Line ids are
 * scoped to their session. Call it inside a transaction. Returns true when a summary's input changed.
 */
export function upsertLines(
  database: Database,
  sessionId: string,
  incomingLines: Omit<Line, "sessionId">[],
): boolean {
  if (incomingLines.length === 0) return false;
  const isInSession = eq(lines.sessionId, sessionId);
  const linesById = new Map(incomingLines.map((line) => [line.id, { ...line, sessionId }]));
  const storedRows = database
    .select()
    .from(lines)
    .where(and(isInSession, inArray(lines.id, [...linesById.keys()])))
    .all();

  let hasChanged = false;
  for (const storedRow of storedRows) {
    const line = linesById.get(storedRow.id)!;
    linesById.delete(line.id);
    // A replayed write from before the translation succeeded must not erase the translation.
    const { dstText, needsReview = null } =
      line.dstText === "" && storedRow.dstText !== "" ? storedRow : line;
    hasChanged ||= dstText !== storedRow.dstText || Boolean(needsReview) !== Boolean(storedRow.needsReview);
    database
      .update(lines)
      .set({ dstText, needsReview, spoken: line.spoken })
      .where(and(isInSession, eq(lines.id, line.id)))
      .run();
  }
  if (linesById.size === 0) return hasChanged;

  database
    .insert(lines)
    .values([...linesById.values()])
    .run();
  assertLineLimit(database, sessionId);
  database.update(sessions).set({ hasLines: true }).where(eq(sessions.id, sessionId)).run();
  return true;
}
