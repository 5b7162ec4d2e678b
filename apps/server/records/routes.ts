import { Router } from "express";
import {
  languageSchema,
  saveLinesRequestSchema,
  saveSummaryRequestSchema,
  sessionPageQuerySchema,
  summarizeRequestSchema,
  type SessionDetail,
} from "@/packages/contract";
import { getPrincipal, requireUserId, type Principal } from "../auth/principal";
import type { Clock } from "../clock";
import type { Database } from "../database/connection";
import { ApiError } from "../http/api-error";
import { createSessionNotFoundError, toSession, type SessionRow } from "../sessions/session-row";
import type { SummaryQueue } from "../summaries/queue";
import { getSummaries, saveEditedSummary } from "../summaries/summary-store";
import { getLines, upsertLines } from "./line-store";
import { getOwnedSession, listRecords } from "./record-store";

interface RecordsDependencies {
  database: Database;
  summaryQueue: SummaryQueue;
  clock: Clock;
  /** Ends the session, erases its content and leaves a tombstone. Throws `not_found`. */
  deleteSession(principal: Principal, sessionId: string): void;
}

function assertEnded(session: SessionRow): void {
  if (session.endedAt === null) {
    throw new ApiError("invalid_request", "A live session has no summary; call POST /sessions/:id/end first");
  }
}

/** Every route refuses a guest before it reads the request, so no guest text is stored. */
export function createRecordsRouter({
  database,
  summaryQueue,
  clock,
  deleteSession,
}: RecordsDependencies): Router {
  const router = Router();

  router.get("/sessions", (request, response) => {
    const userId = requireUserId(response);
    response.json(listRecords(database, userId, sessionPageQuerySchema.parse(request.query)));
  });

  router.get("/sessions/:id", (request, response) => {
    const session = getOwnedSession(database, requireUserId(response), request.params.id);
    response.json({
      session: toSession(session),
      lines: getLines(database, session.id),
      summaries: getSummaries(database, session.id),
    } satisfies SessionDetail);
  });

  router.delete("/sessions/:id", (request, response) => {
    requireUserId(response);
    deleteSession(getPrincipal(response), request.params.id);
    summaryQueue.abortStep(request.params.id);
    response.status(204).end();
  });

  router.post("/sessions/:id/lines", (request, response) => {
    const session = getOwnedSession(database, requireUserId(response), request.params.id);
    const { lines } = saveLinesRequestSchema.parse(request.body);
    if (lines.some(({ sessionId = session.id }) => sessionId !== session.id))
      throw createSessionNotFoundError();
    database.transaction(() => {
      const hasChanged = upsertLines(database, session.id, lines);
      if (hasChanged && session.endedAt !== null) summaryQueue.enqueueSummary(session.id);
    });
    response.status(204).end();
  });

  router.put("/sessions/:id/summary/:lang", (request, response) => {
    const session = getOwnedSession(database, requireUserId(response), request.params.id);
    const lang = languageSchema.parse(request.params.lang);
    const content = saveSummaryRequestSchema.parse(request.body);
    assertEnded(session);
    response.json(
      saveEditedSummary(database, { ...content, sessionId: session.id, lang, editedAt: clock.now() }),
    );
  });

  router.post("/summarize", (request, response) => {
    const userId = requireUserId(response);
    const { sessionId } = summarizeRequestSchema.parse(request.body);
    assertEnded(getOwnedSession(database, userId, sessionId));
    summaryQueue.retrySummary(sessionId);
    response.json(toSession(getOwnedSession(database, userId, sessionId)));
  });

  return router;
}
