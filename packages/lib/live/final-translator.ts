import type { TranslateResponse } from "@/packages/contract";
import { getErrorCode, type RequestErrorCode } from "../api/request-error";
import type { CaptionList } from "./caption-list";
import { type RateLimiter, waitForDelay } from "./timing";
import type { Caption, LiveApi } from "./types";

/** More than one, so that a lost response delays no other line; few, so that none times out in the server's queue. */
const MAX_CONCURRENT_REQUESTS = 3;
const RETRY_DELAYS_MS = [200, 1_000];
/** An engine that failed or timed out on a text would do so again at once, so those errors wait for Retry. */
const RETRIED_CODES: RequestErrorCode[] = [
  "network_error",
  "rate_limited",
  "server_busy",
  "engine_unavailable",
];

export interface FinalTranslator {
  /** Takes a caption from `translating` to `final` or `failed`, and saves it after all earlier ones. */
  translateCaption(id: string, signal?: AbortSignal): void;
  /** Has no effect unless the caption has failed. */
  retryCaption(id: string, signal?: AbortSignal): void;
  /** Resolves once every caption submitted so far is saved. */
  waitUntilSaved(): Promise<void>;
}

export function createFinalTranslator(
  api: Pick<LiveApi, "translateText">,
  captions: CaptionList,
  rateLimiter: RateLimiter,
): FinalTranslator {
  const waitingRequests: (() => void)[] = [];
  let requestCount = 0;
  let lastSave = Promise.resolve();

  async function requestTranslation(
    caption: Caption,
    signal?: AbortSignal,
  ): Promise<TranslateResponse | null> {
    const { srcText: text, srcLang, sessionId } = caption;
    for (let retryCount = 0; !signal?.aborted; retryCount++) {
      await rateLimiter.acquireSlot();
      try {
        return await api.translateText({ text, srcLang, sessionId }, signal);
      } catch (error) {
        const delayMs = RETRY_DELAYS_MS[retryCount];
        if (delayMs === undefined || !RETRIED_CODES.includes(getErrorCode(error))) break;
        await waitForDelay(delayMs);
      }
    }
    return null;
  }

  async function applyTranslation(caption: Caption, signal?: AbortSignal): Promise<void> {
    if (++requestCount > MAX_CONCURRENT_REQUESTS)
      await new Promise<void>((resolve) => waitingRequests.push(resolve));
    const translation = await requestTranslation(caption, signal);
    requestCount--;
    waitingRequests.shift()?.();

    captions.updateCaption(
      caption.id,
      translation?.text.trim()
        ? {
            state: "final",
            dstText: translation.text,
            needsReview: caption.needsReview || translation.needsReview,
          }
        : { state: "failed", dstText: "" },
    );
  }

  function translateCaption(id: string, signal?: AbortSignal): void {
    const caption = captions.getCaption(id);
    if (!caption) return;
    lastSave = Promise.all([applyTranslation(caption, signal), lastSave]).then(() =>
      captions.saveCaption(id),
    );
  }

  return {
    translateCaption,
    retryCaption(id, signal) {
      if (captions.getCaption(id)?.state !== "failed") return;
      captions.updateCaption(id, { state: "translating" });
      translateCaption(id, signal);
    },
    waitUntilSaved: () => lastSave,
  };
}
