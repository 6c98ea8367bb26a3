import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { controlHeight, screenMargin, spacing } from "@/theme/scales";

type ScrollBodyProps = ComponentProps<typeof KeyboardAwareScrollView> & {
  /** Removes the screen margin and the gap between children. */
  isFullBleed?: boolean;
};

/** Room for a `Footer` above the keyboard, and for the focused field's error. */
const KEYBOARD_CLEARANCE = controlHeight.regular + 2 * spacing.md + spacing.xxxl;

/** Scrolling content that keeps the focused field above the keyboard. */
export const ScrollBody = ({ isFullBleed, contentContainerStyle, ...props }: ScrollBodyProps) => {
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      {...props}
      contentContainerStyle={[
        { flexGrow: 1, paddingBottom: bottom + spacing.xl },
        !isFullBleed && styles.padded,
        contentContainerStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  padded: { gap: spacing.lg, paddingHorizontal: screenMargin },
});
