import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Text } from "./text";

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** Each option gets the test id `${testID}-${value}`. */
  testID: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  testID,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row overflow-hidden rounded-xl border border-border bg-background"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            testID={`${testID}-${option.value}`}
            onPress={() => onChange(option.value)}
            className={cx(
              "min-h-12 flex-1 items-center justify-center px-1 active:opacity-70",
              isSelected && "bg-primary",
            )}
          >
            <Text variant="label" tone={isSelected ? "on-accent" : "foreground"} className="text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
