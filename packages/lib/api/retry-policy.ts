import { ERROR_STATUS } from "@/packages/contract";
import { getErrorCode } from "./request-error";

const MAX_RETRY_COUNT = 3;
const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === "network_error" || ERROR_STATUS[code] === 429 || ERROR_STATUS[code] >= 500;
}

export function shouldRetryRequest(retryCount: number, error: unknown): boolean {
  return retryCount < MAX_RETRY_COUNT && isTransientError(error);
}

export function getRetryDelayMs(retryCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
}
