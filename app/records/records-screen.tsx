import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/packages/components/button";
import { EmptyState } from "@/packages/components/empty-state";
import { ErrorNotice } from "@/packages/components/error-notice";
import { Notice } from "@/packages/components/notice";
import { QueryFallback } from "@/packages/components/query-fallback";
import { Screen } from "@/packages/components/screen";
import { useMessages } from "@/packages/hooks/use-messages";
import { useIsOnline } from "@/packages/hooks/use-online";
import { useUserScope } from "@/packages/hooks/use-auth";
import { useRecordList } from "@/packages/hooks/use-records";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { recordsCatalogue } from "@/packages/lib/i18n/records";
import type { UserScope } from "@/packages/lib/sync/user-scope";
import { useAppNavigation } from "../routes";
import { SignInPrompt } from "../sign-in/sign-in-prompt";
import { RecordList } from "./record-list";
import { RefusedWritesNotice } from "./refused-writes-notice";

function UserRecords({ scope }: { scope: UserScope }): ReactElement {
  const navigation = useAppNavigation();
  const messages = useMessages(recordsCatalogue);
  const isOnline = useIsOnline();
  const { sessions, query } = useRecordList(scope);

  async function refreshRecords(): Promise<void> {
    scope.synchronize();
    if (isOnline) await query.refetch();
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const header = (
    <View className="gap-3">
      {isOnline ? (
        query.data !== undefined && <ErrorNotice error={query.error} testID="records-error" />
      ) : (
        <Notice tone="muted" icon="cloud-off" message={messages.offline} testID="records-offline" />
      )}
      <RefusedWritesNotice writeQueue={scope.writeQueue} />
    </View>
  );
  const nextPageButton = (
    <Button
      variant="plain"
      label={messages.loadMore}
      testID="records-load-more"
      isDisabled={!isOnline}
      isLoading={query.isFetchingNextPage}
      onPress={loadNextPage}
    />
  );
  const emptyState = (
    <EmptyState
      icon="forum"
      title={messages.emptyTitle}
      message={messages.emptyMessage}
      testID="records-empty"
    >
      <Button
        label={messages.goToLive}
        testID="records-open-live"
        className="min-w-40"
        onPress={() => navigation.navigate("Live")}
      />
    </EmptyState>
  );

  return (
    <RecordList
      scope={scope}
      sessions={sessions}
      header={header}
      footer={query.hasNextPage ? nextPageButton : null}
      emptyState={query.data === undefined ? <QueryFallback query={query} /> : emptyState}
      onOpen={(sessionId) => navigation.navigate("SessionDetail", { sessionId })}
      onRefresh={refreshRecords}
      onEndReached={loadNextPage}
    />
  );
}

export function RecordsScreen(): ReactElement {
  const messages = useMessages(commonCatalogue);
  const scope = useUserScope();
  return (
    <Screen testID="records-screen" title={messages.records}>
      {scope ? <UserRecords key={scope.userId} scope={scope} /> : <SignInPrompt />}
    </Screen>
  );
}
