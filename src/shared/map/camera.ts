import {
  type Bounds,
  type Coordinates,
  calculateBounds,
  calculateDistance,
  toLngLat,
} from "@/lib/geo/coordinates";
import type { MapPadding, RendererCamera } from "@/services/map-renderer/types";

/** `padding` is the part of the map that other views cover. Without `zoom`, the zoom stays. */
export type MapCamera = { padding?: Partial<MapPadding> } & (
  | { center: Coordinates; zoom?: number }
  | { bounds: Bounds }
);

export type MapRegion = { center: Coordinates; zoom: number; bounds: Bounds };

export const ZOOM = { city: 12.5, neighbourhood: 14.5, street: 16, building: 17, maximum: 19 };

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
const FIT_PADDING: MapPadding = { top: 40, right: 40, bottom: 40, left: 40 };
const MINIMUM_FIT_METERS = 120;

/** A camera that shows all of `points`, which must not be empty. */
export const fitCamera = (points: Coordinates[], padding?: Partial<MapPadding>): MapCamera => {
  const bounds = calculateBounds(points);
  const [west, south, east, north] = bounds;
  const diagonalMeters = calculateDistance({ lat: south, lng: west }, { lat: north, lng: east });
  const target =
    diagonalMeters < MINIMUM_FIT_METERS
      ? { center: { lat: (south + north) / 2, lng: (west + east) / 2 }, zoom: ZOOM.street }
      : { bounds };
  return { ...target, padding: { ...FIT_PADDING, ...padding } };
};

export const toRendererCamera = (camera: MapCamera): RendererCamera => {
  const padding = { ...NO_PADDING, ...camera.padding };
  return "bounds" in camera
    ? { bounds: camera.bounds, padding }
    : { ...camera, center: toLngLat(camera.center), padding };
};
