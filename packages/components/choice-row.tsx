import { cx } from "class-variance-authority";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

interface ChoiceRowProps {
  label: string;
  description?: string;
  testID: string;
  isSelected: boolean;
  onSelect: () => void;
  role?: "radio" | "checkbox";
  /** A separate control at the end of the row. */
  accessory?: ReactNode;
}

const ICONS = {
  radio: { selected: "check-circle", unselected: "radio-button-unchecked" },
  checkbox: { selected: "check-box", unselected: "check-box-outline-blank" },
} as const;

export function ChoiceRow({
  label,
  description,
  testID,
  isSelected,
  onSelect,
  role = "radio",
  accessory,
}: ChoiceRowProps): ReactElement {
  return (
    <View
      className={cx(
        "flex-row items-center rounded-xl border",
        isSelected ? "border-primary bg-primary-tint" : "border-border bg-background",
      )}
    >
      <Pressable
        role={role}
        aria-checked={isSelected}
        aria-label={description ? `${label}, ${description}` : label}
        testID={testID}
        onPress={() => onSelect()}
        className="min-h-12 flex-1 flex-row items-center gap-3 px-3 py-2 active:opacity-70"
      >
        <Icon
          name={ICONS[role][isSelected ? "selected" : "unselected"]}
          tone={isSelected ? "primary" : "muted"}
        />
        <View className="flex-1">
          <Text variant="label">{label}</Text>
          {description !== undefined && (
            <Text variant="detail" tone="muted">
              {description}
            </Text>
          )}
        </View>
      </Pressable>
      {accessory}
    </View>
  );
}
