import { router } from "expo-router";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { joinDetails } from "@/lib/i18n/formatters";
import { type CoverMural, MuralCover } from "@/shared/cards/mural-cover/MuralCover";
import { useArtistName, useDistanceText } from "@/shared/cards/mural-text";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { screenMargin, spacing } from "@/theme/scales";

export type RowMural = CoverMural &
  Pick<MuralSummary, "id" | "title" | "artist_name" | "lat" | "lng"> & {
    artist: { handle: string } | null;
    distance_m?: number | null;
  };

type MuralRowProps = {
  mural: RowMural;
  /** Replaces the artist and distance. */
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Replaces opening the mural. */
  onPress?: () => void;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A thumbnail beside the title, within the screen margin. */
export const MuralRow = ({
  mural,
  detail,
  leading,
  trailing,
  onPress,
  isSelected,
  style,
}: MuralRowProps) => {
  const defaultDetail = joinDetails(useArtistName(mural), useDistanceText(mural));

  return (
    <Row style={[styles.row, style]}>
      <Touchable
        aria-label={`${mural.title}, ${detail ?? defaultDetail}`}
        isSelected={isSelected}
        onPress={onPress ?? (() => router.push(`/m/${mural.id}`))}
        style={styles.content}
      >
        {leading}
        <MuralCover mural={mural} style={styles.cover} />
        <Column isFlexible style={styles.text}>
          <Text variant="itemTitle" numberOfLines={2}>
            {mural.title}
          </Text>
          <Text variant="mono" numberOfLines={1}>
            {detail ?? defaultDetail}
          </Text>
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: screenMargin, paddingVertical: 6 },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  cover: { width: 56, height: 56 },
  text: { gap: 2 },
});
