import { useMutation } from "@tanstack/react-query";
import axios from "axios";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Button } from "@/packages/components/button";
import { Dialog } from "@/packages/components/dialog";
import { Notice } from "@/packages/components/notice";
import { SegmentedControl } from "@/packages/components/segmented-control";
import { Text } from "@/packages/components/text";
import { TextField } from "@/packages/components/text-field";
import { useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { devCatalogue } from "./catalogue";
import { devOptionsStore, PURCHASE_OUTCOMES } from "./dev-options";

export function DevToolsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { services, credentials, queryClient } = useRuntime();
  const messages = useMessages(devCatalogue);
  const options = useStore(devOptionsStore);
  const quotaReset = useMutation({
    mutationFn: async () => {
      const headers = { Authorization: `Bearer ${await credentials.getToken()}` };
      await axios.post(`${services.apiUrl}/dev/usage`, { usedSeconds: 0 }, { headers });
      await queryClient.invalidateQueries();
    },
    onSuccess: onClose,
  });
  return (
    <Dialog
      title={messages.title}
      closeLabel={useMessages(commonCatalogue).done}
      testID="dev-tools"
      onClose={onClose}
    >
      <TextField
        label={messages.subject}
        testID="dev-subject"
        autoCapitalize="none"
        value={options.subject}
        onChangeText={(subject) => devOptionsStore.setState({ subject })}
      />
      <Text variant="detail" tone="muted">
        {messages.purchaseOutcome}
      </Text>
      <SegmentedControl
        label={messages.purchaseOutcome}
        testID="dev-purchase"
        options={PURCHASE_OUTCOMES.map((value) => ({ value, label: messages.purchaseOutcomes[value] }))}
        value={options.purchaseOutcome}
        onChange={(purchaseOutcome) => devOptionsStore.setState({ purchaseOutcome })}
      />
      {quotaReset.error && <Notice tone="error" message={quotaReset.error.message} testID="dev-error" />}
      <Button
        variant="secondary"
        icon="restart-alt"
        label={messages.resetQuota}
        testID="dev-reset-quota"
        isLoading={quotaReset.isPending}
        onPress={quotaReset.mutate}
      />
    </Dialog>
  );
}
