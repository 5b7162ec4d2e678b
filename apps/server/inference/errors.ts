import { ApiError } from "../http/api-error";

export function createUnavailableError(message: string): ApiError {
  return new ApiError("engine_unavailable", message, { retryAfterSeconds: 5 });
}

export function createBusyError(message: string): ApiError {
  return new ApiError("server_busy", message, { retryAfterSeconds: 2 });
}

/** Joins the messages of an error and its causes. Not for errors of a job, which can quote user text. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

/** Types the error of a job. It keeps only the name of an unexpected error, whose message can quote user text. */
export function toJobError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return new ApiError(
    "engine_failed",
    `The engine threw ${error instanceof Error ? error.name : typeof error}`,
  );
}
