import type { JobContext } from "../engines";
import { toJobError } from "../errors";
import { JobQueue } from "./job-queue";
import {
  connectRpc,
  type EngineRequest,
  type EngineResult,
  type LoadOptions,
  type ParentFunctions,
  type WorkerEngineKind,
  type WorkerFunctions,
} from "./protocol";

export interface WorkerEngine<Kind extends WorkerEngineKind = WorkerEngineKind> {
  /** Runs before each job enters the queue, for slow work that must not hold up other jobs. */
  prepareJob?(onProgress: () => void): Promise<{ release(): void }>;
  runJob(request: EngineRequest<Kind>, job: JobContext): Promise<EngineResult<Kind>>;
}

export type WorkerEngineLoaders = {
  [Kind in WorkerEngineKind]: (options: LoadOptions, queue: JobQueue) => Promise<WorkerEngine<Kind>>;
};

const HEARTBEAT_INTERVAL_MS = 250;

/** Answers the parent process until it disconnects. */
export function serveEngines(loaders: WorkerEngineLoaders): void {
  const engines = new Map<WorkerEngineKind, WorkerEngine>();
  const abortControllers = new Map<number, AbortController>();
  const queue = new JobQueue(sendHeartbeat);
  let lastHeartbeatMs = 0;

  function sendHeartbeat(): void {
    if (performance.now() - lastHeartbeatMs < HEARTBEAT_INTERVAL_MS) return;
    lastHeartbeatMs = performance.now();
    void parent.reportHeartbeat.asEvent();
  }

  const parent = connectRpc<ParentFunctions, WorkerFunctions>(process, {
    async downloadFile(download) {
      const { downloadVerifiedFile, toDownloadError } = await import("../models/download-file");
      let lastPercentage = -1;
      await new Promise<void>((resolve, reject) => {
        process.on("unhandledRejection", (error) => reject(toDownloadError(error)));
        downloadVerifiedFile(download, (fraction) => {
          const percentage = Math.floor(fraction * 100);
          if (percentage !== lastPercentage) void parent.reportDownloadProgress.asEvent(percentage / 100);
          lastPercentage = percentage;
        }).then(resolve, reject);
      });
    },

    async loadEngine(kind, options) {
      engines.set(kind, await loaders[kind](options, queue));
    },

    async runJob({ id, kind, request, ...options }) {
      const engine = engines.get(kind)!;
      const controller = new AbortController();
      abortControllers.set(id, controller);
      try {
        const preparation = await engine.prepareJob?.(sendHeartbeat);
        return await queue
          .runJob({ ...options, signal: controller.signal }, (job) => engine.runJob(request as never, job))
          .catch((error: unknown) => Promise.reject(toJobError(error)))
          .finally(() => preparation?.release());
      } finally {
        abortControllers.delete(id);
      }
    },

    abortJob: (id) => abortControllers.get(id)?.abort(),
  });

  // Ctrl+C reaches the whole process group, and the parent still needs this process to finish its requests.
  process.on("SIGINT", () => {});
  // `process.exit` would wait for a running native step.
  process.on("disconnect", () => process.kill(process.pid, "SIGKILL"));
}
