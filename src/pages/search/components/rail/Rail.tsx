import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";
import { screenMargin, spacing } from "@/theme/scales";

/** A short horizontal list that starts at the screen margin and scrolls to the screen's edge. */
export const Rail = ({ contentContainerStyle, ...props }: ScrollViewProps) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    {...props}
    contentContainerStyle={[styles.content, contentContainerStyle]}
  />
);

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingHorizontal: screenMargin } });
