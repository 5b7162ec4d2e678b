import { createStore } from "zustand/vanilla";

export const PURCHASE_OUTCOMES = ["succeed", "cancel", "fail"] as const;

interface DevOptions {
  /** Identity of the next test login. */
  subject: string;
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
}

export const devOptionsStore = createStore<DevOptions>(() => ({
  subject: "alice",
  purchaseOutcome: "succeed",
}));
