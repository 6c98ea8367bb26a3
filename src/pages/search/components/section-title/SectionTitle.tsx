import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { Section } from "@/shared/ui/section/Section";
import { screenMargin, spacing } from "@/theme/scales";

/** A section's label within the screen margin, above content that spans the full width. */
export const SectionTitle = (props: Pick<ComponentProps<typeof Section>, "title" | "action">) => (
  <Section {...props} style={styles.title} />
);

const styles = StyleSheet.create({
  title: { paddingTop: spacing.md, paddingHorizontal: screenMargin },
});
