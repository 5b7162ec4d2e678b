import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useLive } from "@/packages/hooks/use-live";
import { useMessages } from "@/packages/hooks/use-messages";
import { liveCatalogue } from "@/packages/lib/i18n/live";

const MIN_BAR_HEIGHT = 6;
const BAR_RANGES = [12, 22, 30, 22, 12];
/** Quantised, so that steady room noise causes no render. */
const LEVEL_STEP_COUNT = 8;

export function LevelMeter(): ReactElement {
  const messages = useMessages(liveCatalogue);
  const isListening = useLive(({ status }) => status === "listening");
  const level = useLive(({ inputLevel }) => Math.round(inputLevel * LEVEL_STEP_COUNT) / LEVEL_STEP_COUNT);
  return (
    <View
      accessible
      role="img"
      aria-label={messages.inputLevel}
      testID="level-meter"
      className="h-12 flex-row items-center gap-1"
    >
      {BAR_RANGES.map((range, index) => (
        <View
          key={index}
          className={cx("w-1.5 rounded-full", isListening ? "bg-success" : "bg-border")}
          style={{ height: MIN_BAR_HEIGHT + range * level }}
        />
      ))}
    </View>
  );
}
