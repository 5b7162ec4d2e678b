import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; a larger value fills the bar. */
  fraction: number;
  isWarning?: boolean;
}

export function ProgressBar({ label, fraction, isWarning }: ProgressBarProps): ReactElement {
  const percent = Math.min(fraction, 1) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <View
        className={cx("h-full rounded-full", isWarning ? "bg-warning" : "bg-primary")}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
