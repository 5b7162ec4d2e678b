import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { Button } from "@/packages/components/button";
import { Card } from "@/packages/components/card";
import { Dialog } from "@/packages/components/dialog";
import { ErrorNotice } from "@/packages/components/error-notice";
import { Text } from "@/packages/components/text";
import { useAuth } from "@/packages/hooks/use-auth";
import { useIsLive } from "@/packages/hooks/use-live";
import { useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { accountCatalogue } from "@/packages/lib/i18n/account";
import { countUnsyncedRecords } from "@/packages/lib/sync/user-scope";
import { useAppNavigation } from "../routes";

const STATUS_MESSAGES = {
  loading: "signInBenefit",
  guest: "signInBenefit",
  signed_in: "signedIn",
  expired: "expired",
} as const;

export function AccountCard(): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const messages = useMessages(accountCatalogue);
  const { status, userId } = useAuth();
  const isLive = useIsLive();
  const signOut = useMutation({ mutationFn: runtime.signOut });
  const [unsyncedCount, setUnsyncedCount] = useState(0);

  function requestSignOut(): void {
    const scope = runtime.getUserScope();
    const recordCount = scope ? countUnsyncedRecords(scope) : 0;
    if (recordCount === 0) signOut.mutate();
    setUnsyncedCount(recordCount);
  }

  return (
    <Card title={messages.account} testID="account-card">
      <Text tone="muted">{isLive ? messages.lockedWhileLive : messages[STATUS_MESSAGES[status]]}</Text>
      {status !== "signed_in" && (
        <Button
          label={messages.signIn}
          testID="settings-sign-in"
          isDisabled={isLive}
          onPress={() => navigation.navigate("SignIn")}
        />
      )}
      {userId !== null && (
        <Button
          variant="secondary"
          label={messages.signOut}
          testID="sign-out"
          isDisabled={isLive}
          isLoading={signOut.isPending}
          onPress={requestSignOut}
        />
      )}
      <ErrorNotice error={signOut.error} testID="sign-out-error" />
      {unsyncedCount > 0 && (
        <Dialog
          title={messages.signOutTitle}
          message={messages.signOutWarning(unsyncedCount)}
          testID="sign-out-dialog"
          onClose={() => setUnsyncedCount(0)}
        >
          <Button
            variant="destructive"
            label={messages.signOutAnyway}
            testID="sign-out-confirm"
            isLoading={signOut.isPending}
            onPress={() => signOut.mutate(undefined, { onSettled: () => setUnsyncedCount(0) })}
          />
        </Dialog>
      )}
    </Card>
  );
}
