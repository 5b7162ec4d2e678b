import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { TINT_CLASSES, type TintTone } from "./tint";

interface BadgeProps {
  label: string;
  tone?: TintTone;
  icon?: IconName;
  testID?: string;
}

export function Badge({ label, tone = "primary", icon, testID }: BadgeProps): ReactElement {
  return (
    <View
      testID={testID}
      className={cx(
        "max-w-full flex-row items-center gap-1 self-start rounded-2xl border border-border px-3 py-1",
        TINT_CLASSES[tone],
      )}
    >
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text variant="detail" tone={tone} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
