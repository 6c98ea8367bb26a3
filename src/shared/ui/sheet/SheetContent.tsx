import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/shared/ui/text/Text";
import { screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

export type SheetContentProps = {
  title?: string;
  children: ReactNode;
  /** Stays at the bottom while `children` scroll. */
  footer?: ReactNode;
};

/** Sizes the sheet, scrolls when too tall, and grows to stay above the keyboard. */
export const SheetContent = ({
  title,
  children,
  footer,
  onClose,
}: SheetContentProps & { onClose: () => void }) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = Math.max(bottom, keyboardHeight);
  // The sheet takes its height from the scrolling content, which must include the footer's room.
  const paddingBottom = (footer ? footerHeight : bottomInset) + spacing.lg;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={styles.dialog}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom }]}>
          {title ? (
            <Text role="heading" variant="subheading">
              {title}
            </Text>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  dialog: { flex: 1 },
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingHorizontal: screenMargin },
  footer: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: spacing.md,
    paddingHorizontal: screenMargin,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
