import type { ErrorRequestHandler } from "express";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import { ERROR_STATUS, type ErrorResponse } from "@/packages/contract";
import type { Logger } from "../logger";
import { ApiError } from "./api-error";
import { getRouteName } from "./request-log";

const MAX_REPORTED_ISSUES = 3;
/** Clients repeat a failing request many times a second; each route and code is logged once in this time. */
const LOG_INTERVAL_MS = 5_000;

function describeIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => `${path.join(".") || "body"}: ${message}`)
    .join("; ");
}

function isStorageFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (error as NodeJS.ErrnoException).code === "SQLITE_FULL" || isStorageFull(error.cause);
}

/** Never reuses the message of a library's error, which can quote the request. */
function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError) return new ApiError("invalid_request", describeIssues(error));
  if (error instanceof URIError)
    return new ApiError("invalid_request", "The path has invalid percent-encoding");
  if (isStorageFull(error)) return new ApiError("storage_full", "The database is full", { cause: error });
  // body-parser marks the errors that a request caused with `expose`.
  const { expose, status, limit } = Object(error) as { expose?: boolean; status?: number; limit?: number };
  if (!expose) return new ApiError("internal_error", "Unexpected server error", { cause: error });
  if (status === 413)
    return new ApiError("payload_too_large", `The body exceeds the limit of ${limit} bytes`);
  if (status === 415)
    return new ApiError("unsupported_media_type", "Unsupported charset or Content-Encoding");
  return new ApiError("invalid_request", "The body is incomplete or is malformed JSON");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  const recentFailures = new LRUCache<string, true>({ max: 1_000, ttl: LOG_INTERVAL_MS });

  return (error: unknown, request, response, _next) => {
    // The client disconnected, and its work was aborted.
    if (response.destroyed && error instanceof Error && error.name === "AbortError") return;
    const apiError = toApiError(error);
    const { code, message, retryAfterSeconds } = apiError;
    const status = ERROR_STATUS[code];
    const route = getRouteName(request);
    if (status >= 500 && !recentFailures.has(route + code)) {
      recentFailures.set(route + code, true);
      logger[status === 503 ? "warn" : "error"]({ route, err: apiError }, "Request failed");
    }
    if (response.headersSent) return void response.destroy();
    if (retryAfterSeconds !== undefined) response.set("Retry-After", String(retryAfterSeconds));
    if (status === 401) response.set("WWW-Authenticate", "Bearer");
    response
      .status(status)
      .type("json")
      .json({ error: { code, message } } satisfies ErrorResponse);
  };
}
