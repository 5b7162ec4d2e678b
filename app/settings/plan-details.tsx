import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/packages/components/button";
import { Text } from "@/packages/components/text";
import type { Account } from "@/packages/contract";
import { useLanguage, useMessages } from "@/packages/hooks/use-messages";
import { formatTimestamp } from "@/packages/lib/i18n/format";
import { planCatalogue } from "@/packages/lib/i18n/plan";
import { useAppNavigation } from "../routes";

function DetailRow({ label, value, testID }: { label: string; value: string; testID: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text tone="muted">{label}</Text>
      <Text variant="label" testID={testID}>
        {value}
      </Text>
    </View>
  );
}

export function PlanDetails({ account }: { account: Account }): ReactElement {
  const navigation = useAppNavigation();
  const language = useLanguage();
  const messages = useMessages(planCatalogue);
  const { remainingSeconds, bonusSeconds, proRenewsAt } = account;
  const isPro = account.plan === "pro";
  const formatMinutes = (seconds: number): string => messages.minutes(Math.floor(seconds / 60), seconds % 60);
  const formatDate = (timestamp: string): string =>
    formatTimestamp(timestamp, language, { dateStyle: "medium" });

  return (
    <>
      <DetailRow
        label={messages.plan}
        value={messages.planNames[isPro ? account.proPeriod : "none"]}
        testID="plan-name"
      />
      <DetailRow
        label={messages.allowanceLeft}
        value={formatMinutes(remainingSeconds - bonusSeconds)}
        testID="plan-allowance"
      />
      <DetailRow label={messages.resetsOn} value={formatDate(account.periodEndsAt)} testID="plan-reset" />
      {account.userId !== null && (
        <DetailRow label={messages.bonus} value={formatMinutes(bonusSeconds)} testID="plan-bonus" />
      )}
      {isPro && proRenewsAt !== null && (
        <DetailRow label={messages.renewsOn} value={formatDate(proRenewsAt)} testID="plan-renewal" />
      )}
      <Button
        variant="secondary"
        label={isPro ? messages.viewPlan : messages.upgrade}
        testID="open-paywall"
        onPress={() => navigation.navigate("Paywall")}
      />
    </>
  );
}
