import { useFocusEffect } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useCallback, type ReactElement } from "react";
import { Button } from "@/packages/components/button";
import { EmptyState } from "@/packages/components/empty-state";
import { ErrorNotice } from "@/packages/components/error-notice";
import { Notice } from "@/packages/components/notice";
import { Screen, ScreenBody } from "@/packages/components/screen";
import { useAuth } from "@/packages/hooks/use-auth";
import { useIsLive } from "@/packages/hooks/use-live";
import { useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { accountCatalogue } from "@/packages/lib/i18n/account";
import { PrivacyLink } from "../privacy/privacy-link";
import { useAppNavigation } from "../routes";

export function SignInScreen(): ReactElement {
  const navigation = useAppNavigation();
  const messages = useMessages(accountCatalogue);
  const { status } = useAuth();
  const isLive = useIsLive();
  const {
    mutate: signIn,
    reset: resetSignIn,
    isPending,
    error,
  } = useMutation({ mutationFn: useRuntime().signIn });

  useFocusEffect(
    useCallback(() => {
      if (status === "signed_in") navigation.goBack();
      return resetSignIn;
    }, [status, navigation, resetSignIn]),
  );

  return (
    <Screen testID="sign-in-screen" title={messages.signIn} onBack={navigation.goBack}>
      <ScreenBody>
        {status === "expired" && (
          <Notice tone="warning" message={messages.expired} testID="sign-in-expired" />
        )}
        <EmptyState
          icon="forum"
          title={messages.signInTitle}
          message={messages.signInBenefit}
          testID="sign-in-benefit"
        />
        {isLive && <Notice message={messages.lockedWhileLive} testID="sign-in-locked" />}
        <ErrorNotice error={error} testID="sign-in-error" />
        <Button
          label={messages.signInAction}
          testID="sign-in-provider"
          isDisabled={isLive}
          isLoading={isPending}
          onPress={signIn}
        />
        <PrivacyLink variant="plain" testID="sign-in-privacy" />
      </ScreenBody>
    </Screen>
  );
}
