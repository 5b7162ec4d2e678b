import { useState, type ReactElement } from "react";
import { IconButton } from "@/packages/components/icon-button";
import { Screen, ScreenBody } from "@/packages/components/screen";
import { Text } from "@/packages/components/text";
import type { Language, SessionDetail } from "@/packages/contract";
import { useMessages } from "@/packages/hooks/use-messages";
import { recordsCatalogue } from "@/packages/lib/i18n/records";
import type { UserScope } from "@/packages/lib/sync/user-scope";
import { useSessionSubtitle } from "../records/use-session-subtitle";
import { useAppNavigation } from "../routes";
import { DetailTabs, type DetailTab } from "./detail-tabs";
import { SummaryActions } from "./summary-actions";
import { SummaryForm } from "./summary-form";
import { SummaryStatus } from "./summary-status";
import { Transcript } from "./transcript";
import { UnsavedChangesDialog } from "./unsaved-changes-dialog";
import { useSummaryEditor } from "./use-summary-editor";

/** Where the user goes from a draft: the previous screen or the other language. */
type Destination = "back" | Language;

interface RecordViewProps {
  scope: UserScope;
  detail: SessionDetail;
  isServerReachable: boolean;
  onDelete(): void;
}

export function RecordView({ scope, detail, isServerReachable, onDelete }: RecordViewProps): ReactElement {
  const { session, lines, summaries } = detail;
  const navigation = useAppNavigation();
  const messages = useMessages(recordsCatalogue);
  const subtitle = useSessionSubtitle(session);
  const editor = useSummaryEditor(scope, detail);
  const [tab, setTab] = useState<DetailTab>("summary");
  const [pendingDestination, setPendingDestination] = useState<Destination | null>(null);
  const hasSummary = summaries.length > 0 || editor.hasChanges;

  function openDestination(destination: Destination): void {
    setPendingDestination(null);
    if (destination === "back") navigation.goBack();
    else editor.selectLanguage(destination);
  }

  function requestDestination(destination: Destination): void {
    if (editor.hasChanges) return setPendingDestination(destination);
    editor.discardDraft();
    openDestination(destination);
  }

  return (
    <Screen
      testID="session-detail-screen"
      title={session.title || messages.untitled}
      onBack={() => requestDestination("back")}
      actions={
        <IconButton
          icon="delete-outline"
          tone="error"
          label={messages.deleteRecord}
          testID="delete-record"
          onPress={onDelete}
        />
      }
    >
      <DetailTabs value={tab} onChange={setTab} />
      {tab === "transcript" ? (
        <Transcript lines={lines} />
      ) : (
        <>
          <ScreenBody>
            <Text variant="detail" tone="muted" className="mt-1">
              {subtitle}
            </Text>
            {(!hasSummary || session.status !== "ready") && (
              <SummaryStatus scope={scope} session={session} isServerReachable={isServerReachable} />
            )}
            {hasSummary && (
              <SummaryForm scope={scope} editor={editor} onSelectLanguage={requestDestination} />
            )}
          </ScreenBody>
          {hasSummary && <SummaryActions scope={scope} session={session} editor={editor} />}
        </>
      )}
      {pendingDestination && (
        <UnsavedChangesDialog
          editor={editor}
          onResolved={() => openDestination(pendingDestination)}
          onCancel={() => setPendingDestination(null)}
        />
      )}
    </Screen>
  );
}
