import { createBirpc, type BirpcReturn } from "birpc";
import { ApiError } from "@/apps/server/http/api-error";
import type { Engines, JobOptions } from "../engines";
import { describeError } from "../errors";
import type { FileDownload } from "../models/download-file";

/** The one method of each engine that runs in the inference process. */
interface EngineMethods {
  recognizer: Engines["recognizer"]["recognize"];
  translator: Engines["translator"]["translate"];
  synthesizer: Engines["synthesizer"]["synthesize"];
  summarizer: Engines["summarizer"]["summarize"];
}
export type WorkerEngineKind = keyof EngineMethods;
export type EngineRequest<Kind extends WorkerEngineKind> = Parameters<EngineMethods[Kind]>[0];
export type EngineResult<Kind extends WorkerEngineKind> = Awaited<ReturnType<EngineMethods[Kind]>>;

export interface LoadOptions {
  /** In the order of the engine's catalogue entries. */
  modelPaths: string[];
  threadCount: number;
}

export interface JobMessage extends Omit<JobOptions, "signal"> {
  id: number;
  kind: WorkerEngineKind;
  request: unknown;
}

export interface WorkerFunctions {
  downloadFile(download: FileDownload): Promise<void>;
  loadEngine(kind: WorkerEngineKind, options: LoadOptions): Promise<void>;
  runJob(job: JobMessage): Promise<unknown>;
  abortJob(id: number): void;
}

export interface ParentFunctions {
  reportDownloadProgress(fraction: number): void;
  /** Shows that jobs are advancing. */
  reportHeartbeat(): void;
}

interface Channel {
  send?(message: object, callback: () => void): boolean;
  on(event: "message", listener: (message: unknown) => void): unknown;
}

/** A birpc message, whose `e` holds a thrown value. */
interface RpcMessage<Failure> {
  e?: Failure;
}
type SerializedError = Pick<ApiError, "code" | "message" | "retryAfterSeconds">;

/** Structured cloning would drop the code of an `ApiError`. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof ApiError)) return { code: "engine_failed", message: describeError(error) };
  return { code: error.code, message: error.message, retryAfterSeconds: error.retryAfterSeconds };
}

/** Connects one end of the IPC channel. A failed call rejects with an `ApiError`. */
export function connectRpc<Remote extends object, Local extends object>(
  channel: Channel,
  functions: Local,
): BirpcReturn<Remote, Local> {
  return createBirpc<Remote, Local>(functions, {
    // Sending fails only when the other process has exited, which both ends handle as an event.
    post: (message) => channel.send?.(message, () => {}),
    on: (listener) => channel.on("message", listener),
    serialize: (message: RpcMessage<unknown>) =>
      message.e ? { ...message, e: serializeError(message.e) } : message,
    deserialize: ({ e, ...message }: RpcMessage<SerializedError>) => ({
      ...message,
      e: e && new ApiError(e.code, e.message, e),
    }),
    timeout: -1,
  });
}
