import { type Coordinates, fromLngLat, toLngLat } from "@/lib/geo/coordinates";
import type { RendererMarkerProps } from "@/services/map-renderer/types";
import { getServices } from "@/services/provider";

export type MapMarkerProps = Pick<RendererMarkerProps, "label" | "onPress" | "children"> &
  Partial<Pick<RendererMarkerProps, "anchor" | "zIndex">> & {
    position: Coordinates;
    onDragEnd?: (position: Coordinates) => void;
  };

/** A React view at a position. Use a `MapSource` for more than a few dozen points. */
export const MapMarker = ({
  position,
  anchor = "center",
  zIndex = 1,
  onDragEnd,
  ...props
}: MapMarkerProps) => {
  const { mapRenderer } = getServices();

  return (
    <mapRenderer.Marker
      {...props}
      lngLat={toLngLat(position)}
      anchor={anchor}
      zIndex={zIndex}
      onDragEnd={onDragEnd && ((lngLat) => onDragEnd(fromLngLat(lngLat)))}
    />
  );
};
