import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";
import { CAPTION_POINTS, PALETTES, type Palette } from "./theme.config";

function createVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]));
}

export default {
  // The variables below follow the system. NativeWind's web runtime throws at start in its "media" mode.
  darkMode: "class",
  content: { relative: true, files: ["./{app,dev,packages/components}/**/*.{ts,tsx}"] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset declares no module type
  presets: [require("nativewind/preset")],
  theme: {
    extend: {
      fontSize: Object.fromEntries(
        Object.entries(CAPTION_POINTS).map(([size, points]) => [
          `caption-${size.toLowerCase()}`,
          [`${points}px`, `${Math.round(points * 1.3)}px`],
        ]),
      ),
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((token) => [token, `var(--color-${token})`]),
      ),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": createVariables(PALETTES.light),
        "@media (prefers-color-scheme: dark)": { ":root": createVariables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
