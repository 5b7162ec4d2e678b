import type { Language } from "@/packages/contract";

export const LOCALES: Record<Language, string> = { en: "en", zh: "zh-Hans" };

/** Formats as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats an ISO `timestamp` in the device's time zone. */
export function formatTimestamp(
  timestamp: string,
  language: Language,
  options: Intl.DateTimeFormatOptions,
): string {
  return new Date(timestamp).toLocaleString(LOCALES[language], options);
}
