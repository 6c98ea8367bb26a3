import type { ReactNode } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToastClearance } from "@/shared/ui/toast/useToastClearance";
import { screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

/** The fixed bar at the bottom of a screen. It rises with the keyboard. */
export const Footer = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const handleLayout = useToastClearance();

  return (
    <KeyboardStickyView
      onLayout={handleLayout}
      offset={{ opened: bottom }}
      style={[styles.footer, { paddingBottom: bottom + spacing.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: screenMargin,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
