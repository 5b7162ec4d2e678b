import { cx } from "class-variance-authority";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { TINT_CLASSES, type TintTone } from "./tint";

export interface NoticeProps extends PropsWithChildren {
  message: string;
  testID: string;
  tone?: TintTone;
  icon?: IconName;
  /** Readable from across a table. */
  isLarge?: boolean;
}

/** An inline message that screen readers announce. `children` sit below it. */
export function Notice({
  message,
  testID,
  tone = "primary",
  icon = "info-outline",
  isLarge,
  children,
}: NoticeProps): ReactElement {
  return (
    <View testID={testID} className={cx("gap-2 rounded-xl p-3", TINT_CLASSES[tone])}>
      <View role="alert" aria-live="polite" className="flex-row items-center gap-2">
        <Icon name={icon} tone={tone} />
        <Text variant={isLarge ? "heading" : "body"} tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
