import { fromLngLat } from "@/lib/geo/coordinates";
import type { MapRegion } from "@/shared/map/camera";
import { getDegreesPerPoint } from "@/shared/map/projection";

/** Each edge moves outward to a multiple of this many points. */
const GRID_POINTS = 256;

const wrapLongitude = (lng: number) => fromLngLat([lng, 0]).lng;

/** The `bbox` and `zoom` to request for `region`. They snap to a grid, so a short pan needs no request. */
export const getPinViewport = (region: MapRegion): { bbox: string; zoom: number } => {
  const zoom = Math.max(0, Math.floor(region.zoom));
  const step = GRID_POINTS * getDegreesPerPoint(zoom);
  const roundDown = (degrees: number) => Math.floor(degrees / step) * step;
  const roundUp = (degrees: number) => Math.ceil(degrees / step) * step;

  const [west, south, east, north] = region.bounds;
  const isWholeWorld = roundUp(east < west ? east + 360 : east) - roundDown(west) >= 360;
  const bounds = [
    isWholeWorld ? -180 : wrapLongitude(roundDown(west)),
    Math.max(-90, roundDown(south)),
    isWholeWorld ? 180 : wrapLongitude(roundUp(east)),
    Math.min(90, roundUp(north)),
  ];
  return { bbox: bounds.map((degrees) => degrees.toFixed(6)).join(","), zoom };
};
