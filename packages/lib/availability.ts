import { CAPTION_ENGINE_KINDS, type HealthResponse } from "@/packages/contract";

export interface Availability {
  status: "checking" | "offline" | "preparing" | "failed" | "ready";
  /** Mean over the caption engines, from 0 to 1, while any of them downloads. */
  downloadProgress?: number;
}

/** Whether a reachable server can caption speech. The voice and the summarizer are not needed to start. */
export function getAvailability({ engines }: HealthResponse): Availability {
  const states = CAPTION_ENGINE_KINDS.map((kind) => engines[kind]);
  if (states.every((state) => state.status === "ready")) return { status: "ready" };
  if (states.some((state) => state.status === "failed")) return { status: "failed" };
  if (!states.some((state) => state.status === "downloading")) return { status: "preparing" };
  const fractions = states.map((state) =>
    state.status === "downloading" ? (state.downloadProgress ?? 0) : 1,
  );
  return {
    status: "preparing",
    downloadProgress: fractions.reduce((sum, value) => sum + value) / fractions.length,
  };
}
