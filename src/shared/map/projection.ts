import type { Coordinates } from "@/lib/geo/coordinates";
import type { MapRegion } from "@/shared/map/camera";

const TILE_POINTS = 512;

/** Degrees of longitude in one point of the map at `zoom`. */
export const getDegreesPerPoint = (zoom: number): number => 360 / (TILE_POINTS * 2 ** zoom);

/** The offset of `position` from the map's centre, in screen points. */
export const projectPosition = (position: Coordinates, { center, zoom }: MapRegion) => {
  const lngPerPoint = getDegreesPerPoint(zoom);
  // Mercator stretches the map along the meridian.
  const latPerPoint = lngPerPoint * Math.cos((center.lat * Math.PI) / 180);
  return {
    x: (position.lng - center.lng) / lngPerPoint,
    y: (position.lat - center.lat) / latPerPoint,
  };
};
