import { borderWidth, radius, screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

export const useCardStyles = createThemedStyles((colors) => ({
  margins: { marginHorizontal: screenMargin, marginBottom: spacing.md },
  card: {
    padding: spacing.md,
    borderWidth,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
