import type { Principal } from "../auth/principal";

/** What the speech, translation and summary features need from session metering. */
export interface SessionGate {
  /** Throws `not_found` unless `principal` owns the session, live or ended. */
  assertOwner(principal: Principal, sessionId: string): void;
  /**
   * Records activity and charges `sampleCount` newly received samples (0 for a poll or a repeat).
   * Returns how many are accepted: fewer only when they cross the quota or the session cap.
   * Throws `not_found`, `session_ended`, `quota_exhausted` or `session_limit_reached`.
   */
  acceptAudio(principal: Principal, sessionId: string, sampleCount: number): number;
  /** Calls `listener` once per session, whatever ended it. An empty flush may still follow. */
  onSessionEnd(listener: (sessionId: string) => void): void;
}
