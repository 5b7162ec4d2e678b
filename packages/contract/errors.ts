import { z } from "zod";

/** HTTP status of each error code. The app localises an error by its code. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_audio: 400,
  invalid_invite_code: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  invalid_provider_token: 401,
  quota_exhausted: 402,
  account_required: 403,
  not_found: 404,
  session_ended: 409,
  session_limit_reached: 409,
  draft_superseded: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  backlog_full: 429,
  internal_error: 500,
  engine_failed: 502,
  engine_unavailable: 503,
  provider_unavailable: 503,
  billing_unavailable: 503,
  server_busy: 503,
  engine_timeout: 504,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorResponseSchema = z.object({
  error: z.object({ code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
