import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Button } from "@/packages/components/button";
import { ErrorNotice } from "@/packages/components/error-notice";
import { useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { planCatalogue } from "@/packages/lib/i18n/plan";

/** Opens the store's subscription page, the only place where a subscription can be cancelled. */
export function SubscriptionLink(): ReactElement {
  const { systemLinks } = useRuntime().services;
  const messages = useMessages(planCatalogue);
  const { mutate: openPage, error } = useMutation({ mutationFn: () => systemLinks.openSubscriptionPage() });
  return (
    <>
      <Button
        variant="secondary"
        icon="open-in-new"
        label={messages.manageSubscription}
        testID="manage-subscription"
        onPress={openPage}
      />
      <ErrorNotice error={error} testID="manage-subscription-error" />
    </>
  );
}
