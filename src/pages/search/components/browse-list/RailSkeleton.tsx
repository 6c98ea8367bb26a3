import { StyleSheet } from "react-native";
import { Rail } from "@/pages/search/components/rail/Rail";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { screenMargin, spacing } from "@/theme/scales";

const CARD_INDEXES = [0, 1, 2];

/** A section title above cards of the given size. */
export const RailSkeleton = (cardSize: { width: number; height: number }) => (
  <>
    <Skeleton width={120} height={16} style={styles.title} />
    <Rail scrollEnabled={false}>
      {CARD_INDEXES.map((index) => (
        <Skeleton key={index} {...cardSize} />
      ))}
    </Rail>
  </>
);

const styles = StyleSheet.create({
  title: { marginTop: spacing.md + spacing.sm, marginBottom: spacing.sm, marginLeft: screenMargin },
});
