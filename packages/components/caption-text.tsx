import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText } from "react-native";
import { splitQuantitySpans } from "@/packages/lib/quantity-spans";
import type { CaptionSize } from "@/packages/lib/settings-store";
import { Text } from "./text";

const SCALE_VARIANTS = {
  large: cva("font-medium", {
    variants: {
      size: { S: "text-caption-s", M: "text-caption-m", L: "text-caption-l", XL: "text-caption-xl" },
    },
  }),
  medium: cva("", { variants: { size: { S: "text-base", M: "text-xl", L: "text-2xl", XL: "text-3xl" } } }),
  small: cva("", { variants: { size: { S: "text-sm", M: "text-sm", L: "text-base", XL: "text-lg" } } }),
};

interface CaptionTextProps {
  text: string;
  size: CaptionSize;
  /** `large` is the caption size itself; the other two grow with it. */
  scale: keyof typeof SCALE_VARIANTS;
  isMuted?: boolean;
  testID: string;
}

export function CaptionText({ text, size, scale, isMuted, testID }: CaptionTextProps): ReactElement {
  return (
    <Text
      variant={null}
      tone={isMuted ? "muted" : "foreground"}
      testID={testID}
      className={SCALE_VARIANTS[scale]({ size })}
    >
      {scale === "small"
        ? text
        : splitQuantitySpans(text).map((span, index) =>
            span.isQuantity ? (
              <NativeText key={index} testID="quantity" className="font-bold underline">
                {span.text}
              </NativeText>
            ) : (
              span.text
            ),
          )}
    </Text>
  );
}
