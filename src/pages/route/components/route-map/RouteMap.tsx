import { router, useIsFocused } from "expo-router";
import { useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import type { Coordinates } from "@/lib/geo/coordinates";
import { listLegPoints, type WalkingLine } from "@/lib/geo/walking-line";
import { OriginMarker } from "@/pages/route/components/origin-marker/OriginMarker";
import { fitCamera, type MapCamera, type MapRegion } from "@/shared/map/camera";
import { MapView } from "@/shared/map/map-view/MapView";
import { RouteLine } from "@/shared/map/route-line/RouteLine";
import { StopMarkers } from "@/shared/map/stop-markers/StopMarkers";
import { UserMarker } from "@/shared/map/user-marker/UserMarker";

type RouteMapProps = {
  /** At least one. */
  stops: MuralSummary[];
  line: WalkingLine;
  origin?: Coordinates;
  /** The height of whatever covers the top of the map. */
  topInset?: number;
  /** Makes each marker open its mural. */
  canOpenStops?: boolean;
  style?: StyleProp<ViewStyle>;
};

const MARKER_PADDING = 28;
const ATTRIBUTION_PADDING = 38;
const COMPACT_MIN_STOP_COUNT = 7;

/** A covered screen's map has no size to fit bounds to, so its camera waits for the focus. */
const useFocusedCamera = (camera: MapCamera): MapCamera => {
  const [focusedCamera, setFocusedCamera] = useState(camera);
  const hasChanged = JSON.stringify(camera) !== JSON.stringify(focusedCamera);
  if (useIsFocused() && hasChanged) setFocusedCamera(camera);
  return focusedCamera;
};

/** A whole route: its line and numbered stops. */
export const RouteMap = ({
  stops,
  line,
  origin,
  topInset = 0,
  canOpenStops,
  style,
}: RouteMapProps) => {
  const [region, setRegion] = useState<MapRegion>();
  const points = listLegPoints(line.legs);
  const padding = { top: topInset + MARKER_PADDING, bottom: ATTRIBUTION_PADDING };
  const camera = useFocusedCamera(fitCamera([...stops, ...points], padding));

  return (
    <MapView camera={camera} onRegionChange={setRegion} style={style}>
      <RouteLine id="route" points={points} isApproximate={line.is_approximate} />
      <UserMarker />
      {origin && <OriginMarker position={origin} />}
      <StopMarkers
        isCompact={stops.length >= COMPACT_MIN_STOP_COUNT}
        stops={stops}
        region={region}
        onPress={canOpenStops ? ({ id }) => router.push(`/m/${id}`) : undefined}
      />
    </MapView>
  );
};
