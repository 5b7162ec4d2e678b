import { LRUCache } from "lru-cache";
import { ApiError } from "../http/api-error";
import type { Engines, Translator } from "../inference/engines";
import type { SessionGate } from "../sessions/session-gate";
import { translatePassage, warmUpPipeline } from "./pipeline";
import { createCachingTranslator } from "./sentence-cache";
import type { TranslationService } from "./types";

const MAX_SESSION_COUNT = 1_000;
/** Releases the state of a session whose end this process never hears of, such as one that ended before a restart. */
const SESSION_IDLE_TIMEOUT_MS = 300_000;

interface TranslationDependencies {
  engines: Pick<Engines, "translator">;
  sessionGate: Pick<SessionGate, "onSessionEnd">;
}

interface SessionState {
  translator: Translator;
  pendingRequestCount: number;
  /** Cancels the session's most recent draft. */
  draftController?: AbortController;
}

/** The caller of `translateText` has checked that `request.sessionId` belongs to `job.ownerId`. */
export function createTranslationService({
  engines,
  sessionGate,
}: TranslationDependencies): TranslationService {
  const sessions = new LRUCache<string, SessionState | "ended">({
    max: MAX_SESSION_COUNT,
    ttl: SESSION_IDLE_TIMEOUT_MS,
    ttlAutopurge: true,
  });
  sessionGate.onSessionEnd((sessionId) => sessions.set(sessionId, "ended"));
  void warmUpPipeline();

  /** Outside a live session the state lasts for one request, so no text is retained. */
  function getSessionState(sessionId: string | undefined): SessionState {
    const storedState = sessionId === undefined ? "ended" : sessions.get(sessionId);
    const state =
      typeof storedState === "object"
        ? storedState
        : { translator: createCachingTranslator(engines.translator), pendingRequestCount: 0 };
    if (sessionId !== undefined && storedState !== "ended") sessions.set(sessionId, state);
    return state;
  }

  return {
    async translateText(request, job) {
      job.signal?.throwIfAborted();
      const state = getSessionState(request.sessionId);
      state.draftController?.abort(new ApiError("draft_superseded", "A newer request superseded this draft"));
      state.draftController = request.isDraft ? new AbortController() : undefined;
      const signal = AbortSignal.any([job.signal, state.draftController?.signal].filter((item) => !!item));
      state.pendingRequestCount += 1;
      return translatePassage(request, (text, srcLang) =>
        state.translator.translate({ text, srcLang }, { ...job, signal }),
      ).finally(() => (state.pendingRequestCount -= 1));
    },
    hasPendingRequest(sessionId) {
      const state = sessions.peek(sessionId);
      return typeof state === "object" && state.pendingRequestCount > 0;
    },
  };
}
