import type { ReactElement } from "react";
import { View } from "react-native";
import { Notice } from "@/packages/components/notice";
import { Text } from "@/packages/components/text";
import type { Language } from "@/packages/contract";
import { liveCatalogue } from "@/packages/lib/i18n/live";

interface MarkerRowProps {
  type: "dropped_audio" | "divider";
  language: Language;
}

export function MarkerRow({ type, language }: MarkerRowProps): ReactElement {
  const messages = liveCatalogue[language];
  return type === "dropped_audio" ? (
    <View className="px-2 py-1">
      <Notice tone="warning" icon="hearing-disabled" message={messages.droppedAudio} testID="dropped-audio" />
    </View>
  ) : (
    <View testID="session-divider" className="flex-row items-center gap-3 px-5 py-3">
      <View className="h-px flex-1 bg-border" />
      <Text variant="detail" tone="muted">
        {messages.divider}
      </Text>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}
