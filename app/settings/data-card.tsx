import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { Button } from "@/packages/components/button";
import { Card } from "@/packages/components/card";
import { Dialog } from "@/packages/components/dialog";
import { ErrorNotice } from "@/packages/components/error-notice";
import { Notice } from "@/packages/components/notice";
import { useAuth } from "@/packages/hooks/use-auth";
import { useIsLive } from "@/packages/hooks/use-live";
import { useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { accountCatalogue } from "@/packages/lib/i18n/account";
import { SubscriptionLink } from "../paywall/subscription-link";
import { PrivacyLink } from "../privacy/privacy-link";

/** Mounted only while signed in, so the dialog closes when the deletion signs the user out. */
function DeleteAccountButton({ deletion }: { deletion: UseMutationResult<void, Error, void> }): ReactElement {
  const messages = useMessages(accountCatalogue);
  const isLive = useIsLive();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeDialog(): void {
    // A request in flight cannot be cancelled, so the dialog stays to show its result.
    if (deletion.isPending) return;
    deletion.reset();
    setIsDialogOpen(false);
  }

  return (
    <>
      <Button
        variant="destructive-outline"
        label={messages.deleteAccount}
        testID="delete-account"
        isDisabled={isLive}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={messages.deleteAccountTitle}
          message={messages.deleteAccountWarning}
          testID="delete-account-dialog"
          onClose={closeDialog}
        >
          <Notice tone="warning" message={messages.subscriptionWarning} testID="subscription-warning" />
          <SubscriptionLink />
          <ErrorNotice error={deletion.error} testID="delete-account-error" />
          <Button
            variant="destructive"
            label={messages.deleteAccount}
            testID="delete-account-confirm"
            isLoading={deletion.isPending}
            onPress={deletion.mutate}
          />
        </Dialog>
      )}
    </>
  );
}

export function DataCard(): ReactElement {
  const messages = useMessages(accountCatalogue);
  const isSignedIn = useAuth().status === "signed_in";
  const deletion = useMutation({ mutationFn: useRuntime().deleteAccount });
  const { reset: resetDeletion } = deletion;

  useEffect(() => {
    if (isSignedIn) resetDeletion();
  }, [isSignedIn, resetDeletion]);

  return (
    <Card title={messages.data} testID="data-card">
      {deletion.isSuccess && (
        <>
          <Notice
            tone="success"
            icon="check-circle"
            message={messages.accountDeleted}
            testID="account-deleted"
          />
          <SubscriptionLink />
        </>
      )}
      <PrivacyLink variant="secondary" testID="open-privacy" />
      {isSignedIn && <DeleteAccountButton deletion={deletion} />}
    </Card>
  );
}
