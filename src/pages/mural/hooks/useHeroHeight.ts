import { useWindowDimensions } from "react-native";

/** The height of the photo carousel: about square, and at most half of the window. */
export const useHeroHeight = (): number => {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(width * 1.03, height / 2));
};
