/** The background class that goes with each text tone. */
export const TINT_CLASSES = {
  muted: "bg-surface",
  primary: "bg-primary-tint",
  success: "bg-success-tint",
  warning: "bg-warning-tint",
  error: "bg-error-tint",
} as const;

export type TintTone = keyof typeof TINT_CLASSES;
