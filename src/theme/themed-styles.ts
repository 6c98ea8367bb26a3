import { StyleSheet } from "react-native";
import { type Colors, colorsByScheme } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";

/** Builds one style sheet per colour scheme, and returns a hook that selects the active one. */
export const createThemedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): (() => Styles) => {
  const stylesByScheme = {
    dark: StyleSheet.create(defineStyles(colorsByScheme.dark)),
    light: StyleSheet.create(defineStyles(colorsByScheme.light)),
  };
  // biome-ignore lint/correctness/noComponentHookFactories: callers run the factory once, at module level.
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
};
