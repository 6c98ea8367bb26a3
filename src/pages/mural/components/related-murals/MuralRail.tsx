import { ScrollView, StyleSheet } from "react-native";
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
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.tiles}
      >
        {murals.map((mural) => (
          <MuralTile
            key={mural.id}
            mural={mural}
            detail={formatDetail(mural)}
            style={styles.tile}
          />
        ))}
      </ScrollView>
    </Section>
  );
};

const styles = StyleSheet.create({
  rail: { marginHorizontal: -screenMargin },
  tiles: { gap: spacing.sm, paddingHorizontal: screenMargin },
  tile: { width: 140 },
});
