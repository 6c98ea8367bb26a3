import { MapMarker, type MapMarkerProps } from "@/shared/map/map-marker/MapMarker";
import { StopBadge, type StopBadgeProps } from "@/shared/map/stop-badge/StopBadge";

type StopMarkerProps = Pick<MapMarkerProps, "position" | "label" | "onPress"> & StopBadgeProps;

export const StopMarker = ({ number, isVisited, ...markerProps }: StopMarkerProps) => (
  <MapMarker {...markerProps} zIndex={isVisited ? 1 : 2}>
    <StopBadge number={number} isVisited={isVisited} />
  </MapMarker>
);
