import { createContext, useContext } from "react";
import type { AccountRuntime } from "@/packages/lib/account-runtime";
import type { LiveController } from "@/packages/lib/live/types";
import type { SettingsStore } from "@/packages/lib/settings-store";
import type { AppServices } from "@/packages/platform/services";

/** The app's long-lived objects. State lives in their stores, so the context value never changes. */
export interface AppRuntime extends AccountRuntime {
  services: AppServices;
  live: LiveController;
  settingsStore: SettingsStore;
}

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error("useRuntime requires a RuntimeContext provider");
  return runtime;
}
