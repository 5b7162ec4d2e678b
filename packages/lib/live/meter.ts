import {
  MAX_SESSION_SECONDS,
  QUOTA_WARNING_SECONDS,
  SESSION_WARNING_SECONDS,
  TICK_INTERVAL_MS,
  type TickResponse,
} from "@/packages/contract";
import { getErrorCode, type RequestErrorCode } from "../api/request-error";
import { isTransientError } from "../api/retry-policy";
import type { LiveContext } from "./context";
import { createTimer } from "./timing";

/** The server reports whole seconds, so a smaller difference from the local clock is rounding. */
const MAX_CLOCK_DIFFERENCE_MS = 1_500;
/** Applies to every quota warning but the last, which stays. */
const WARNING_DURATION_MS = 10_000;

interface MeterOptions {
  sessionId: string;
  remainingSeconds: number;
  /** A limit was reached, or the server refused a tick. Never called synchronously by `startMeter`. */
  onEnd(code: RequestErrorCode): void;
}

export interface Meter {
  setPaused(isPaused: boolean): void;
  stopMeter(): void;
}

/** Returns the function that warns once at each threshold that the counters cross. */
function createLimitWarner({ notices, services }: LiveContext): (counters: TickResponse) => void {
  let quotaWarningCount = 0;
  let isSessionWarned = false;

  return ({ remainingSeconds, elapsedSeconds }) => {
    const crossedCount = QUOTA_WARNING_SECONDS.filter((threshold) => remainingSeconds <= threshold).length;
    if (crossedCount > quotaWarningCount) {
      notices.showNotice(
        "quota_low",
        crossedCount < QUOTA_WARNING_SECONDS.length ? WARNING_DURATION_MS : undefined,
      );
      services.haptics.playWarning();
    } else if (crossedCount < quotaWarningCount) {
      notices.hideNotice("quota_low");
    }
    quotaWarningCount = crossedCount;

    if (elapsedSeconds >= SESSION_WARNING_SECONDS && !isSessionWarned) {
      isSessionWarned = true;
      notices.showNotice("session_limit_near");
      services.haptics.playWarning();
    }
  };
}

/** Counts on the local monotonic clock, and corrects it from the server's answer to each heartbeat. */
export function startMeter(context: LiveContext, options: MeterOptions): Meter {
  const { sessionId, onEnd } = options;
  const warnAboutLimits = createLimitWarner(context);
  const secondTimer = createTimer();
  const tickTimer = setInterval(sendTick, TICK_INTERVAL_MS);
  /** The elapsed time at which the quota runs out. */
  let quotaSeconds = options.remainingSeconds;
  /** Moves forward by the length of each pause. */
  let startTime = performance.now();
  let pauseTime: number | null = null;
  let isTickInFlight = false;
  let isStopped = false;

  const getElapsedMs = (): number => (pauseTime ?? performance.now()) - startTime;

  function publishCounters(): void {
    const elapsedMs = getElapsedMs();
    const elapsedSeconds = Math.min(Math.floor(elapsedMs / 1_000), quotaSeconds, MAX_SESSION_SECONDS);
    const counters = { elapsedSeconds, remainingSeconds: quotaSeconds - elapsedSeconds };
    context.store.setState(counters);
    if (counters.remainingSeconds === 0) return onEnd("quota_exhausted");
    if (elapsedSeconds === MAX_SESSION_SECONDS) return onEnd("session_limit_reached");
    warnAboutLimits(counters);
    if (pauseTime === null) secondTimer.start(1_000 - (elapsedMs % 1_000), publishCounters);
  }

  /** The server read its clock between the request, at `requestElapsedMs`, and now. */
  function applyTick({ remainingSeconds, elapsedSeconds }: TickResponse, requestElapsedMs: number): void {
    const serverElapsedMs = elapsedSeconds * 1_000;
    const differenceMs = Math.max(serverElapsedMs - getElapsedMs(), requestElapsedMs - serverElapsedMs);
    const isLimitReached = remainingSeconds === 0 || elapsedSeconds >= MAX_SESSION_SECONDS;
    if (isLimitReached || differenceMs > MAX_CLOCK_DIFFERENCE_MS) {
      startTime = Math.floor((pauseTime ?? performance.now()) - serverElapsedMs);
    }
    quotaSeconds = elapsedSeconds + remainingSeconds;
    publishCounters();
  }

  /** Ticks never overlap, or a pause could reach the server after the resume that followed it. */
  async function sendTick(): Promise<void> {
    if (isTickInFlight) return;
    isTickInFlight = true;
    const isPaused = pauseTime !== null;
    const requestElapsedMs = getElapsedMs();
    await context.api.sendTick({ sessionId, isPaused }).then(
      (response) => {
        if (!isStopped) applyTick(response, requestElapsedMs);
      },
      (error: unknown) => {
        if (!isStopped && !isTransientError(error)) onEnd(getErrorCode(error));
      },
    );
    isTickInFlight = false;
    if (!isStopped && isPaused !== (pauseTime !== null)) await sendTick();
  }

  context.store.setState({ elapsedSeconds: 0, remainingSeconds: quotaSeconds });
  secondTimer.start(0, publishCounters);

  return {
    setPaused(isPaused) {
      if (isPaused === (pauseTime !== null)) return;
      const now = performance.now();
      startTime += now - (pauseTime ?? now);
      pauseTime = isPaused ? now : null;
      secondTimer.start(0, publishCounters);
      void sendTick();
    },

    stopMeter() {
      isStopped = true;
      secondTimer.cancel();
      clearInterval(tickTimer);
    },
  };
}
