import { router } from "expo-router";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { joinDetails } from "@/lib/i18n/formatters";
import { MuralCover } from "@/shared/cards/mural-cover/MuralCover";
import { useArtistName, useDistanceText } from "@/shared/cards/mural-text";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { spacing } from "@/theme/scales";
import { useIsLargeText } from "@/theme/useIsLargeText";

export const TILE_ASPECT_RATIO = 7 / 6;

type MuralTileProps = {
  mural: MuralSummary;
  /** Replaces the artist and distance. */
  detail?: string;
  /** A square photo without text. */
  isPhotoOnly?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A cover photo above the title. It opens the mural. */
export const MuralTile = ({ mural, detail, isPhotoOnly, style }: MuralTileProps) => {
  const defaultDetail = joinDetails(useArtistName(mural), useDistanceText(mural));
  const lineCount = useIsLargeText() ? 3 : 1;

  return (
    <Touchable
      aria-label={`${mural.title}, ${detail ?? defaultDetail}`}
      onPress={() => router.push(`/m/${mural.id}`)}
      style={style}
    >
      <MuralCover mural={mural} style={isPhotoOnly ? styles.square : styles.cover} />
      {!isPhotoOnly && (
        <>
          <Text variant="itemTitle" numberOfLines={lineCount}>
            {mural.title}
          </Text>
          <Text variant="mono" numberOfLines={lineCount}>
            {detail ?? defaultDetail}
          </Text>
        </>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cover: { aspectRatio: TILE_ASPECT_RATIO, marginBottom: spacing.sm },
  square: { aspectRatio: 1, borderRadius: 0 },
});
