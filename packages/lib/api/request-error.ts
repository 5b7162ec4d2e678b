import type { ErrorCode } from "@/packages/contract";

/** `network_error` means that no response came from the API: no connection, a timeout or a proxy's error page. */
export type RequestErrorCode = ErrorCode | "network_error";

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): RequestErrorCode {
  return error instanceof RequestError ? error.code : "internal_error";
}
