import type { ReactElement } from "react";
import { View } from "react-native";
import { ProgressBar } from "@/packages/components/progress-bar";
import { Text } from "@/packages/components/text";
import { MONTHLY_ALLOWANCE_SECONDS, QUOTA_WARNING_SECONDS } from "@/packages/contract";
import { useAccount } from "@/packages/hooks/use-account";
import { useLive } from "@/packages/hooks/use-live";
import { useMessages } from "@/packages/hooks/use-messages";
import { formatDuration } from "@/packages/lib/i18n/format";
import { liveCatalogue } from "@/packages/lib/i18n/live";

/** `isCompact` shows the remaining time without the bar. */
export function QuotaBar({ isCompact }: { isCompact?: boolean }): ReactElement {
  const messages = useMessages(liveCatalogue);
  const account = useAccount().data;
  const liveSeconds = useLive(({ status, remainingSeconds }) =>
    status === "idle" ? null : remainingSeconds,
  );
  const seconds = liveSeconds ?? account?.remainingSeconds;
  const totalSeconds = MONTHLY_ALLOWANCE_SECONDS[account?.plan ?? "free"] + (account?.bonusSeconds ?? 0);
  const isLow = seconds !== undefined && seconds <= QUOTA_WARNING_SECONDS[0];
  return (
    <View className="shrink flex-row items-center gap-3">
      {!isCompact && (
        <View className="flex-1">
          <ProgressBar label={messages.quota} fraction={(seconds ?? 0) / totalSeconds} isWarning={isLow} />
        </View>
      )}
      <Text
        variant="detail"
        tone={isLow ? "warning" : "muted"}
        testID="quota"
        className="shrink font-semibold"
      >
        {messages.formatRemaining(seconds === undefined ? "–:––" : formatDuration(seconds))}
      </Text>
    </View>
  );
}
