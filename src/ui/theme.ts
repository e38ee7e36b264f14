import { createContext, use } from "react";
import { StyleSheet } from "react-native";

const LIGHT_COLORS = {
  background: "#F2F4F8",
  surface: "#FFFFFF",
  fill: "#E6E9EF",
  text: "#0B1522",
  secondaryText: "#566070",
  placeholder: "#6E7786",
  separator: "#DDE1E8",
  accent: "#0A5FD0",
  onAccent: "#FFFFFF",
  success: "#157039",
  warning: "#935200",
  danger: "#BE2219",
  temperature: "#D2491A",
  salinity: "#0A5FD0",
  ph: "#7B45D6",
  oxygen: "#007C96",
  turbidity: "#8A6534",
  chlorophyll: "#2F8420",
  algae: "#007F6D",
  battery: "#566070",
  mapLand: "#F2EFE7",
  mapWater: "#BCDCF3",
  markerRing: "#FFFFFF",
  scrim: "#00000066",
};

const DARK_COLORS: Theme = {
  background: "#070B11",
  surface: "#151B24",
  fill: "#242C38",
  text: "#F2F5FA",
  secondaryText: "#9CA7B7",
  placeholder: "#7C8696",
  separator: "#2A3340",
  accent: "#5AA9FF",
  onAccent: "#04101F",
  success: "#45D47A",
  warning: "#FFB340",
  danger: "#FF7B73",
  temperature: "#FF8F5E",
  salinity: "#5AA9FF",
  ph: "#B596FF",
  oxygen: "#3FCDE8",
  turbidity: "#D5AE74",
  chlorophyll: "#7BD862",
  algae: "#3BD6BC",
  battery: "#9CA7B7",
  mapLand: "#20262E",
  mapWater: "#0C2236",
  markerRing: "#FFFFFF",
  scrim: "#000000AA",
};

export type Theme = typeof LIGHT_COLORS;
export type ColorRole = keyof Theme;
export type ColorScheme = "light" | "dark";

export const THEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SCREEN_MARGIN = 16;
export const GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
export const RADII = { card: 24, group: 20, tile: 16, capsule: 999 };
export const FADE_DURATION_MS = 250;
export const CONTROL_SHADOW = "0 1px 6px rgba(11, 21, 34, 0.10)";
export const FLOATING_SHADOW = "0 3px 14px rgba(11, 21, 34, 0.20)";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useAppTheme(): Theme {
  return THEMES[use(ColorSchemeContext)];
}

/** Returns `color` at 12% opacity. Text in `color` keeps a contrast of 4.5:1 on it. */
export function getTint(color: string): string {
  return `${color}1F`;
}

/** Returns a hook that selects the style sheet of the current color scheme. */
export function defineThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useThemedStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
