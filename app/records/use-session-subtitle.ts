import type { Session } from "@/packages/contract";
import { useLanguage, useMessages } from "@/packages/hooks/use-messages";
import { formatDuration, formatTimestamp } from "@/packages/lib/i18n/format";
import { recordsCatalogue } from "@/packages/lib/i18n/records";

/** Returns the start date and time, followed by the duration once the session has ended. */
export function useSessionSubtitle({ startedAt, endedAt, durationSec }: Session): string {
  const messages = useMessages(recordsCatalogue);
  const date = formatTimestamp(startedAt, useLanguage(), { dateStyle: "medium", timeStyle: "short" });
  return endedAt === null ? date : `${date} · ${messages.duration(formatDuration(durationSec))}`;
}
