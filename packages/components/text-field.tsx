import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { usePalette } from "@/packages/hooks/use-palette";
import { Text } from "./text";

interface TextFieldProps extends TextInputProps {
  label: string;
  testID: string;
  /** Keeps the label for screen readers only, where a heading already names the field. */
  isLabelHidden?: boolean;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  className,
  ...props
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <View className={cx("gap-1", className)}>
      {!isLabelHidden && (
        <Text variant="detail" tone="muted">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        className={cx(
          "min-h-12 rounded-xl border bg-background px-3 py-3 text-base text-foreground",
          error ? "border-error" : "border-border",
        )}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" variant="detail" tone="error">
          {error}
        </Text>
      )}
    </View>
  );
}
