import type { ReactElement } from "react";
import { Button } from "@/packages/components/button";
import { Dialog } from "@/packages/components/dialog";
import { ErrorNotice } from "@/packages/components/error-notice";
import type { Session } from "@/packages/contract";
import { useLive } from "@/packages/hooks/use-live";
import { useMessages } from "@/packages/hooks/use-messages";
import { useDeleteRecord } from "@/packages/hooks/use-records";
import { recordsCatalogue } from "@/packages/lib/i18n/records";
import type { UserScope } from "@/packages/lib/sync/user-scope";

interface DeleteRecordDialogProps {
  scope: UserScope;
  session: Session;
  onCancel(): void;
  onDeleted(): void;
}

export function DeleteRecordDialog({
  scope,
  session,
  onCancel,
  onDeleted,
}: DeleteRecordDialogProps): ReactElement {
  const messages = useMessages(recordsCatalogue);
  const deletion = useDeleteRecord(scope, session.id);
  const isLive = useLive(({ status, sessionId }) => status !== "idle" && sessionId === session.id);
  return (
    <Dialog
      title={messages.deleteTitle}
      message={isLive ? messages.deleteWhileLive : messages.deleteWarning(session.title || messages.untitled)}
      testID="delete-record-dialog"
      onClose={onCancel}
    >
      <ErrorNotice error={deletion.error} testID="delete-record-error" />
      <Button
        variant="destructive"
        label={messages.delete}
        testID="delete-record-confirm"
        isDisabled={isLive}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
      />
    </Dialog>
  );
}
