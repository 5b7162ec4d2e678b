import { z } from "zod";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import { languageSchema, voiceIdSchema } from "@/packages/contract";
import type { KeyValueStorage } from "@/packages/platform/storage/types";

export const captionSizeSchema = z.enum(["S", "M", "L", "XL"]);
export type CaptionSize = z.infer<typeof captionSizeSchema>;

const settingsSchema = z.object({
  voiceId: voiceIdSchema.catch("v1"),
  captionSize: captionSizeSchema.catch("M"),
  splitDefault: z.boolean().catch(false),
  /** Null follows the device. */
  language: languageSchema.nullable().catch(null),
  hasSeenGuestNotice: z.boolean().catch(false),
});

export interface SettingsState extends z.infer<typeof settingsSchema> {
  isHydrated: boolean;
}
export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const store: SettingsStore = createStore<SettingsState>()(
    persist((): SettingsState => ({ ...settingsSchema.parse({}), isHydrated: false }), {
      name: "settings",
      version: 1,
      storage: createJSONStorage(() => storage),
      partialize: (state) => settingsSchema.parse(state),
      merge: (stored, state) => ({ ...state, ...settingsSchema.parse(stored ?? {}) }),
      onRehydrateStorage: () => () => store.setState({ isHydrated: true }),
    }),
  );
  return store;
}
