import type { Session } from "@/packages/contract";
import type { sessions } from "../database/schema";
import { ApiError } from "../http/api-error";

export type SessionRow = typeof sessions.$inferSelect;

export function toSession(row: SessionRow): Session {
  return {
    id: row.id,
    userId: row.userId,
    startedAt: new Date(row.startedAt).toISOString(),
    endedAt: row.endedAt === null ? null : new Date(row.endedAt).toISOString(),
    durationSec: row.durationSec,
    title: row.title,
    status: row.status,
  };
}

/** An unknown, a deleted and another owner's session get the same response. */
export function createSessionNotFoundError(): ApiError {
  return new ApiError("not_found", "The caller has no session with this id");
}
