import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/packages/components/button";
import { ErrorNotice } from "@/packages/components/error-notice";
import { Notice } from "@/packages/components/notice";
import { Screen, ScreenBody } from "@/packages/components/screen";
import { Text } from "@/packages/components/text";
import { useAccount } from "@/packages/hooks/use-account";
import { useLanguage, useMessages } from "@/packages/hooks/use-messages";
import { formatTimestamp } from "@/packages/lib/i18n/format";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { planCatalogue } from "@/packages/lib/i18n/plan";
import { useAppNavigation } from "../routes";
import { OfferPicker } from "./offer-picker";
import { SubscriptionLink } from "./subscription-link";
import { useCheckout } from "./use-checkout";

const OUTCOME_TONES = {
  cancelled: "muted",
  nothing_to_restore: "muted",
  store_failed: "error",
  unconfirmed: "warning",
} as const;

export function PaywallScreen(): ReactElement {
  const navigation = useAppNavigation();
  const language = useLanguage();
  const messages = useMessages(planCatalogue);
  const commonMessages = useMessages(commonCatalogue);
  const account = useAccount(useIsFocused()).data;
  const checkout = useCheckout();
  const { outcome, runningType } = checkout;

  return (
    <Screen testID="paywall-screen" title={messages.paywallTitle} onBack={navigation.goBack}>
      <ScreenBody>
        {account?.remainingSeconds === 0 && (
          <Notice
            tone="warning"
            icon="hourglass-bottom"
            message={messages.quotaExhausted(
              formatTimestamp(account.periodEndsAt, language, { month: "long", day: "numeric" }),
            )}
            testID="paywall-quota"
          />
        )}
        <View className="gap-1">
          <Text variant="title">{messages.headline}</Text>
          <Text tone="muted">{messages.comparison}</Text>
        </View>
        {account?.plan === "pro" ? (
          <>
            <Notice tone="success" icon="check-circle" message={messages.proActive} testID="pro-active" />
            <Button label={commonMessages.done} testID="paywall-done" onPress={navigation.goBack} />
            <SubscriptionLink />
          </>
        ) : (
          <OfferPicker checkout={checkout} />
        )}
        {outcome && outcome !== "activated" && (
          <Notice
            tone={OUTCOME_TONES[outcome]}
            message={messages.outcomes[outcome]}
            testID="billing-outcome"
          />
        )}
        <ErrorNotice error={checkout.error} testID="billing-error" />
        <Button
          variant="plain"
          label={messages.restore}
          testID="restore-purchases"
          isLoading={runningType === "restore"}
          isDisabled={runningType === "purchase"}
          onPress={() => checkout.submitRequest({ type: "restore" })}
        />
        <Text variant="detail" tone="muted" className="text-center">
          {messages.renewalTerms}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
