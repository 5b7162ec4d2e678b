import { setImmediate } from "node:timers/promises";
import { ApiError } from "@/apps/server/http/api-error";
import { JOB_PRIORITIES, type JobContext, type JobOptions, type JobPriority } from "../engines";
import { createBusyError } from "../errors";
import { DRAFT_PRIORITIES, getRank, selectNextJob, selectRefusedJob, type QueueEntry } from "./job-order";

export const MAX_QUEUED_JOBS = 32;
/** Limits on running time, which excludes the time spent queued or suspended. */
export const JOB_TIMEOUT_MS = 120_000;
const SUMMARY_TIMEOUT_MS = 600_000;

/**
 * A job's successor, such as the translation of a final text, arrives a moment after it ends, and a native
 * step cannot be interrupted. Less urgent jobs therefore leave the cores idle for this long.
 */
const RESUME_DELAY_MS = 10;
export const SUMMARY_RESUME_DELAY_MS = 750;
/** A conversation is presumed to go on for this long after its last job. */
const CONVERSATION_PAUSE_MS = 30_000;
const SUMMARY_RANK = JOB_PRIORITIES.indexOf("summary");

interface Job extends QueueEntry {
  runningMs: number;
  /** Settles the wait for the job's next step. */
  pendingStep?: { resolve(): void; reject(reason: unknown): void };
}

/** Runs one step of one job at a time, so that engines never compete for cores. Steps end at checkpoints. */
export class JobQueue {
  /** Every unfinished job, in arrival order. */
  private readonly jobs = new Set<Job>();
  private readonly currentRounds = new Map<JobPriority, number>();
  private readonly lastEndTimesMs = new Map<JobPriority, number>();
  private runningJob?: Job;
  private stepStartMs = 0;
  private resumeTimer?: ReturnType<typeof setTimeout>;

  /** `onStep` is called at the start of every step. */
  constructor(private readonly onStep: () => void) {}

  async runJob<Result>(
    options: JobOptions,
    execute: (context: JobContext) => Promise<Result>,
  ): Promise<Result> {
    const { signal } = options;
    signal?.throwIfAborted();
    const job = this.createJob(options);
    const handleAbort = (): void => this.rejectWaitingJob(job, signal?.reason);
    signal?.addEventListener("abort", handleAbort);
    try {
      this.jobs.add(job);
      const firstStep = this.waitForStep(job);
      this.enforceCapacity();
      await firstStep;
      return await execute({
        checkpoint: () => this.passCheckpoint(job, signal),
        expectsPreemption: () => this.expectsPreemption(job),
      });
    } finally {
      signal?.removeEventListener("abort", handleAbort);
      this.jobs.delete(job);
      if (this.runningJob === job) {
        this.runningJob = undefined;
        this.lastEndTimesMs.set(job.priority, performance.now());
      }
      this.startNextStep();
    }
  }

  private createJob({ priority, ownerId }: JobOptions): Job {
    const ownerRounds = [...this.jobs]
      .filter((job) => job.priority === priority && job.ownerId === ownerId)
      .map((job) => job.round);
    const round = Math.max(this.currentRounds.get(priority) ?? 0, ...ownerRounds) + 1;
    return { priority, ownerId, round, hasStarted: false, waitingSinceMs: 0, runningMs: 0 };
  }

  private enforceCapacity(): void {
    const queuedJobs = [...this.jobs].filter((job) => !job.hasStarted);
    if (queuedJobs.length <= MAX_QUEUED_JOBS) return;
    const error = createBusyError(`The inference queue is full (${MAX_QUEUED_JOBS} jobs)`);
    this.rejectWaitingJob(selectRefusedJob(queuedJobs), error);
  }

  private rejectWaitingJob(job: Job, reason: unknown): void {
    if (job === this.runningJob) return;
    this.jobs.delete(job);
    job.pendingStep?.reject(reason);
  }

  private async passCheckpoint(job: Job, signal?: AbortSignal): Promise<void> {
    // A native step can block the event loop, so new jobs and aborts are still unread.
    await setImmediate();
    signal?.throwIfAborted();
    job.runningMs += performance.now() - this.stepStartMs;
    const timeoutMs = job.priority === "summary" ? SUMMARY_TIMEOUT_MS : JOB_TIMEOUT_MS;
    if (job.runningMs > timeoutMs) {
      throw new ApiError("engine_timeout", `A ${job.priority} job ran for more than ${timeoutMs} ms`);
    }
    this.runningJob = undefined;
    await this.waitForStep(job);
  }

  private waitForStep(job: Job): Promise<void> {
    return new Promise((resolve, reject) => {
      job.pendingStep = { resolve, reject };
      job.waitingSinceMs = performance.now();
      this.startNextStep();
    });
  }

  /** Returns when a job more urgent than `rank` last ended. */
  private getLastEndMs(rank: number): number {
    const urgentPriorities = JOB_PRIORITIES.filter((_, index) => index < rank);
    return Math.max(...urgentPriorities.map((priority) => this.lastEndTimesMs.get(priority) ?? -Infinity));
  }

  private expectsPreemption({ priority }: Job): boolean {
    if (priority !== "summary") return DRAFT_PRIORITIES.includes(priority);
    return performance.now() - this.getLastEndMs(SUMMARY_RANK) < CONVERSATION_PAUSE_MS;
  }

  private getResumeTimeMs(job: Job, nowMs: number): number {
    const rank = getRank(job, nowMs);
    return this.getLastEndMs(rank) + (rank === SUMMARY_RANK ? SUMMARY_RESUME_DELAY_MS : RESUME_DELAY_MS);
  }

  private startNextStep(): void {
    clearTimeout(this.resumeTimer);
    const nowMs = performance.now();
    const job = this.runningJob ? undefined : selectNextJob([...this.jobs], nowMs);
    if (!job) return;
    const delayMs = this.getResumeTimeMs(job, nowMs) - nowMs;
    if (delayMs > 0) {
      this.resumeTimer = setTimeout(() => this.startNextStep(), delayMs);
      return;
    }
    this.runningJob = job;
    this.stepStartMs = nowMs;
    this.currentRounds.set(job.priority, job.round);
    job.hasStarted = true;
    job.pendingStep?.resolve();
    this.onStep();
  }
}
