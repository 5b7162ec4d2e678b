import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { Button } from "@/packages/components/button";
import { ErrorNotice } from "@/packages/components/error-notice";
import { Text } from "@/packages/components/text";
import type { Session, SummaryContent } from "@/packages/contract";
import { useMessages } from "@/packages/hooks/use-messages";
import { useSyncStatus } from "@/packages/hooks/use-records";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { summaryCatalogue } from "@/packages/lib/i18n/summary";
import { formatEnglishSummary, listItems, normalizeContent } from "@/packages/lib/summary/content";
import type { UserScope } from "@/packages/lib/sync/user-scope";
import { UpdateSummaryDialog } from "./update-summary-dialog";
import type { SummaryEditor } from "./use-summary-editor";

const SYNC_TONES = { synced: "success", pending: "muted", refused: "error" } as const;

interface SummaryActionsProps {
  scope: UserScope;
  session: Session;
  editor: SummaryEditor;
}

/** Save and Send, in a bar that stays above the keyboard. */
export function SummaryActions({ scope, session, editor }: SummaryActionsProps): ReactElement {
  const { sharing } = useRuntime().services;
  const messages = useMessages(summaryCatalogue);
  const syncStatus = useSyncStatus(scope, session.id);
  const [isUpdateOpen, setIsUpdateOpen] = useState(false);
  const share = useMutation({
    mutationFn: (content: SummaryContent) =>
      sharing.shareText(formatEnglishSummary(content, session.startedAt)),
  });
  const shareSummary = (content: SummaryContent): Promise<void> =>
    share.mutateAsync(content).catch(() => undefined);
  const visibleContent = normalizeContent(editor.content);

  function saveDraft(): Promise<boolean> {
    Keyboard.dismiss();
    return editor.saveDraft();
  }

  /** Returns the English summary as it will be once the draft is saved, or undefined if that is outdated. */
  function getCurrentEnglish(): SummaryContent | undefined {
    if (editor.hasChanges) return editor.lang === "en" ? visibleContent : undefined;
    const summary = editor.getSummary("en");
    return summary?.isOutdated ? undefined : summary;
  }

  async function sendSummary(): Promise<void> {
    const english = getCurrentEnglish();
    if (!(await saveDraft())) return;
    if (english) await shareSummary(english);
    else setIsUpdateOpen(true);
  }

  return (
    <View className="gap-2 border-t border-border px-5 py-2">
      <ErrorNotice error={editor.saveState.error ?? share.error} testID="summary-error" />
      {!editor.hasChanges && (editor.saveState.isSuccess || syncStatus !== "synced") && (
        <Text
          role="status"
          aria-live="polite"
          variant="detail"
          tone={SYNC_TONES[syncStatus]}
          testID="summary-sync-status"
        >
          {messages.syncStatuses[syncStatus]}
        </Text>
      )}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={messages.save}
          testID="summary-save"
          isDisabled={!editor.hasChanges}
          onPress={saveDraft}
        />
        <Button
          label={messages.send}
          testID="summary-send"
          className="flex-1"
          isDisabled={listItems(visibleContent).length === 0}
          isLoading={share.isPending}
          onPress={sendSummary}
        />
      </View>
      {isUpdateOpen && (
        <UpdateSummaryDialog
          scope={scope}
          editor={editor}
          lang="en"
          onSend={shareSummary}
          onClose={() => setIsUpdateOpen(false)}
        />
      )}
    </View>
  );
}
