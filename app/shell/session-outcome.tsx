import { useEffect, useState, type ReactElement } from "react";
import { Button } from "@/packages/components/button";
import { Dialog } from "@/packages/components/dialog";
import { useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { errorCatalogue } from "@/packages/lib/i18n/errors";
import { liveCatalogue } from "@/packages/lib/i18n/live";
import { useAppNavigation } from "../routes";

/** Opens what follows a session, whichever screen is showing when it ends. */
export function SessionOutcome(): ReactElement | null {
  const { live, authStore, settingsStore } = useRuntime();
  const navigation = useAppNavigation();
  const messages = useMessages(liveCatalogue);
  const errorMessages = useMessages(errorCatalogue);
  const [dialog, setDialog] = useState<"guest" | "session_limit" | null>(null);
  const closeProps = { closeLabel: useMessages(commonCatalogue).dismiss, onClose: () => setDialog(null) };

  useEffect(
    () =>
      live.store.subscribe(({ outcome }, previous) => {
        if (!outcome || outcome === previous.outcome) return;
        const { reason, sessionId, lineCount } = outcome;
        if (sessionId && lineCount > 0) {
          const { status } = authStore.getState();
          if (status === "signed_in") navigation.navigate("SessionDetail", { sessionId });
          if (
            status === "guest" &&
            reason !== "quota_exhausted" &&
            !settingsStore.getState().hasSeenGuestNotice
          ) {
            settingsStore.setState({ hasSeenGuestNotice: true });
            setDialog("guest");
          }
        }
        if (reason === "quota_exhausted") navigation.navigate("Paywall");
        if (reason === "unauthorized") navigation.navigate("SignIn");
        if (reason === "session_limit_reached") setDialog("session_limit");
      }),
    [live, authStore, settingsStore, navigation],
  );

  if (dialog === "session_limit") {
    return (
      <Dialog
        title={messages.sessionLimitTitle}
        message={errorMessages.session_limit_reached}
        testID="session-limit"
        {...closeProps}
      />
    );
  }
  if (dialog !== "guest") return null;
  return (
    <Dialog
      title={messages.guestNoticeTitle}
      message={messages.guestNotice}
      testID="guest-notice"
      {...closeProps}
    >
      <Button
        label={messages.signIn}
        testID="guest-notice-sign-in"
        onPress={() => {
          setDialog(null);
          navigation.navigate("SignIn");
        }}
      />
    </Dialog>
  );
}
