import { StyleSheet } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { screenMargin } from "@/theme/scales";

export const QueueSkeleton = () => (
  <Column gap="md" style={styles.cards}>
    <Skeleton height={232} />
    <Skeleton height={232} />
  </Column>
);

const styles = StyleSheet.create({ cards: { paddingHorizontal: screenMargin } });
