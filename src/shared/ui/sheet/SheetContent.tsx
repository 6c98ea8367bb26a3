import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/shared/ui/text/Text";
import { screenMargin, spacing } from "@/theme/scales";

export type SheetContentProps = { title?: string; children: ReactNode };

/** Sizes the sheet, scrolls when too tall, and grows to stay above the keyboard. */
export const SheetContent = ({
  title,
  children,
  onClose,
}: SheetContentProps & { onClose: () => void }) => {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom: Math.max(bottom, keyboardHeight) + spacing.lg }]}
      >
        {title ? (
          <Text role="heading" variant="subheading">
            {title}
          </Text>
        ) : null}
        {children}
      </View>
    </BottomSheetScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingHorizontal: screenMargin },
});
