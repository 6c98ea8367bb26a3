import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Coordinates } from "@/lib/geo/coordinates";
import { MapMarker } from "@/shared/map/map-marker/MapMarker";
import { Icon } from "@/shared/ui/icon/Icon";
import { radius } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

/** Where a generated walk starts. */
export const OriginMarker = ({ position }: { position: Coordinates }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <MapMarker position={position} label={t("walk.plan.origin")}>
      <View style={styles.marker}>
        <Icon icon={Flag} size="xs" color="background" isFilled />
      </View>
    </MapMarker>
  );
};

const useStyles = createThemedStyles((colors) => ({
  marker: {
    padding: 4,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.background,
    backgroundColor: colors.textPrimary,
  },
}));
