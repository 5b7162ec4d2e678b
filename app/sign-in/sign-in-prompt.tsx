import type { ReactElement } from "react";
import { Button } from "@/packages/components/button";
import { EmptyState } from "@/packages/components/empty-state";
import { ScreenBody } from "@/packages/components/screen";
import { Spinner } from "@/packages/components/spinner";
import { useAuth } from "@/packages/hooks/use-auth";
import { useMessages } from "@/packages/hooks/use-messages";
import { accountCatalogue } from "@/packages/lib/i18n/account";
import { useAppNavigation } from "../routes";

/** The body of a screen that needs an account, while none is signed in. */
export function SignInPrompt(): ReactElement {
  const navigation = useAppNavigation();
  const messages = useMessages(accountCatalogue);
  const { status } = useAuth();
  if (status === "loading") return <Spinner size="large" />;
  return (
    <ScreenBody>
      <EmptyState
        icon="lock-outline"
        title={messages.signInTitle}
        message={status === "expired" ? messages.expired : messages.signInBenefit}
        testID="sign-in-prompt"
      >
        <Button
          label={messages.signIn}
          testID="prompt-sign-in"
          className="min-w-40"
          onPress={() => navigation.navigate("SignIn")}
        />
      </EmptyState>
    </ScreenBody>
  );
}
