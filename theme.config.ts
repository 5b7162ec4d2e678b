const light = {
  background: "#FFFFFF",
  surface: "#F1F5F9",
  border: "#CBD5E1",
  scrim: "#0F172A99",
  foreground: "#0F172A",
  muted: "#475569",
  primary: "#4F46E5",
  "primary-tint": "#EEF2FF",
  "on-accent": "#FFFFFF",
  success: "#15803D",
  "success-tint": "#F0FDF4",
  warning: "#B45309",
  "warning-tint": "#FFFBEB",
  error: "#B91C1C",
  "error-tint": "#FEF2F2",
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  background: "#0F172A",
  surface: "#1E293B",
  border: "#475569",
  scrim: "#000000B3",
  foreground: "#F8FAFC",
  muted: "#A8B5C7",
  primary: "#A5B4FC",
  "primary-tint": "#24285A",
  "on-accent": "#0F172A",
  success: "#4ADE80",
  "success-tint": "#12332A",
  warning: "#FBBF24",
  "warning-tint": "#3A2A12",
  error: "#FCA5A5",
  "error-tint": "#411C24",
};

export const PALETTES = { light, dark };

export const CAPTION_POINTS = { S: 22, M: 30, L: 40, XL: 54 };
