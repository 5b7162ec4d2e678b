import type { Language } from "@/packages/contract";
import { getErrorCode } from "../api/request-error";
import type { CaptionList } from "./caption-list";
import { createDraftStabilizer } from "./draft-stabilizer";
import type { RateLimiter } from "./timing";
import type { Caption, LiveApi } from "./types";

/** Drafts leave the rest of the rate limiter's window to finals. */
const MAX_WINDOW_REQUEST_COUNT = 3;

interface Draft {
  id: string;
  srcLang: Language;
  stabilizeText: ReturnType<typeof createDraftStabilizer>;
  requestedText?: string;
  isInFlight?: boolean;
}

/**
 * Returns the function to call with the newest draft caption after every `/stt` response. One request
 * is in flight per caption, because the server cancels a session's running draft for any newer request.
 */
export function createDraftTranslator(
  api: Pick<LiveApi, "translateText">,
  captions: CaptionList,
  rateLimiter: RateLimiter,
): (caption: Caption) => void {
  let currentDraft: Draft | undefined;

  async function requestDraft(
    draft: Draft,
    { id, srcText: text, srcLang, sessionId }: Caption,
  ): Promise<void> {
    draft.requestedText = text;
    draft.isInFlight = true;
    await rateLimiter.acquireSlot();
    const translation = await api
      .translateText({ text, srcLang, sessionId, isDraft: true })
      .catch((error: unknown) => {
        // Any other failure waits for the next text, or for the final.
        if (getErrorCode(error) === "draft_superseded") draft.requestedText = undefined;
      });
    draft.isInFlight = false;

    const caption = captions.getCaption(id);
    // A draft has no review mark, so one whose numbers or negation disagree with the original is never shown.
    if (
      translation &&
      !translation.needsReview &&
      caption?.state === "draft" &&
      caption.srcLang === srcLang
    ) {
      captions.updateCaption(id, { dstText: draft.stabilizeText(translation.text) });
    }
  }

  return (caption) => {
    const { id, srcLang, srcText } = caption;
    if (currentDraft?.id !== id || currentDraft.srcLang !== srcLang) {
      currentDraft = { id, srcLang, stabilizeText: createDraftStabilizer() };
    }
    if (currentDraft.isInFlight || currentDraft.requestedText === srcText) return;
    if (rateLimiter.getRequestCount() < MAX_WINDOW_REQUEST_COUNT) void requestDraft(currentDraft, caption);
  };
}
