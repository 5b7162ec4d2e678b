import type { ErrorCode } from "@/packages/contract";

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** A failure with a typed response. `message` is logged and sent, so it never contains user text. */
export class ApiError extends Error {
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, options);
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
