import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/packages/components/button";
import { Dialog } from "@/packages/components/dialog";
import { Notice } from "@/packages/components/notice";
import { useMessages } from "@/packages/hooks/use-messages";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { errorCatalogue } from "@/packages/lib/i18n/errors";
import { recordsCatalogue } from "@/packages/lib/i18n/records";
import type { WriteQueue } from "@/packages/lib/sync/write-queue";

/** Stays until the user retries or discards the writes that the server refused. */
export function RefusedWritesNotice({ writeQueue }: { writeQueue: WriteQueue }): ReactElement | null {
  const messages = useMessages(recordsCatalogue);
  const commonMessages = useMessages(commonCatalogue);
  const errorMessages = useMessages(errorCatalogue);
  const refusalCode = useStore(
    writeQueue.store,
    ({ entries }) => entries.find((entry) => entry.refusalCode)?.refusalCode,
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!refusalCode) return null;

  function discardWrites(): void {
    setIsDialogOpen(false);
    void writeQueue.discardRefusedWrites();
  }

  return (
    <Notice
      tone="error"
      icon="sync-problem"
      message={messages.refused(errorMessages[refusalCode])}
      testID="refused-writes"
    >
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          label={commonMessages.retry}
          testID="refused-retry"
          className="grow"
          onPress={writeQueue.retryRefusedWrites}
        />
        <Button
          variant="destructive-outline"
          label={messages.discardChanges}
          testID="refused-discard"
          className="grow"
          onPress={() => setIsDialogOpen(true)}
        />
      </View>
      {isDialogOpen && (
        <Dialog
          title={messages.discardTitle}
          message={messages.discardWarning}
          testID="refused-dialog"
          onClose={() => setIsDialogOpen(false)}
        >
          <Button
            variant="destructive"
            label={messages.discardChanges}
            testID="refused-discard-confirm"
            onPress={discardWrites}
          />
        </Dialog>
      )}
    </Notice>
  );
}
