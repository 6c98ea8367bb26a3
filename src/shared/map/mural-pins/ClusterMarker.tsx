import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "@/lib/i18n/formatters";
import { MapMarker } from "@/shared/map/map-marker/MapMarker";
import type { MuralCell } from "@/shared/map/mural-pins/mural-pin";
import { Text } from "@/shared/ui/text/Text";
import { minimumTouchSize, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

/** A cluster as a React view, for a map that has no glyphs to draw its count with. */
export const ClusterMarker = ({ cell, onPress }: { cell: MuralCell; onPress: () => void }) => {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const styles = useStyles();

  return (
    <MapMarker
      position={cell}
      label={t("map.muralsHere", { count: cell.muralCount })}
      onPress={onPress}
    >
      <View style={styles.circle}>
        <Text variant="itemTitle" color="onFill" allowFontScaling={false}>
          {formatCount(cell.muralCount)}
        </Text>
      </View>
    </MapMarker>
  );
};

const useStyles = createThemedStyles((colors) => ({
  circle: {
    minWidth: minimumTouchSize,
    height: minimumTouchSize,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
