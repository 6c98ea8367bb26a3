import { useWindowDimensions } from "react-native";

/** A screen's header and footer, and room for a few stops. */
const RESERVED_HEIGHT = 260;
const MINIMUM_HEIGHT = 140;

/** The height of a map between a header and a list of stops. */
export const useMapHeight = (): number =>
  Math.max(MINIMUM_HEIGHT, Math.round((useWindowDimensions().height - RESERVED_HEIGHT) * 0.46));
