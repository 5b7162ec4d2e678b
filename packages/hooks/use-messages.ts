import type { Language } from "@/packages/contract";
import type { Catalogue } from "@/packages/lib/i18n/catalogue";
import { useRuntime } from "./use-runtime";
import { useSetting } from "./use-settings";

/** Returns the interface language: the user's choice, or else the device's. */
export function useLanguage(): Language {
  const { device } = useRuntime().services;
  const [language] = useSetting("language");
  return language ?? (device.getLanguageCode() === "zh" ? "zh" : "en");
}

export function useMessages<Messages>(catalogue: Catalogue<Messages>): Messages {
  return catalogue[useLanguage()];
}
