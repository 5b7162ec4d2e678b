export function waitForDelay(delayMs: number): Promise<void> {
  return delayMs > 0 ? new Promise((resolve) => setTimeout(resolve, delayMs)) : Promise.resolve();
}

export interface Timer {
  /** Replaces the pending callback, if any. */
  start(delayMs: number, callback: () => void): void;
  cancel(): void;
}

export function createTimer(): Timer {
  let handle: ReturnType<typeof setTimeout> | undefined;
  return {
    start(delayMs, callback) {
      clearTimeout(handle);
      handle = setTimeout(callback, delayMs);
    },
    cancel: () => clearTimeout(handle),
  };
}

export interface RateLimiter {
  /** Counts the requests of the current window, and those waiting for a later one. */
  getRequestCount(): number;
  /** Resolves, in call order, when one more request fits in the window. */
  acquireSlot(): Promise<void>;
}

export function createRateLimiter(maxRequestCount: number, windowMs: number): RateLimiter {
  let startTimes: number[] = [];

  function getRequestCount(): number {
    startTimes = startTimes.filter((startTime) => startTime > performance.now() - windowMs);
    return startTimes.length;
  }

  return {
    getRequestCount,
    acquireSlot() {
      const now = performance.now();
      const startTime =
        getRequestCount() < maxRequestCount ? now : startTimes.at(-maxRequestCount)! + windowMs;
      startTimes.push(startTime);
      return waitForDelay(startTime - now);
    },
  };
}
