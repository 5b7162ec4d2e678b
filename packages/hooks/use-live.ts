import { useStore } from "zustand";
import type { LiveSnapshot, PlaybackSnapshot } from "@/packages/lib/live/types";
import { useRuntime } from "./use-runtime";

export function useLive<Selection>(selector: (snapshot: LiveSnapshot) => Selection): Selection {
  return useStore(useRuntime().live.store, selector);
}

export function useIsLive(): boolean {
  return useLive((snapshot) => snapshot.status !== "idle");
}

export function usePlayback<Selection>(selector: (snapshot: PlaybackSnapshot) => Selection): Selection {
  return useStore(useRuntime().live.speechPlayer.store, selector);
}
