import { createTimer } from "./timing";

/** A failure or a slow response shorter than this is not reported as a lost connection. */
const LOSS_DELAY_MS = 2_000;
const MIN_RETRY_DELAY_MS = 100;
const MAX_RETRY_DELAY_MS = 1_000;

export interface ConnectionListener {
  onConnectionLost(): void;
  /** Follows every failure, including one too short for `onConnectionLost`. */
  onConnectionRestored(): void;
}

/** Judges the connection by the requests themselves, which also covers a server that is down. */
export interface ConnectionMonitor {
  /** Call it for a request that the server answers at once. */
  recordRequest(): void;
  recordSuccess(): void;
  /** Returns the delay in ms before the next attempt. */
  recordFailure(): number;
  stopMonitor(): void;
}

export function createConnectionMonitor(listener: ConnectionListener): ConnectionMonitor {
  const lossTimer = createTimer();
  let state: "connected" | "waiting" | "lost" = "connected";
  let failureCount = 0;

  function recordRequest(): void {
    if (state !== "connected") return;
    state = "waiting";
    lossTimer.start(LOSS_DELAY_MS, () => {
      state = "lost";
      listener.onConnectionLost();
    });
  }

  return {
    recordRequest,
    recordSuccess() {
      lossTimer.cancel();
      if (failureCount > 0 || state === "lost") listener.onConnectionRestored();
      state = "connected";
      failureCount = 0;
    },
    recordFailure() {
      recordRequest();
      return Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
    },
    stopMonitor: lossTimer.cancel,
  };
}
