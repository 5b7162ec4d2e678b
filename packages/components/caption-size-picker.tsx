import type { ReactElement } from "react";
import { View } from "react-native";
import { useMessages } from "@/packages/hooks/use-messages";
import { useSetting } from "@/packages/hooks/use-settings";
import { settingsCatalogue } from "@/packages/lib/i18n/settings";
import { captionSizeSchema } from "@/packages/lib/settings-store";
import { CaptionText } from "./caption-text";
import { SegmentedControl } from "./segmented-control";

export function CaptionSizePicker(): ReactElement {
  const messages = useMessages(settingsCatalogue);
  const [size, setSize] = useSetting("captionSize");
  return (
    <>
      <View className="min-h-20 items-center justify-center rounded-xl bg-background">
        <CaptionText text="饭后服用" size={size} scale="large" testID="caption-preview" />
      </View>
      <SegmentedControl
        label={messages.captionSize}
        testID="caption-size"
        options={captionSizeSchema.options.map((value) => ({ value, label: messages.captionSizes[value] }))}
        value={size}
        onChange={setSize}
      />
    </>
  );
}
