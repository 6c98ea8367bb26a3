import { borderWidth, controlHeight, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

/** The box of a text input, and of controls that look like one. */
export const useInputFrameStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: controlHeight.regular,
    paddingLeft: spacing.md,
    borderWidth,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.error },
}));
