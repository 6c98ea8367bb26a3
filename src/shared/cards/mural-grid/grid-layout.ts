import { StyleSheet } from "react-native";
import { screenMargin, spacing } from "@/theme/scales";

const styles = StyleSheet.create({
  photo: { padding: 1 },
  left: { paddingLeft: screenMargin, paddingRight: spacing.xs, paddingBottom: spacing.lg },
  right: { paddingLeft: spacing.xs, paddingRight: screenMargin, paddingBottom: spacing.lg },
});

/** Cells carry the screen margin, so that a list header can span the full width. */
export const getCellStyle = (index: number, isPhotoOnly: boolean) => {
  if (isPhotoOnly) return styles.photo;
  return index % 2 === 0 ? styles.left : styles.right;
};
