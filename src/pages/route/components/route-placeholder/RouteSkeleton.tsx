import { StyleSheet } from "react-native";
import { useMapHeight } from "@/pages/route/components/route-map/useMapHeight";
import { Column } from "@/shared/ui/column/Column";
import { RowsSkeleton } from "@/shared/ui/skeleton/RowsSkeleton";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { screenMargin } from "@/theme/scales";

export const RouteSkeleton = () => (
  <Column style={styles.skeleton}>
    <Skeleton height={useMapHeight()} />
    <Column gap="md" style={styles.text}>
      <Skeleton width="35%" height={12} />
      <Skeleton width="80%" height={26} />
      <Skeleton height={40} />
      <Skeleton height={56} />
    </Column>
    <RowsSkeleton />
  </Column>
);

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: "hidden" },
  text: { padding: screenMargin },
});
