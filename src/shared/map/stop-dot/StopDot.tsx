import { View } from "react-native";
import { MapMarker, type MapMarkerProps } from "@/shared/map/map-marker/MapMarker";
import { radius } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type StopDotProps = Pick<MapMarkerProps, "position" | "label"> & { isVisited?: boolean };

/** A route stop that has no room for its number. */
export const StopDot = ({ isVisited, ...props }: StopDotProps) => {
  const styles = useStyles();

  return (
    <MapMarker {...props}>
      <View style={[styles.dot, isVisited && styles.visited]} />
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
  visited: { borderColor: colors.background, backgroundColor: colors.textSecondary },
}));
