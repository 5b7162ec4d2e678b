import { MAX_SESSION_SECONDS, SAMPLE_RATE } from "@/packages/contract";
import type { SessionRow } from "./session-row";

/** The most that one gap between two requests can cost. */
const MAX_CHARGED_GAP_MS = 15_000;
export const ABANDONMENT_TIMEOUT_MS = 300_000;

export function isAbandoned(session: SessionRow, now: number): boolean {
  return session.endedAt === null && now - session.lastActivityAt >= ABANDONMENT_TIMEOUT_MS;
}

/** Returns the time up to which a client that has been silent since its last request counts as present. */
export function getPresenceEnd(session: SessionRow, now: number): number {
  return session.lastActivityAt + Math.min(Math.max(0, now - session.lastActivityAt), MAX_CHARGED_GAP_MS);
}

/** Records activity at `now`, and adds the unpaused time since the previous activity. */
export function advanceMeter(session: SessionRow, now: number): SessionRow {
  const gapMs = session.isPaused ? 0 : getPresenceEnd(session, now) - session.lastActivityAt;
  return { ...session, liveMs: session.liveMs + gapMs, lastActivityAt: now };
}

/** Returns the unrounded cost: the greater of live time and accepted audio. */
export function getCostSeconds(session: SessionRow): number {
  return Math.max(session.liveMs / 1_000, session.sampleCount / SAMPLE_RATE);
}

export interface SessionLimit {
  /** The cost at which the session ends. */
  seconds: number;
  code: NonNullable<SessionRow["reachedLimit"]>;
}

export function getSessionLimit(session: SessionRow, remainingSeconds: number): SessionLimit {
  const seconds = session.durationSec + remainingSeconds;
  return seconds <= MAX_SESSION_SECONDS
    ? { seconds, code: "quota_exhausted" }
    : { seconds: MAX_SESSION_SECONDS, code: "session_limit_reached" };
}
