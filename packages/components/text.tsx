import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

const textVariants = cva("", {
  variants: {
    variant: {
      title: "text-3xl font-bold",
      heading: "text-xl font-semibold",
      label: "text-base font-semibold",
      body: "text-base",
      detail: "text-sm",
    },
    tone: {
      foreground: "text-foreground",
      muted: "text-muted",
      primary: "text-primary",
      "on-accent": "text-on-accent",
      success: "text-success",
      warning: "text-warning",
      error: "text-error",
    },
  },
  defaultVariants: { variant: "body", tone: "foreground" },
});

/** `variant={null}` leaves the size to `className`. */
export type TextProps = NativeTextProps & VariantProps<typeof textVariants>;

export function Text({ variant, tone, className, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      className={textVariants({ variant, tone, className })}
      style={[{ fontVariant: ["tabular-nums"] }, style]}
      {...props}
    />
  );
}
