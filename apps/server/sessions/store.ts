import { and, eq, isNull, sql } from "drizzle-orm";
import type { Principal } from "../auth/principal";
import type { Clock } from "../clock";
import type { Database } from "../database/connection";
import { sessions } from "../database/schema";
import type { QuotaService } from "../usage/quota";
import {
  advanceMeter,
  getCostSeconds,
  getPresenceEnd,
  getSessionLimit,
  isAbandoned,
  type SessionLimit,
} from "./meter";
import type { SessionRow } from "./session-row";

/** The most usage that a crash leaves uncharged. It exceeds the tick interval, so ticks do the writing. */
const MAX_UNSAVED_SECONDS = 10;

export interface SessionStoreDependencies {
  database: Database;
  clock: Clock;
  quotaService: QuotaService;
  /** Runs inside the transaction that ends the session, and sets its status. */
  enqueueSummary(sessionId: string): void;
}

/**
 * Sessions with their meters. A saved meter and its charge are always committed together.
 * Every read first ends a session that is abandoned. No method may run inside a caller's
 * transaction, because memory and listeners are updated on the assumption of a commit.
 */
export interface SessionStore {
  findSession(sessionId: string): SessionRow | undefined;
  /** Returns the live sessions of `ownerId` (at most one), or of all owners. */
  listLiveSessions(ownerId?: string): SessionRow[];
  getLimit(session: SessionRow): SessionLimit;
  insertSession(principal: Principal, sessionId: string): void;
  /** Keeps the meter in memory, and saves it once it is `MAX_UNSAVED_SECONDS` ahead. */
  bufferMeter(session: SessionRow): void;
  /** Saves the meter and charges its whole seconds. */
  saveMeter(session: SessionRow): SessionRow;
  saveBufferedMeters(ownerId?: string): void;
  /** Charges the rest, rounded up to a whole second, and enqueues the summary. */
  closeSession(session: SessionRow): SessionRow;
  onSessionEnd(listener: (session: SessionRow) => void): void;
}

export function createSessionStore(dependencies: SessionStoreDependencies): SessionStore {
  const { database, clock, quotaService, enqueueSummary } = dependencies;
  const bufferedMeters = new Map<string, Partial<SessionRow>>();
  const endListeners: ((session: SessionRow) => void)[] = [];
  const selectSession = database
    .select()
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder("id")))
    .prepare();

  function getMeter({ liveMs, sampleCount, isPaused, lastActivityAt }: SessionRow): Partial<SessionRow> {
    return { liveMs, sampleCount, isPaused, lastActivityAt };
  }

  function getLimit(session: SessionRow): SessionLimit {
    return getSessionLimit(session, quotaService.getQuota(session.ownerId).remainingSeconds);
  }

  function commitSession(session: SessionRow, costSeconds: number): SessionRow {
    const { id, ownerId, endedAt, reachedLimit } = session;
    database.transaction(() => {
      const durationSec = Math.min(costSeconds, getLimit(session).seconds);
      if (durationSec > session.durationSec)
        quotaService.chargeSeconds(ownerId, durationSec - session.durationSec);
      const values = { ...getMeter(session), durationSec, endedAt, reachedLimit };
      database.update(sessions).set(values).where(eq(sessions.id, id)).run();
      if (endedAt !== null) enqueueSummary(id);
    });
    bufferedMeters.delete(id);
    return selectSession.get({ id })!;
  }

  function saveMeter(session: SessionRow): SessionRow {
    return commitSession(session, Math.floor(getCostSeconds(session)));
  }

  function closeSession(liveSession: SessionRow): SessionRow {
    const endedAt = getPresenceEnd(liveSession, clock.now());
    const session = advanceMeter(liveSession, endedAt);
    const costSeconds = getCostSeconds(session);
    const limit = getLimit(session);
    const reachedLimit = costSeconds >= limit.seconds ? limit.code : null;
    const endedSession = commitSession({ ...session, endedAt, reachedLimit }, Math.ceil(costSeconds));
    for (const listener of endListeners) listener(endedSession);
    return endedSession;
  }

  function loadSession(row: SessionRow): SessionRow {
    const session = { ...row, ...bufferedMeters.get(row.id) };
    return isAbandoned(session, clock.now()) ? closeSession(session) : session;
  }

  function listLiveSessions(ownerId?: string): SessionRow[] {
    return database
      .select()
      .from(sessions)
      .where(and(isNull(sessions.endedAt), ownerId ? eq(sessions.ownerId, ownerId) : undefined))
      .all()
      .map(loadSession)
      .filter((session) => session.endedAt === null);
  }

  return {
    listLiveSessions,
    getLimit,
    saveMeter,
    closeSession,

    findSession(id) {
      const row = selectSession.get({ id });
      return row && loadSession(row);
    },

    insertSession({ ownerId, userId }, id) {
      const now = clock.now();
      database.insert(sessions).values({ id, ownerId, userId, startedAt: now, lastActivityAt: now }).run();
    },

    bufferMeter(session) {
      if (getCostSeconds(session) - session.durationSec >= MAX_UNSAVED_SECONDS) saveMeter(session);
      else bufferedMeters.set(session.id, getMeter(session));
    },

    saveBufferedMeters(ownerId) {
      for (const session of listLiveSessions(ownerId)) if (bufferedMeters.has(session.id)) saveMeter(session);
    },

    onSessionEnd(listener) {
      endListeners.push(listener);
    },
  };
}
