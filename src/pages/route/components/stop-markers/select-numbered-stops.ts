import type { Coordinates } from "@/lib/geo/coordinates";
import type { MapRegion } from "@/shared/map/camera";
import { projectPosition } from "@/shared/map/projection";

/** Badges closer than this cover each other's number. */
const MINIMUM_SPACING_POINTS = 22;

/** The stops whose badge covers no earlier stop's badge at the zoom of `region`. */
export const selectNumberedStops = <Stop extends Coordinates>(stops: Stop[], region: MapRegion) => {
  const numbered: { stop: Stop; x: number; y: number }[] = [];
  for (const stop of stops) {
    const { x, y } = projectPosition(stop, region);
    const isOverlapping = numbered.some(
      (other) => Math.hypot(other.x - x, other.y - y) < MINIMUM_SPACING_POINTS,
    );
    if (!isOverlapping) numbered.push({ stop, x, y });
  }
  return numbered.map(({ stop }) => stop);
};
