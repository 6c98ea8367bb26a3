const sharedColors = {
  accent: "#ff5b1f",
  route: "#d4f25a",
  /** Text and icons on an `accent`, `route` or avatar fill. */
  onFill: "#0e0e0f",
  /** Behind labels that are drawn over a photo. */
  scrim: "rgba(14, 14, 15, 0.72)",
  onScrim: "#f2f0ea",
  userPosition: "#4c9aff",
  transparent: "transparent",
};

const darkColors = {
  ...sharedColors,
  background: "#0e0e0f",
  surface: "#19191b",
  surfaceRaised: "#212124",
  textPrimary: "#f2f0ea",
  textSecondary: "#b4b1a8",
  textTertiary: "#928f87",
  border: "#3a3a3e",
  divider: "#2a2a2d",
  inputBorder: "#74747a",
  accentText: "#ff5b1f",
  accentBackground: "#2a1a10",
  routeText: "#d4f25a",
  warning: "#e0a93f",
  warningBackground: "#2b2210",
  error: "#ff7a66",
  backdrop: "rgba(0, 0, 0, 0.64)",
  mapLand: "#161618",
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;
export type ColorScheme = "dark" | "light";

const lightColors: Colors = {
  ...sharedColors,
  background: "#faf9f6",
  surface: "#ffffff",
  surfaceRaised: "#efede7",
  textPrimary: "#17171a",
  textSecondary: "#55524b",
  textTertiary: "#6b6861",
  border: "#d8d5cd",
  divider: "#e7e4dc",
  inputBorder: "#87847c",
  accentText: "#b83700",
  accentBackground: "#ffe6da",
  routeText: "#476100",
  warning: "#7d5a00",
  warningBackground: "#fdf1d3",
  error: "#b3261e",
  backdrop: "rgba(23, 23, 26, 0.4)",
  mapLand: "#efede7",
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

export const avatarColors = ["#ffd166", "#d4f25a", "#8fb8ff", "#ff9ecb", "#7fe0c8", "#c9a8ff"];
