import type { Coordinates } from "@/lib/geo/coordinates";
import type { MapRegion } from "@/shared/map/camera";
import { projectPosition } from "@/shared/map/projection";

/** Whether `position` is less than `spacing` screen points from one of `others`. */
export const isNearAny = (
  position: Coordinates,
  others: Coordinates[],
  region: MapRegion,
  spacing: number,
): boolean => {
  const { x, y } = projectPosition(position, region);
  return others
    .map((other) => projectPosition(other, region))
    .some((other) => Math.hypot(other.x - x, other.y - y) < spacing);
};

/** Keeps each of `positions` that is at least `spacing` screen points from every earlier kept one. */
export const omitOverlapping = <Position extends Coordinates>(
  positions: Position[],
  region: MapRegion,
  spacing: number,
): Position[] => {
  const kept: Position[] = [];
  for (const position of positions) {
    if (!isNearAny(position, kept, region, spacing)) kept.push(position);
  }
  return kept;
};
