import type { ReactElement } from "react";
import { Button } from "@/packages/components/button";
import { Dialog } from "@/packages/components/dialog";
import { ErrorNotice } from "@/packages/components/error-notice";
import { useMessages } from "@/packages/hooks/use-messages";
import { recordsCatalogue } from "@/packages/lib/i18n/records";
import { summaryCatalogue } from "@/packages/lib/i18n/summary";
import type { SummaryEditor } from "./use-summary-editor";

interface UnsavedChangesDialogProps {
  editor: SummaryEditor;
  /** Called once the draft is saved or discarded. */
  onResolved(): void;
  onCancel(): void;
}

export function UnsavedChangesDialog({
  editor,
  onResolved,
  onCancel,
}: UnsavedChangesDialogProps): ReactElement {
  const messages = useMessages(summaryCatalogue);
  const { discardChanges } = useMessages(recordsCatalogue);

  async function saveDraft(): Promise<void> {
    if (await editor.saveDraft()) onResolved();
  }

  function discardDraft(): void {
    editor.discardDraft();
    onResolved();
  }

  return (
    <Dialog
      title={messages.unsavedTitle}
      closeLabel={messages.keepEditing}
      testID="unsaved-dialog"
      onClose={onCancel}
    >
      <ErrorNotice error={editor.saveState.error} testID="unsaved-error" />
      <Button
        label={messages.save}
        testID="unsaved-save"
        isLoading={editor.saveState.isPending}
        onPress={saveDraft}
      />
      <Button
        variant="destructive-outline"
        label={discardChanges}
        testID="unsaved-discard"
        onPress={discardDraft}
      />
    </Dialog>
  );
}
