import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ComponentProps, ReactElement } from "react";
import { usePalette } from "@/packages/hooks/use-palette";
import type { ColorToken } from "@/theme.config";

export type IconName = ComponentProps<typeof MaterialIcons>["name"];

interface IconProps {
  name: IconName;
  tone?: ColorToken;
  size?: number;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({ name, tone = "primary", size = 24 }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
