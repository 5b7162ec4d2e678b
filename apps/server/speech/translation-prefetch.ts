import type { Recognition } from "../inference/engines";
import type { TranslationService } from "../translation/types";

/**
 * Returns a function that starts translating a speculative final into the session's sentence cache, so that the
 * client's `/translate` after the endpoint joins work that is under way. Chinese is left to the client, which
 * first removes a relay trigger.
 */
export function createTranslationPrefetch(
  translationService: TranslationService,
  sessionId: string,
  ownerId: string,
): (recognition: Recognition) => void {
  let controller: AbortController | undefined;
  return ({ text, language }) => {
    if (language !== "en") return;
    const previousController = controller;
    controller = new AbortController();
    const job = { priority: "final_translation", ownerId, signal: controller.signal } as const;
    // The client's own request reports any failure.
    translationService.translateText({ text, srcLang: language, sessionId }, job).catch(() => undefined);
    // Aborted last, so that a sentence which both texts contain keeps running.
    previousController?.abort();
  };
}
