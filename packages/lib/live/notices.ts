import type { StoreApi } from "zustand/vanilla";
import { createTimer, type Timer } from "./timing";
import type { LiveNotice, LiveSnapshot } from "./types";

const NOTICES_BY_URGENCY: LiveNotice[] = [
  "reconnecting",
  "empty_relay",
  "quota_low",
  "session_limit_near",
  "not_hearing",
];

export interface Notices {
  /** Without `durationMs` the notice stays until it is hidden. */
  showNotice(notice: LiveNotice, durationMs?: number): void;
  hideNotice(notice: LiveNotice): void;
  clearNotices(): void;
}

export function createNotices(store: StoreApi<LiveSnapshot>): Notices {
  const activeNotices = new Map<LiveNotice, Timer>();

  function publishNotice(): void {
    store.setState({ notice: NOTICES_BY_URGENCY.find((notice) => activeNotices.has(notice)) ?? null });
  }

  function hideNotice(notice: LiveNotice): void {
    activeNotices.get(notice)?.cancel();
    if (activeNotices.delete(notice)) publishNotice();
  }

  return {
    showNotice(notice, durationMs) {
      const timer = activeNotices.get(notice) ?? createTimer();
      if (durationMs === undefined) timer.cancel();
      else timer.start(durationMs, () => hideNotice(notice));
      activeNotices.set(notice, timer);
      publishNotice();
    },
    hideNotice,
    clearNotices() {
      activeNotices.forEach((timer) => timer.cancel());
      activeNotices.clear();
      publishNotice();
    },
  };
}
