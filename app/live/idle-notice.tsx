import type { ReactElement } from "react";
import { Button } from "@/packages/components/button";
import { Notice } from "@/packages/components/notice";
import { ProgressBar } from "@/packages/components/progress-bar";
import { useAccount } from "@/packages/hooks/use-account";
import { useAvailability } from "@/packages/hooks/use-health";
import { useLive } from "@/packages/hooks/use-live";
import { useLanguage } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { errorCatalogue } from "@/packages/lib/i18n/errors";
import { liveCatalogue } from "@/packages/lib/i18n/live";
import { StoppedNotice } from "./session-notice";

/** Explains why Start is disabled, or else why the last session ended. */
export function IdleNotice(): ReactElement {
  const { systemLinks } = useRuntime().services;
  const language = useLanguage();
  const messages = liveCatalogue[language];
  const errorMessages = errorCatalogue[language];
  const { status, downloadProgress } = useAvailability();
  const reason = useLive(({ outcome }) => outcome?.reason);
  const hasQuota = (useAccount().data?.remainingSeconds ?? 0) > 0;

  if (status === "offline") {
    return (
      <Notice isLarge tone="warning" icon="wifi-off" message={messages.offline} testID="notice-offline" />
    );
  }
  if (status === "failed") {
    return (
      <Notice
        tone="error"
        icon="error-outline"
        message={errorMessages.engine_unavailable}
        testID="notice-failed"
      />
    );
  }
  if (status === "preparing") {
    const isDownloading = downloadProgress !== undefined;
    return (
      <Notice
        icon="hourglass-top"
        message={
          isDownloading ? messages.formatDownload(Math.floor(downloadProgress * 100)) : messages.preparing
        }
        testID="notice-preparing"
      >
        {isDownloading && <ProgressBar label={messages.preparing} fraction={downloadProgress} />}
      </Notice>
    );
  }
  if (reason === "permission_denied") {
    return (
      <Notice tone="warning" icon="mic-off" message={messages.permissionDenied} testID="notice-permission">
        <Button
          variant="secondary"
          label={messages.openSystemSettings}
          testID="open-system-settings"
          onPress={() => void systemLinks.openAppSettings()}
        />
      </Notice>
    );
  }
  if (!reason || reason === "stopped" || (reason === "quota_exhausted" && hasQuota)) {
    return <StoppedNotice language={language} />;
  }
  const message = reason === "microphone_failed" ? messages.microphoneFailed : errorMessages[reason];
  return <Notice isLarge tone="warning" icon="mic-off" message={message} testID="notice-ended" />;
}
