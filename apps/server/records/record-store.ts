import { and, desc, eq, sql } from "drizzle-orm";
import type { SessionPage } from "@/packages/contract";
import type { Database } from "../database/connection";
import { sessions } from "../database/schema";
import { ApiError } from "../http/api-error";
import { createSessionNotFoundError, toSession, type SessionRow } from "../sessions/session-row";

/** Throws the same `not_found` for an unknown, a deleted and another user's session. */
export function getOwnedSession(database: Database, userId: string, sessionId: string): SessionRow {
  const session = database
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.ownerId, userId)))
    .get();
  if (!session) throw createSessionNotFoundError();
  return session;
}

/** A cursor holds the sort key of a page's last row, so it stays valid when that row is deleted. */
function parseCursor(cursor: string): { startedAt: number; id: string } {
  const [, startedAt, id] = /^(\d{1,15})_([\w-]+)$/.exec(cursor) ?? [];
  if (!id) throw new ApiError("invalid_request", "cursor must be the nextCursor of a previous page");
  return { startedAt: Number(startedAt), id };
}

/** Lists the sessions that have lines, newest first. */
export function listRecords(
  database: Database,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): SessionPage {
  const key = cursor ? parseCursor(cursor) : undefined;
  const rows = database
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.ownerId, userId),
        eq(sessions.hasLines, true),
        key && sql`(${sessions.startedAt}, ${sessions.id}) < (${key.startedAt}, ${key.id})`,
      ),
    )
    .orderBy(desc(sessions.startedAt), desc(sessions.id))
    .limit(limit + 1)
    .all();
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    sessions: rows.slice(0, limit).map(toSession),
    nextCursor: lastRow ? `${lastRow.startedAt}_${lastRow.id}` : null,
  };
}
