import type { BirpcReturn } from "birpc";
import { fork } from "node:child_process";
import type { Readable } from "node:stream";
import { ApiError } from "@/apps/server/http/api-error";
import { createUnavailableError } from "../errors";
import { connectRpc, type ParentFunctions, type WorkerFunctions } from "./protocol";

export interface WorkerOptions {
  entryUrl: URL;
  /** Defaults to this process's Node.js options, which include its TypeScript loader. */
  execArgv?: string[];
  /** Terminates the process. */
  signal: AbortSignal;
}

export interface WorkerProcess {
  /** Pending and later calls reject with an `ApiError` once the process has exited. */
  rpc: BirpcReturn<WorkerFunctions, Partial<ParentFunctions>>;
  /** Resolves to the error that pending calls received. */
  exited: Promise<ApiError>;
  /** Is discarded unless it is read. */
  stderr: Readable;
  terminate(reason?: ApiError): Promise<void>;
}

/**
 * Makes glibc keep freed buffers, so that the next inference does not fault them in again, and use huge pages.
 * A block above 32 MiB, such as the summarizer's weights, still returns to the system when it is freed.
 */
const DEFAULT_ENVIRONMENT = {
  MALLOC_MMAP_THRESHOLD_: String(32 * 2 ** 20),
  MALLOC_TRIM_THRESHOLD_: String(256 * 2 ** 20),
  MALLOC_ARENA_MAX: "1",
  GLIBC_TUNABLES: "glibc.malloc.hugetlb=1",
};

export function spawnWorker(
  { entryUrl, execArgv = process.execArgv, signal }: WorkerOptions,
  functions: Partial<ParentFunctions>,
): WorkerProcess {
  signal.throwIfAborted();
  const child = fork(entryUrl, {
    execArgv,
    env: { ...DEFAULT_ENVIRONMENT, ...process.env },
    serialization: "advanced",
    stdio: ["ignore", "ignore", "pipe", "ipc"],
    signal,
    killSignal: "SIGKILL",
  });
  const rpc = connectRpc<WorkerFunctions, Partial<ParentFunctions>>(child, functions);
  let terminationReason: ApiError | undefined;
  const exited = new Promise<ApiError>((resolve) => {
    child.on("error", (error) =>
      resolve(createUnavailableError(`The inference process stopped: ${error.message}`)),
    );
    child.once("exit", (exitCode, exitSignal) => {
      const message = `The inference process exited with ${exitSignal ?? `code ${exitCode}`}`;
      resolve(terminationReason ?? new ApiError("engine_failed", message));
    });
  });
  void exited.then((error) => rpc.$close(error));
  return {
    rpc,
    exited,
    stderr: child.stderr!.setEncoding("utf8").resume(),
    async terminate(reason) {
      terminationReason = reason;
      child.kill("SIGKILL");
      await exited;
    },
  };
}
