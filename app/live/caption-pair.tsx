import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { CaptionText } from "@/packages/components/caption-text";
import type { Caption } from "@/packages/lib/live/types";
import type { CaptionSize } from "@/packages/lib/settings-store";
import { CAPTION_POINTS } from "@/theme.config";

/** Screen margins plus the gap between the columns. */
const HORIZONTAL_SPACING_POINTS = 52;
const TRANSLATION_COLUMN_FRACTION = 2 / 3;
/** By source language: five Chinese characters, or one long English word. */
const MIN_TRANSLATION_EMS = { en: 5, zh: 6 };

/** The large translation, with the original beside it, or below it where the column would be too narrow. */
export function CaptionPair({ caption, size }: { caption: Caption; size: CaptionSize }): ReactElement {
  const columnWidth = (useSafeAreaFrame().width - HORIZONTAL_SPACING_POINTS) * TRANSLATION_COLUMN_FRACTION;
  const fontPoints = CAPTION_POINTS[size] * useWindowDimensions().fontScale;
  const isSideBySide = columnWidth >= fontPoints * MIN_TRANSLATION_EMS[caption.srcLang];
  const isHeard = caption.kind === "heard";
  if (caption.state === "failed")
    return <CaptionText text={caption.srcText} size={size} scale="medium" testID="caption-original" />;
  return (
    <View className={cx(isSideBySide ? "flex-row gap-3" : "gap-1")}>
      <View className={cx(isSideBySide && "flex-[2]")}>
        <CaptionText
          text={caption.dstText || "…"}
          size={size}
          scale="large"
          isMuted={caption.state !== "final"}
          testID="caption-translation"
        />
      </View>
      <View className={cx(isSideBySide && "flex-1 pt-1.5")}>
        <CaptionText
          text={caption.srcText}
          size={size}
          scale={isHeard ? "small" : "medium"}
          isMuted={isHeard || caption.state === "draft"}
          testID="caption-original"
        />
      </View>
    </View>
  );
}
