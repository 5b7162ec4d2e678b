import { useState, type PropsWithChildren, type ReactElement } from "react";
import { Button } from "@/packages/components/button";
import { EmptyState } from "@/packages/components/empty-state";
import { QueryFallback } from "@/packages/components/query-fallback";
import { Screen } from "@/packages/components/screen";
import type { Session } from "@/packages/contract";
import { useUserScope } from "@/packages/hooks/use-auth";
import { useMessages } from "@/packages/hooks/use-messages";
import { useIsOnline } from "@/packages/hooks/use-online";
import { useRecord } from "@/packages/hooks/use-records";
import { getErrorCode } from "@/packages/lib/api/request-error";
import { errorCatalogue } from "@/packages/lib/i18n/errors";
import { recordsCatalogue } from "@/packages/lib/i18n/records";
import type { UserScope } from "@/packages/lib/sync/user-scope";
import { DeleteRecordDialog } from "../records/delete-record-dialog";
import { useAppNavigation, type RouteProps } from "../routes";
import { SignInPrompt } from "../sign-in/sign-in-prompt";
import { RecordView } from "./record-view";

function FallbackScreen({ children }: PropsWithChildren): ReactElement {
  const navigation = useAppNavigation();
  const messages = useMessages(recordsCatalogue);
  return (
    <Screen testID="session-detail-screen" title={messages.untitled} onBack={navigation.goBack}>
      {children}
    </Screen>
  );
}

function UserRecord({ scope, sessionId }: { scope: UserScope; sessionId: string }): ReactElement {
  const navigation = useAppNavigation();
  const messages = useMessages(recordsCatalogue);
  const errorMessages = useMessages(errorCatalogue);
  const { detail, query } = useRecord(scope, sessionId);
  const isServerReachable =
    useIsOnline() && getErrorCode(query.failureReason ?? query.error) !== "network_error";
  const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);

  function openRecords(): void {
    setSessionToDelete(null);
    navigation.navigate("Records");
  }

  return (
    <>
      {detail ? (
        <RecordView
          scope={scope}
          detail={detail}
          isServerReachable={isServerReachable}
          onDelete={() => setSessionToDelete(detail.session)}
        />
      ) : (
        <FallbackScreen>
          {detail === undefined ? (
            <QueryFallback query={query} />
          ) : (
            <EmptyState icon="search-off" title={errorMessages.not_found} testID="record-missing">
              <Button
                label={messages.goToRecords}
                testID="open-records"
                className="min-w-40"
                onPress={openRecords}
              />
            </EmptyState>
          )}
        </FallbackScreen>
      )}
      {sessionToDelete && (
        <DeleteRecordDialog
          scope={scope}
          session={sessionToDelete}
          onCancel={() => setSessionToDelete(null)}
          onDeleted={openRecords}
        />
      )}
    </>
  );
}

export function SessionDetailScreen({ route }: RouteProps<"SessionDetail">): ReactElement {
  const scope = useUserScope();
  if (scope) return <UserRecord key={scope.userId} scope={scope} sessionId={route.params.sessionId} />;
  return (
    <FallbackScreen>
      <SignInPrompt />
    </FallbackScreen>
  );
}
