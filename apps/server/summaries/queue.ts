import { setImmediate, setTimeout } from "node:timers/promises";
import type { Database } from "../database/connection";
import { ApiError } from "../http/api-error";
import type { Engines } from "../inference/engines";
import type { Logger } from "../logger";
import { getLines } from "../records/line-store";
import type { TranslationService } from "../translation/types";
import {
  getProgress,
  listPendingJobs,
  replaceJob,
  resumeFailedJob,
  saveStepFailure,
  saveStepResult,
  type SummaryJob,
} from "./job-store";
import { runSummaryStep } from "./summary-step";

const RETRY_DELAY_MS = 250;

export interface SummaryQueue {
  /**
   * Sets the status and the provisional title of an ended session, and restarts its summary.
   * It is synchronous, so it joins the caller's transaction.
   */
  enqueueSummary(sessionId: string): void;
  /** Resumes a failed summary at the step that failed; does nothing in any other status. */
  retrySummary(sessionId: string): void;
  /** Stops inference for a session whose job no longer exists. */
  abortStep(sessionId: string): void;
  /** Aborts the running step, which the next start repeats. Await it before closing the database. */
  close(): Promise<void>;
}

interface QueueDependencies {
  database: Database;
  engines: Pick<Engines, "summarizer" | "getStates">;
  translationService: TranslationService;
  logger: Logger;
}

/** Runs the stored jobs one step at a time, round-robin between owners and then between an owner's jobs. */
export function createSummaryQueue({
  database,
  engines,
  translationService,
  logger,
}: QueueDependencies): SummaryQueue {
  /** Index of the most recent step of each owner id and session id. */
  const lastStepIndexes = new Map<string, number>();
  let stepCount = 0;
  let runningStep: { sessionId: string; controller: AbortController } | undefined;
  let worker: Promise<void> | undefined;
  let isClosed = false;

  function selectJob(): SummaryJob | undefined {
    const compareKeys = (left: string, right: string): number =>
      (lastStepIndexes.get(left) ?? 0) - (lastStepIndexes.get(right) ?? 0);
    return listPendingJobs(database).sort(
      (left, right) =>
        compareKeys(left.ownerId, right.ownerId) || compareKeys(left.sessionId, right.sessionId),
    )[0];
  }

  function isEngineStarting(): boolean {
    const { summarizer, translator } = engines.getStates();
    return [summarizer, translator].some(({ status }) => status === "downloading" || status === "loading");
  }

  async function runStep(job: SummaryJob): Promise<void> {
    const { sessionId, ownerId } = job;
    const controller = new AbortController();
    runningStep = { sessionId, controller };
    lastStepIndexes.set(ownerId, ++stepCount).set(sessionId, stepCount);
    try {
      const result = await runSummaryStep(getLines(database, sessionId), getProgress(database, job), {
        summarizer: engines.summarizer,
        translationService,
        jobOptions: { priority: "summary", ownerId, signal: controller.signal },
      });
      saveStepResult(database, job, result);
    } catch (error) {
      if (controller.signal.aborted) return;
      if (!(error instanceof ApiError && error.code === "server_busy")) {
        logger.warn({ err: error, jobId: job.id }, "Summary step failed");
        saveStepFailure(database, job);
      }
      await setTimeout(RETRY_DELAY_MS);
    } finally {
      runningStep = undefined;
    }
  }

  async function runWorker(): Promise<void> {
    while (true) {
      // Lets the enqueuing transaction commit, and requests run between steps.
      await setImmediate();
      try {
        const job = isClosed ? undefined : selectJob();
        if (!job) break;
        await (isEngineStarting() ? setTimeout(RETRY_DELAY_MS) : runStep(job));
      } catch (error) {
        logger.error({ err: error }, "Summary queue could not access the database");
        await setTimeout(RETRY_DELAY_MS);
      }
    }
    lastStepIndexes.clear();
    worker = undefined;
  }

  function startWorker(): void {
    worker ??= runWorker();
  }

  function abortStep(sessionId: string): void {
    if (runningStep?.sessionId === sessionId) runningStep.controller.abort();
  }

  startWorker();
  return {
    enqueueSummary(sessionId) {
      replaceJob(database, sessionId);
      abortStep(sessionId);
      startWorker();
    },
    retrySummary(sessionId) {
      resumeFailedJob(database, sessionId);
      startWorker();
    },
    abortStep,
    async close() {
      isClosed = true;
      runningStep?.controller.abort();
      await worker;
    },
  };
}
