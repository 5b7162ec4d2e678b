import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";

const buttonVariants = cva(
  "min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-70",
  {
    variants: {
      variant: {
        primary: "bg-primary",
        secondary: "border border-border bg-background",
        plain: "",
        destructive: "bg-error",
        "destructive-outline": "border border-border bg-background",
      },
      isDisabled: { true: "opacity-40" },
    },
  },
);

const LABEL_TONES = {
  primary: "on-accent",
  secondary: "primary",
  plain: "primary",
  destructive: "on-accent",
  "destructive-outline": "error",
} as const;

export interface ButtonProps {
  label: string;
  testID: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  testID,
  onPress,
  variant = "primary",
  icon,
  isDisabled,
  isLoading,
  className,
}: ButtonProps): ReactElement {
  const tone = LABEL_TONES[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      testID={testID}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={buttonVariants({ variant, isDisabled, className })}
    >
      {isLoading ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={20} />}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
