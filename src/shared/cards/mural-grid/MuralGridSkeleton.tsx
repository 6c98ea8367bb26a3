import { StyleSheet, View } from "react-native";
import { getCellStyle } from "@/shared/cards/mural-grid/grid-layout";
import { TILE_ASPECT_RATIO } from "@/shared/cards/mural-tile/MuralTile";
import { Column } from "@/shared/ui/column/Column";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";

const CELL_INDEXES = [0, 1, 2, 3, 4, 5];

export const MuralGridSkeleton = ({ isPhotoOnly }: { isPhotoOnly: boolean }) => (
  <View style={styles.grid}>
    {CELL_INDEXES.map((index) => (
      <Column
        key={index}
        gap="sm"
        style={[getCellStyle(index, isPhotoOnly), { width: isPhotoOnly ? "33.33%" : "50%" }]}
      >
        <Skeleton aspectRatio={isPhotoOnly ? 1 : TILE_ASPECT_RATIO} />
        {!isPhotoOnly && <Skeleton width="70%" height={16} />}
        {!isPhotoOnly && <Skeleton width="45%" height={12} />}
      </Column>
    ))}
  </View>
);

const styles = StyleSheet.create({ grid: { flexDirection: "row", flexWrap: "wrap" } });
