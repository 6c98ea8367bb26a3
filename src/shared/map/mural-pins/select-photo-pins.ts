import { type Coordinates, isInBounds } from "@/lib/geo/coordinates";
import type { MapRegion } from "@/shared/map/camera";
import { listPinsAt, type MuralPin, sortByDistance } from "@/shared/map/mural-pins/mural-pin";
import { getDegreesPerPoint } from "@/shared/map/mural-pins/pin-viewport";
import { PIN_SIZE } from "@/shared/map/pin-frame/PinFrame";

export const CLUSTER_RADIUS = 44;
export const CLUSTER_MIN_POINTS = 4;
export const CLUSTER_MAX_ZOOM = 15;

/** Each photo pin is a native view that follows the map; the other murals are dots in a layer. */
const MAXIMUM_PHOTO_PINS = 14;
const PHOTO_PIN_SPACING = PIN_SIZE.large + 8;

/** The offset from `from` to `to` in screen points, which Mercator stretches along the meridian. */
const measureOffset = (from: Coordinates, to: Coordinates, zoom: number) => ({
  x: (to.lng - from.lng) / getDegreesPerPoint(zoom),
  y: (to.lat - from.lat) / getDegreesPerPoint(zoom) / Math.cos((from.lat * Math.PI) / 180),
});

const isOverlapping = (first: MuralPin, second: MuralPin, zoom: number) => {
  const { x, y } = measureOffset(first, second, zoom);
  return Math.max(Math.abs(x), Math.abs(y)) < PHOTO_PIN_SPACING;
};

const isClustered = (pin: MuralPin, pins: MuralPin[], zoom: number) => {
  // A source clusters once for each whole zoom level.
  const clusterZoom = Math.floor(zoom);
  if (clusterZoom > CLUSTER_MAX_ZOOM) return false;
  const neighbours = pins.filter((other) => {
    const { x, y } = measureOffset(pin, other, clusterZoom);
    return Math.hypot(x, y) < CLUSTER_RADIUS;
  });
  return neighbours.length >= CLUSTER_MIN_POINTS;
};

/**
 * The pins to draw as photos, from the centre outward: the selected one, and those in view that
 * neither belong to a cluster nor cover another photo. Each lists the murals that share its point.
 */
export const selectPhotoPins = (pins: MuralPin[], region: MapRegion, selectedId?: string) => {
  const photoPins = pins.filter(({ id }) => id === selectedId);
  const visiblePins = pins.filter((pin) => isInBounds(pin, region.bounds));

  for (const pin of sortByDistance(visiblePins, region.center)) {
    if (photoPins.length === MAXIMUM_PHOTO_PINS) break;
    if (photoPins.some((other) => isOverlapping(pin, other, region.zoom))) continue;
    if (!isClustered(pin, pins, region.zoom)) photoPins.push(pin);
  }
  return photoPins.map((pin) => ({ pin, group: listPinsAt(pins, pin) }));
};
