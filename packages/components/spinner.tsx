import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useMessages } from "@/packages/hooks/use-messages";
import { usePalette } from "@/packages/hooks/use-palette";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import type { ColorToken } from "@/theme.config";

interface SpinnerProps {
  tone?: ColorToken;
  size?: "small" | "large";
}

export function Spinner({ tone = "primary", size = "small" }: SpinnerProps): ReactElement {
  const messages = useMessages(commonCatalogue);
  return <ActivityIndicator aria-label={messages.loading} size={size} color={usePalette()[tone]} />;
}
