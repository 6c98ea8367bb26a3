import { StyleSheet, View } from "react-native";
import { MapMarker, type MapMarkerProps } from "@/shared/map/map-marker/MapMarker";
import { StopBadge, type StopBadgeProps } from "@/shared/map/stop-badge/StopBadge";
import { minimumTouchSize } from "@/theme/scales";

type StopMarkerProps = Pick<MapMarkerProps, "position" | "label" | "onPress"> &
  StopBadgeProps & {
    /** A smaller badge in the same touch target, for a crowded map. */
    isCompact?: boolean;
  };

export const StopMarker = ({ number, isVisited, isCompact, ...markerProps }: StopMarkerProps) => (
  <MapMarker {...markerProps} zIndex={isVisited ? 2 : 3}>
    <View style={styles.target}>
      <View style={isCompact && styles.compact}>
        <StopBadge number={number} isVisited={isVisited} />
      </View>
    </View>
  </MapMarker>
);

const styles = StyleSheet.create({
  target: {
    width: minimumTouchSize,
    height: minimumTouchSize,
    alignItems: "center",
    justifyContent: "center",
  },
  compact: { transform: [{ scale: 0.76 }] },
});
