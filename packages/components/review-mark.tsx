import type { ReactElement } from "react";
import { View } from "react-native";
import type { Language } from "@/packages/contract";
import { useLanguage } from "@/packages/hooks/use-messages";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { Icon } from "./icon";
import { Text } from "./text";

/** Marks a `needsReview` line. `language` defaults to the interface language. */
export function ReviewMark({ language }: { language?: Language }): ReactElement {
  const interfaceLanguage = useLanguage();
  return (
    <View
      testID="review-mark"
      className="max-w-full flex-row items-center gap-2 self-start rounded-lg border border-warning bg-warning-tint px-2 py-1"
    >
      <Icon name="warning-amber" tone="warning" size={20} />
      <Text variant="label" tone="warning" className="shrink">
        {commonCatalogue[language ?? interfaceLanguage].needsReview}
      </Text>
    </View>
  );
}
