import { router } from "expo-router";
import Footprints from "lucide-react-native/icons/footprints";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isInBounds } from "@/lib/geo/coordinates";
import { useLocationStore } from "@/lib/geo/user-location";
import { type MapCamera, type MapRegion, ZOOM } from "@/shared/map/camera";
import { LocateButton } from "@/shared/map/locate-button/LocateButton";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { screenMargin } from "@/theme/scales";

type MapControlsProps = { region: MapRegion; onMove: (camera: MapCamera) => void };

export const MapControls = ({ region, onMove }: MapControlsProps) => {
  const { t } = useTranslation();

  // A user who looks at another part of the map wants a walk there.
  const planWalk = () => {
    const { position } = useLocationStore.getState();
    const { lat, lng } = position && isInBounds(position, region.bounds) ? position : region.center;
    router.push(`/walk-from-here?lat=${lat.toFixed(6)}&lng=${lng.toFixed(6)}`);
  };

  return (
    <Column gap="sm" style={styles.controls}>
      <IconButton
        icon={Footprints}
        color="routeText"
        label={t("map.walkFromHere")}
        onPress={planWalk}
      />
      <LocateButton
        onLocate={(center) => onMove({ center, zoom: Math.max(region.zoom, ZOOM.street) })}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  controls: { alignSelf: "flex-end", marginRight: screenMargin },
});
