import { View } from "react-native";
import { MapMarker, type MapMarkerProps } from "@/shared/map/map-marker/MapMarker";
import { radius } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

/** A route stop that has no room for its number. */
export const StopDot = (props: Pick<MapMarkerProps, "position" | "label">) => {
  const styles = useStyles();

  return (
    <MapMarker {...props}>
      <View style={styles.dot} />
    </MapMarker>
  );
};

const useStyles = createThemedStyles((colors) => ({
  dot: {
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.onFill,
    backgroundColor: colors.route,
  },
}));
