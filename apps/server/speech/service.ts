import type { ErrorCode, SttQuery, SttResponse } from "@/packages/contract";
import type { Principal } from "../auth/principal";
import { ApiError } from "../http/api-error";
import type { SessionGate } from "../sessions/session-gate";
import type { TranslationService } from "../translation/types";
import type { RecognitionDependencies } from "./recognition-job";
import { SpeechSession } from "./speech-session";
import { createTranslationPrefetch } from "./translation-prefetch";

export interface SpeechDependencies extends RecognitionDependencies {
  sessionGate: SessionGate;
  translationService: TranslationService;
}

export interface SpeechService {
  transcribeAudio(principal: Principal, query: SttQuery, samples: Float32Array): Promise<SttResponse>;
}

/** How long an ended session's last text waits for the client's empty flush. It outlasts a 60 s reconnection. */
export const ENDED_SESSION_RETENTION_MS = 120_000;
const LIMIT_ERROR_CODES: ErrorCode[] = ["quota_exhausted", "session_limit_reached"];

export function createSpeechService({
  engines,
  sessionGate,
  translationService,
  logger,
}: SpeechDependencies): SpeechService {
  const sessions = new Map<string, SpeechSession>();

  sessionGate.onSessionEnd((sessionId) => {
    const session = sessions.get(sessionId);
    if (!session) return;
    void session.endAudio();
    setTimeout(() => sessions.delete(sessionId), ENDED_SESSION_RETENTION_MS).unref();
  });

  function openSession(principal: Principal, { sessionId, sampleOffset }: SttQuery): SpeechSession {
    // Only a live session gets state, because only its end releases that state.
    sessionGate.acceptAudio(principal, sessionId, 0);
    const { ownerId } = principal;
    const session = new SpeechSession(sampleOffset, {
      engines,
      ownerId,
      logger,
      isTranslating: () => translationService.hasPendingRequest(sessionId),
      onSpeculativeFinal: createTranslationPrefetch(translationService, sessionId, ownerId),
    });
    sessions.set(sessionId, session);
    return session;
  }

  function flushEmptySession(principal: Principal, { sessionId, sampleOffset }: SttQuery): SttResponse {
    try {
      sessionGate.acceptAudio(principal, sessionId, 0);
    } catch (error) {
      if (!(error instanceof ApiError && LIMIT_ERROR_CODES.includes(error.code))) throw error;
    }
    return { text: "", segments: [], nextSampleOffset: sampleOffset, isSpeechActive: false };
  }

  return {
    async transcribeAudio(principal, query, samples) {
      const { sessionId } = query;
      sessionGate.assertOwner(principal, sessionId);
      const isEmptyFlush = query.flush && samples.length === 0;
      if (isEmptyFlush && !sessions.has(sessionId)) return flushEmptySession(principal, query);
      const session = sessions.get(sessionId) ?? openSession(principal, query);
      const chargeSamples = (sampleCount: number): number =>
        isEmptyFlush ? 0 : sessionGate.acceptAudio(principal, sessionId, sampleCount);
      return session.handleUpload({ ...query, samples, chargeSamples });
    },
  };
}
