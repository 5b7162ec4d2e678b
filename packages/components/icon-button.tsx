import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import type { ColorToken } from "@/theme.config";
import type { ButtonProps } from "./button";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";

interface IconButtonProps extends Omit<ButtonProps, "variant"> {
  icon: IconName;
  tone?: ColorToken;
}

/** Stays pressable while `isLoading`, so that a second tap can cancel. */
export function IconButton({
  label,
  testID,
  onPress,
  icon,
  tone,
  isDisabled,
  isLoading,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={testID}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cx(
        "h-12 w-12 items-center justify-center rounded-full active:opacity-50",
        isDisabled && "opacity-40",
        className,
      )}
    >
      {isLoading ? <Spinner tone={tone} /> : <Icon name={icon} tone={tone} size={26} />}
    </Pressable>
  );
}
