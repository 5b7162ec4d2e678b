import { eq } from "drizzle-orm";
import {
  MAX_SESSION_SECONDS,
  SAMPLE_RATE,
  type Session,
  type StartSessionResponse,
  type TickRequest,
  type TickResponse,
} from "@/packages/contract";
import type { Principal } from "../auth/principal";
import { truncateWal } from "../database/connection";
import { sessions, sessionTombstones } from "../database/schema";
import { ApiError } from "../http/api-error";
import { createCapacityTracker } from "./capacity";
import { advanceMeter, getCostSeconds } from "./meter";
import type { SessionGate } from "./session-gate";
import { createSessionNotFoundError, toSession, type SessionRow } from "./session-row";
import { createSessionStore, type SessionStoreDependencies } from "./store";

/** No method may run inside a caller's transaction. */
export interface SessionService extends SessionGate {
  /** Ends the owner's previous session. A repeat changes nothing, and never revives an ended session. */
  startSession(principal: Principal, sessionId: string): StartSessionResponse;
  recordTick(principal: Principal, request: TickRequest): TickResponse;
  endSession(principal: Principal, sessionId: string): Session;
  /** Erases the session with its lines and summaries, and leaves a tombstone. A repeat succeeds. */
  deleteSession(principal: Principal, sessionId: string): void;
  isLiveSession(principal: Principal, sessionId: string): boolean;
  endLiveSession(ownerId: string): void;
  /** Charges buffered usage and closes abandoned sessions, of `ownerId` or of all owners. */
  settleSessions(ownerId?: string): void;
}

function createEndError(reachedLimit: SessionRow["reachedLimit"]): ApiError {
  const code = reachedLimit ?? "session_ended";
  const messages = {
    session_ended: "The session has ended",
    quota_exhausted: "remainingSeconds is 0",
    session_limit_reached: `The session has reached the limit of ${MAX_SESSION_SECONDS} s`,
  };
  return new ApiError(code, messages[code]);
}

export function createSessionService(
  dependencies: SessionStoreDependencies & { maxLiveSessions: number },
): SessionService {
  const { database, clock, quotaService, maxLiveSessions } = dependencies;
  const store = createSessionStore(dependencies);
  const capacity = createCapacityTracker(maxLiveSessions, clock);
  store.onSessionEnd(({ ownerId }) => capacity.removeStream(ownerId));

  function getOwnSession({ ownerId }: Principal, sessionId: string): SessionRow {
    const session = store.findSession(sessionId);
    if (session?.ownerId !== ownerId) throw createSessionNotFoundError();
    return session;
  }

  /** Advances a live session's meter without saving it, and ends the session at its limit. */
  function recordActivity(principal: Principal, sessionId: string): SessionRow {
    const storedSession = getOwnSession(principal, sessionId);
    if (storedSession.endedAt !== null) return storedSession;
    const session = advanceMeter(storedSession, clock.now());
    return getCostSeconds(session) >= store.getLimit(session).seconds ? store.closeSession(session) : session;
  }

  function getRemainingSeconds({ ownerId }: Principal): number {
    return quotaService.getQuota(ownerId).remainingSeconds;
  }

  function findTombstone(sessionId: string): { ownerId: string | null } | undefined {
    return database.select().from(sessionTombstones).where(eq(sessionTombstones.id, sessionId)).get();
  }

  function endLiveSession(ownerId: string): void {
    for (const session of store.listLiveSessions(ownerId)) store.closeSession(session);
  }

  return {
    endLiveSession,
    settleSessions: store.saveBufferedMeters,
    assertOwner: getOwnSession,
    onSessionEnd: (listener) => store.onSessionEnd(({ id }) => listener(id)),

    startSession(principal, id) {
      if (store.findSession(id) || findTombstone(id)) {
        getOwnSession(principal, id);
      } else {
        if (getRemainingSeconds(principal) > 0) capacity.assertCapacity(principal.ownerId);
        endLiveSession(principal.ownerId);
        if (getRemainingSeconds(principal) === 0) throw createEndError("quota_exhausted");
        store.insertSession(principal, id);
      }
      return { id, remainingSeconds: getRemainingSeconds(principal) };
    },

    recordTick(principal, { sessionId, isPaused = false }) {
      let session = recordActivity(principal, sessionId);
      if (session.endedAt === null) {
        session = store.saveMeter({ ...session, isPaused });
        if (isPaused) capacity.removeStream(principal.ownerId);
      } else if (!session.reachedLimit || session.durationSec < store.getLimit(session).seconds) {
        // A 200 for an ended session must itself show the limit, which a purchase or a new month lifts.
        throw createEndError(null);
      }
      return { remainingSeconds: getRemainingSeconds(principal), elapsedSeconds: session.durationSec };
    },

    acceptAudio(principal, sessionId, sampleCount) {
      const session = recordActivity(principal, sessionId);
      if (session.endedAt !== null) throw createEndError(session.reachedLimit);
      const maxSampleCount = store.getLimit(session).seconds * SAMPLE_RATE;
      const acceptedCount = Math.min(sampleCount, maxSampleCount - session.sampleCount);
      store.bufferMeter({ ...session, sampleCount: session.sampleCount + acceptedCount });
      if (acceptedCount > 0) capacity.recordUpload(principal.ownerId);
      return acceptedCount;
    },

    endSession(principal, sessionId) {
      const session = getOwnSession(principal, sessionId);
      return toSession(session.endedAt === null ? store.closeSession(session) : session);
    },

    deleteSession(principal, id) {
      if (findTombstone(id)?.ownerId === principal.ownerId) return;
      const session = getOwnSession(principal, id);
      if (session.endedAt === null) store.closeSession(session);
      database.transaction(() => {
        database.delete(sessions).where(eq(sessions.id, id)).run();
        database.insert(sessionTombstones).values({ id, ownerId: principal.ownerId }).run();
      });
      truncateWal(database);
    },

    isLiveSession({ ownerId }, sessionId) {
      const session = store.findSession(sessionId);
      return session?.ownerId === ownerId && session.endedAt === null;
    },
  };
}
