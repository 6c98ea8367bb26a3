import { FlatList, StyleSheet } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { MuralTile } from "@/shared/cards/mural-tile/MuralTile";
import { Section } from "@/shared/ui/section/Section";
import type { StateAction } from "@/shared/ui/states/EmptyState";
import { screenMargin, spacing } from "@/theme/scales";

type MuralRailProps = {
  title: string;
  action?: StateAction;
  murals: MuralSummary[];
  formatDetail: (mural: MuralSummary) => string;
};

export const MuralRail = ({ murals, formatDetail, ...sectionProps }: MuralRailProps) => {
  if (murals.length === 0) return null;

  return (
    <Section {...sectionProps}>
      <FlatList
        horizontal
        data={murals}
        renderItem={({ item }) => (
          <MuralTile mural={item} detail={formatDetail(item)} style={styles.tile} />
        )}
        // Thumbnails far off screen would delay the mural's own photos.
        initialNumToRender={3}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.tiles}
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  rail: { marginHorizontal: -screenMargin },
  tiles: { gap: spacing.sm, paddingHorizontal: screenMargin },
  tile: { width: 140 },
});
