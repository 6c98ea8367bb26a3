import type { Coordinates } from "@/lib/geo/coordinates";
import { isInBounds } from "@/lib/geo/coordinates";
import type { MapRegion } from "@/shared/map/camera";
import { listPinsAt, type MuralPin, sortByDistance } from "@/shared/map/mural-pins/mural-pin";
import { isNearAny } from "@/shared/map/overlap";
import { PIN_SIZE } from "@/shared/map/pin-frame/PinFrame";
import { projectPosition } from "@/shared/map/projection";

export const CLUSTER_RADIUS = 44;
export const CLUSTER_MIN_POINTS = 4;
export const CLUSTER_MAX_ZOOM = 15;

/** Each photo pin is a native view that follows the map; the other murals are dots in a layer. */
const MAXIMUM_PHOTO_PINS = 14;
const PHOTO_PIN_SPACING = PIN_SIZE.large + 8;

/** A pin with its offset from the map's centre, in screen points. */
type ProjectedPin = { pin: MuralPin; x: number; y: number };

const projectPins = (pins: MuralPin[], region: MapRegion): ProjectedPin[] =>
  pins.map((pin) => ({ pin, ...projectPosition(pin, region) }));

const isOverlapping = (first: ProjectedPin, second: ProjectedPin) =>
  Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < PHOTO_PIN_SPACING;

/** A source clusters once for each whole zoom level, so its radius on screen grows in between. */
export const getClusterRadius = (zoom: number): number => CLUSTER_RADIUS * 2 ** (zoom % 1);

const isClustered = ({ x, y }: ProjectedPin, candidates: ProjectedPin[], zoom: number) => {
  if (Math.floor(zoom) > CLUSTER_MAX_ZOOM) return false;
  const radius = getClusterRadius(zoom);
  let neighbourCount = 0;
  for (const other of candidates) {
    if ((other.x - x) ** 2 + (other.y - y) ** 2 < radius * radius) neighbourCount += 1;
    if (neighbourCount === CLUSTER_MIN_POINTS) return true;
  }
  return false;
};

/**
 * The pins to draw as photos, from the centre outward: the selected one, and those in view that
 * neither belong to a cluster nor cover another photo or one of `otherMarkers`. Each lists the
 * murals that share its point.
 */
export const selectPhotoPins = (
  pins: MuralPin[],
  region: MapRegion,
  selectedId?: string,
  otherMarkers: Coordinates[] = [],
) => {
  const candidates = projectPins(sortByDistance(pins, region.center), region);
  const photos = candidates.filter(({ pin }) => pin.id === selectedId);

  for (const candidate of candidates.filter(({ pin }) => isInBounds(pin, region.bounds))) {
    if (photos.length === MAXIMUM_PHOTO_PINS) break;
    if (photos.some((other) => isOverlapping(candidate, other))) continue;
    if (isNearAny(candidate.pin, otherMarkers, region, PIN_SIZE.large)) continue;
    if (!isClustered(candidate, candidates, region.zoom)) photos.push(candidate);
  }
  return photos.map(({ pin }) => ({ pin, group: listPinsAt(pins, pin) }));
};
