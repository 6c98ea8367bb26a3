import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type Coordinates, calculateDistance } from "@/lib/geo/coordinates";
import { useLocationStore } from "@/lib/geo/user-location";
import { MapMarker } from "@/shared/map/map-marker/MapMarker";
import { Icon } from "@/shared/ui/icon/Icon";
import { radius } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

const MINIMUM_USER_DISTANCE_METERS = 20;

/** Where a generated walk starts. Hidden while it would cover the user's own position. */
export const OriginMarker = ({ position }: { position: Coordinates }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isUserAtOrigin = useLocationStore(
    (state) =>
      !!state.position &&
      calculateDistance(state.position, position) < MINIMUM_USER_DISTANCE_METERS,
  );
  if (isUserAtOrigin) return null;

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
