import { useStore } from "zustand";
import type { SettingsState } from "@/packages/lib/settings-store";
import { useRuntime } from "./use-runtime";

export function useSetting<Key extends keyof SettingsState>(
  key: Key,
): [SettingsState[Key], (value: SettingsState[Key]) => void] {
  const { settingsStore } = useRuntime();
  const value = useStore(settingsStore, (state) => state[key]);
  return [value, (nextValue) => settingsStore.setState({ [key]: nextValue })];
}
