import { and, eq, sql } from "drizzle-orm";
import { languageSchema, MIN_SUMMARY_LINES } from "@/packages/contract";
import type { Database } from "../database/connection";
import { sessions, summaryJobs } from "../database/schema";
import { getLines } from "../records/line-store";
import type { SessionRow } from "../sessions/session-row";
import type { StepResult, SummaryProgress } from "./summary-step";
import { getSummaries, isEdited, saveGeneratedSummaries } from "./summary-store";
import { getTranscriptTitle } from "./title";

// A job is pending while its session is `summarising`. A failed job keeps its row, so Retry resumes it.

const MAX_STEP_ATTEMPTS = 3;

export interface SummaryJob {
  id: number;
  sessionId: string;
  ownerId: string;
}

function updateSession(database: Database, sessionId: string, values: Partial<SessionRow>): void {
  database.update(sessions).set(values).where(eq(sessions.id, sessionId)).run();
}

/** Discards the session's job, and creates a new one unless it could not change anything. */
export function replaceJob(database: Database, sessionId: string): void {
  const lines = getLines(database, sessionId);
  const summaries = getSummaries(database, sessionId);
  const isFinal = summaries.length === languageSchema.options.length && summaries.some(isEdited);
  const needsJob = lines.length >= MIN_SUMMARY_LINES && !isFinal;
  database.transaction(() => {
    database.delete(summaryJobs).where(eq(summaryJobs.sessionId, sessionId)).run();
    if (needsJob) database.insert(summaryJobs).values({ sessionId }).run();
    updateSession(database, sessionId, {
      status: needsJob ? "summarising" : "ready",
      title: summaries.length === 0 ? getTranscriptTitle(lines) : undefined,
    });
  });
}

export function resumeFailedJob(database: Database, sessionId: string): void {
  database
    .update(sessions)
    .set({ status: "summarising" })
    .where(and(eq(sessions.id, sessionId), eq(sessions.status, "summary_failed")))
    .run();
}

/** Oldest first. */
export function listPendingJobs(database: Database): SummaryJob[] {
  return (
    database
      .select({ id: summaryJobs.id, sessionId: summaryJobs.sessionId, ownerId: sessions.ownerId })
      .from(summaryJobs)
      // SQLite keeps the table order of a cross join, so this never scans `sessions`.
      .crossJoin(sessions)
      .where(and(eq(sessions.id, summaryJobs.sessionId), eq(sessions.status, "summarising")))
      .orderBy(summaryJobs.id)
      .all()
  );
}

export function getProgress(database: Database, job: SummaryJob): SummaryProgress | undefined {
  const row = database.select().from(summaryJobs).where(eq(summaryJobs.id, job.id)).get();
  return (row?.progress ?? undefined) as SummaryProgress | undefined;
}

/** Writes nothing when the job was replaced or deleted during the step. */
export function saveStepResult(database: Database, job: SummaryJob, result: StepResult): void {
  const isJob = eq(summaryJobs.id, job.id);
  if ("progress" in result) {
    database.update(summaryJobs).set({ progress: result.progress, attemptCount: 0 }).where(isJob).run();
    return;
  }
  database.transaction(() => {
    if (database.delete(summaryJobs).where(isJob).run().changes === 0) return;
    saveGeneratedSummaries(database, job.sessionId, result.contents);
    updateSession(database, job.sessionId, { status: "ready", title: result.title });
  });
}

export function saveStepFailure(database: Database, job: SummaryJob): void {
  database.transaction(() => {
    const [row] = database
      .update(summaryJobs)
      .set({ attemptCount: sql`(${summaryJobs.attemptCount} + 1) % ${MAX_STEP_ATTEMPTS}` })
      .where(eq(summaryJobs.id, job.id))
      .returning({ attemptCount: summaryJobs.attemptCount })
      .all();
    if (row?.attemptCount === 0) updateSession(database, job.sessionId, { status: "summary_failed" });
  });
}
