import { Dimensions } from "react-native";

/** Sets the system's text size. React Native's Jest preset defaults to 2. */
export const setFontScale = (fontScale: number): void =>
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
