import { useColorScheme } from "react-native";
import { PALETTES, type Palette } from "@/theme.config";

/** For properties that take a colour value instead of a class. */
export function usePalette(): Palette {
  return useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
}
