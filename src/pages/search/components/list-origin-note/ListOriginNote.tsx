import { StyleSheet } from "react-native";
import { OriginNote } from "@/shared/filters/origin-note/OriginNote";
import { screenMargin, spacing } from "@/theme/scales";

/** `OriginNote` above the rows of a list that shows distances. */
export const ListOriginNote = () => <OriginNote style={styles.note} />;

const styles = StyleSheet.create({
  note: { paddingHorizontal: screenMargin, paddingBottom: spacing.md },
});
