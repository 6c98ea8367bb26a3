import { useColorScheme } from "react-native";
import { type ColorScheme, type Colors, colorsByScheme } from "@/theme/colors";
import { useThemeStore } from "@/theme/theme-store";

export const useTheme = (): { scheme: ColorScheme; colors: Colors } => {
  const mode = useThemeStore((state) => state.mode);
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const scheme = mode === "system" ? systemScheme : mode;
  return { scheme, colors: colorsByScheme[scheme] };
};
