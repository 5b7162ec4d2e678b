import { stripVTControlCharacters } from "node:util";
import pLimit from "p-limit";
import pRetry from "p-retry";
import { ApiError } from "@/apps/server/http/api-error";
import type { Logger } from "@/apps/server/logger";
import { raceWithSignal } from "../abort";
import type { JobOptions } from "../engines";
import type { EngineRequest, EngineResult, JobMessage, LoadOptions, WorkerEngineKind } from "./protocol";
import { spawnWorker, type WorkerOptions, type WorkerProcess } from "./spawn-worker";

const LOAD_TIMEOUT_MS = 600_000;
/** A model that crashes the process on each of its loads stays failed, and the others go on working. */
const LOAD_RETRIES = 1;

export interface SupervisorOptions extends WorkerOptions {
  /** The process is restarted when it has jobs and starts no step for this long. */
  stallTimeoutMs: number;
  logger: Logger;
}

export type JobRunner<Kind extends WorkerEngineKind> = (
  request: EngineRequest<Kind>,
  job: JobOptions,
) => Promise<EngineResult<Kind>>;

/** One run of the inference process, with its watchdog. */
class MonitoredWorker {
  readonly process: WorkerProcess;
  private watchdogTimer?: ReturnType<typeof setTimeout>;
  private pendingJobCount = 0;
  private nextJobId = 0;
  private isLoading = false;

  constructor(private readonly options: SupervisorOptions) {
    this.process = spawnWorker(options, { reportHeartbeat: () => this.resetWatchdog() });
    this.process.stderr.on("data", (text: string) => {
      // From the first job on, a library's error output can quote user text.
      const message = this.nextJobId === 0 && stripVTControlCharacters(text).trim();
      if (message) options.logger.warn(message);
    });
  }

  async loadEngine(kind: WorkerEngineKind, options: LoadOptions): Promise<void> {
    this.isLoading = true;
    this.resetWatchdog();
    try {
      await this.process.rpc.loadEngine(kind, options);
    } finally {
      this.isLoading = false;
      this.resetWatchdog();
    }
  }

  async runJob(message: Omit<JobMessage, "id">, signal?: AbortSignal): Promise<unknown> {
    const { rpc, exited } = this.process;
    signal?.throwIfAborted();
    if (rpc.$closed) throw await exited;
    const id = this.nextJobId++;
    const handleAbort = (): void => void (rpc.$closed || rpc.abortJob.asEvent(id));
    signal?.addEventListener("abort", handleAbort);
    if (++this.pendingJobCount === 1) this.resetWatchdog();
    try {
      return await rpc.runJob({ ...message, id });
    } finally {
      signal?.removeEventListener("abort", handleAbort);
      if (--this.pendingJobCount === 0) this.resetWatchdog();
    }
  }

  private resetWatchdog(): void {
    clearTimeout(this.watchdogTimer);
    if (!this.isLoading && this.pendingJobCount === 0) return;
    const timeoutMs = this.isLoading ? LOAD_TIMEOUT_MS : this.options.stallTimeoutMs;
    const message = `The inference process made no progress for ${timeoutMs} ms`;
    this.watchdogTimer = setTimeout(
      () => this.process.terminate(new ApiError("engine_timeout", message)),
      timeoutMs,
    );
  }
}

/** Starts the inference process on demand, and again after it has exited. */
export class WorkerSupervisor {
  /** Engines load one at a time, so that a crash is attributed to the right one. */
  private readonly loadExclusively = pLimit(1);
  private worker?: MonitoredWorker;

  constructor(private readonly options: SupervisorOptions) {}

  /** Loads an engine. `onExit` is called when its process has gone; the engine must then be loaded again. */
  async loadEngine<Kind extends WorkerEngineKind>(
    kind: Kind,
    loadOptions: LoadOptions,
    onExit: () => void,
  ): Promise<JobRunner<Kind>> {
    const worker = await this.loadExclusively(() =>
      pRetry(
        async () => {
          const worker = this.getWorker();
          await worker.loadEngine(kind, loadOptions);
          return worker;
        },
        {
          retries: LOAD_RETRIES,
          minTimeout: 100,
          shouldRetry: () => !this.worker,
          signal: this.options.signal,
        },
      ),
    );
    void worker.process.exited.then(onExit);
    return (request, { priority, ownerId, signal }) =>
      raceWithSignal(
        worker.runJob({ kind, request, priority, ownerId }, signal) as Promise<EngineResult<Kind>>,
        signal,
      );
  }

  private getWorker(): MonitoredWorker {
    if (this.worker) return this.worker;
    this.worker = new MonitoredWorker(this.options);
    void this.worker.process.exited.then(({ message }) => {
      this.worker = undefined;
      if (!this.options.signal.aborted) this.options.logger.error(message);
    });
    return this.worker;
  }
}
