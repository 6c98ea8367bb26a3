import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.25;

/** Whether the system's text size calls for stacking what otherwise shares a row. */
export const useIsLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
