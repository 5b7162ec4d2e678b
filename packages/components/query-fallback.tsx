import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useMessages } from "@/packages/hooks/use-messages";
import { getErrorCode } from "@/packages/lib/api/request-error";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { errorCatalogue } from "@/packages/lib/i18n/errors";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface QueryFallbackProps {
  query: Pick<UseQueryResult, "error" | "fetchStatus"> & { refetch(): unknown };
}

/** The loading, offline or error state of a query that has no data. An offline query resumes by itself. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const messages = useMessages(commonCatalogue);
  const errorMessages = useMessages(errorCatalogue);
  if (query.fetchStatus === "paused") {
    return <EmptyState icon="cloud-off" title={errorMessages.network_error} testID="query-offline" />;
  }
  if (!query.error || query.fetchStatus === "fetching")
    return <EmptyState title={messages.loading} testID="query-loading" />;
  return (
    <EmptyState icon="error-outline" title={errorMessages[getErrorCode(query.error)]} testID="query-error">
      <Button label={messages.retry} testID="query-retry" className="min-w-40" onPress={query.refetch} />
    </EmptyState>
  );
}
