import type { PropsWithChildren, ReactElement } from "react";
import { Modal, ScrollView, View } from "react-native";
import { useMessages } from "@/packages/hooks/use-messages";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { Button } from "./button";
import { Text } from "./text";

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** The closing button gets the test id `${testID}-close`. */
  testID: string;
  /** Defaults to "Cancel". */
  closeLabel?: string;
  onClose: () => void;
}

/** Open while mounted. `children`, such as a confirming `Button`, come before the closing button. */
export function Dialog({ title, message, testID, closeLabel, onClose, children }: DialogProps): ReactElement {
  const messages = useMessages(commonCatalogue);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View className="flex-1 items-center justify-center bg-scrim px-5 py-16">
        <View testID={testID} className="max-h-full w-full max-w-sm rounded-2xl bg-surface">
          <ScrollView contentContainerClassName="gap-3 p-5">
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text tone="muted">{message}</Text>}
            {children}
            <Button
              variant="secondary"
              label={closeLabel ?? messages.cancel}
              testID={`${testID}-close`}
              onPress={onClose}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
