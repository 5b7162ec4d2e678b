import type { ReactElement } from "react";
import { Button } from "@/packages/components/button";
import { EmptyState } from "@/packages/components/empty-state";
import { ErrorNotice } from "@/packages/components/error-notice";
import type { Session } from "@/packages/contract";
import { useMessages } from "@/packages/hooks/use-messages";
import { useRetrySummary } from "@/packages/hooks/use-records";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { recordsCatalogue } from "@/packages/lib/i18n/records";
import { summaryCatalogue } from "@/packages/lib/i18n/summary";
import type { UserScope } from "@/packages/lib/sync/user-scope";

interface SummaryStatusProps {
  scope: UserScope;
  session: Session;
  isServerReachable: boolean;
}

/** Explains why `session` has no current summary. */
export function SummaryStatus({ scope, session, isServerReachable }: SummaryStatusProps): ReactElement {
  const messages = useMessages(summaryCatalogue);
  const commonMessages = useMessages(commonCatalogue);
  const title = useMessages(recordsCatalogue).statuses[session.status];
  const retry = useRetrySummary(scope, session.id);

  switch (session.status) {
    case "live":
      return <EmptyState icon="mic" title={title} message={messages.liveMessage} testID="summary-live" />;
    case "summarising":
      return (
        <EmptyState
          icon={isServerReachable ? undefined : "cloud-off"}
          title={title}
          message={isServerReachable ? messages.summarisingMessage : messages.offlineMessage}
          testID="summary-summarising"
        />
      );
    case "summary_failed":
      return (
        <EmptyState
          icon="error-outline"
          title={title}
          message={messages.failedMessage}
          testID="summary-failed"
        >
          <ErrorNotice error={retry.error} testID="summary-retry-error" />
          <Button
            label={commonMessages.retry}
            testID="summary-retry"
            className="min-w-40"
            isLoading={retry.isPending}
            onPress={retry.mutate}
          />
        </EmptyState>
      );
    case "ready":
      return (
        <EmptyState
          icon="short-text"
          title={messages.tooShortTitle}
          message={messages.tooShortMessage}
          testID="summary-too-short"
        />
      );
  }
}
