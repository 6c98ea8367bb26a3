import { useWindowDimensions } from "react-native";
import { borderWidth, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

export const STRIP_CARD_WIDTH = 260;

const STRIP_HEIGHT = 80;

/** The height of the strip, and of the notices that take its place. It grows with large text. */
export const useStripHeight = (): number => {
  const { fontScale } = useWindowDimensions();
  return Math.round(STRIP_HEIGHT * Math.min(1.5, Math.max(1, fontScale)));
};

export const useStripCardStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 6,
    borderWidth,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cover: { width: 65, height: 65 },
}));
