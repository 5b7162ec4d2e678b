import type { BirpcReturn } from "birpc";
import { fork } from "node:child_process";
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
  terminate(reason?: ApiError): Promise<void>;
}

const DEFAULT_ENVIRONMENT = {};

export function spawnWorker(
  { entryUrl, execArgv = process.execArgv, signal }: WorkerOptions,
  functions: Partial<ParentFunctions>,
): WorkerProcess {
  signal.throwIfAborted();
  const child = fork(entryUrl, {
    execArgv,
    env: { ...DEFAULT_ENVIRONMENT, ...process.env },
    serialization: "advanced",
    // Libraries write terminal escape codes to stdout, which holds the JSON log.
    stdio: ["ignore", "ignore", "inherit", "ipc"],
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
    async terminate(reason) {
      terminationReason = reason;
      child.kill("SIGKILL");
      await exited;
    },
  };
}
