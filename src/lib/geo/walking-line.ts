import type { Leg, RouteDetail } from "@/lib/api/generated/types.gen";
import {
  type Coordinates,
  calculateDistance,
  WALKING_SPEED_METERS_PER_SECOND,
} from "@/lib/geo/coordinates";
import { decodePolyline, encodePolyline } from "@/lib/geo/polyline";

export type WalkingLine = Pick<
  RouteDetail,
  "geometry" | "legs" | "distance_m" | "duration_s" | "is_approximate"
>;

export const listLegPoints = (legs: Leg[]): Coordinates[] =>
  legs.flatMap(({ geometry }) => decodePolyline(geometry));

export const joinLegs = (legs: Leg[], isApproximate: boolean): WalkingLine => ({
  geometry: encodePolyline(listLegPoints(legs)),
  legs,
  distance_m: legs.reduce((sum, leg) => sum + leg.distance_m, 0),
  duration_s: legs.reduce((sum, leg) => sum + leg.duration_s, 0),
  is_approximate: isApproximate,
});

export const listConsecutivePairs = <Item>(items: Item[]): [Item, Item][] =>
  items.slice(1).map((item, index) => [items[index] as Item, item]);

const estimateLeg = ([from, to]: [Coordinates, Coordinates]): Leg => {
  const meters = calculateDistance(from, to);
  return {
    geometry: encodePolyline([from, to]),
    distance_m: Math.round(meters),
    duration_s: Math.round(meters / WALKING_SPEED_METERS_PER_SECOND),
  };
};

/** Straight segments through `points`, for when the API gives no line. */
export const estimateLine = (points: Coordinates[]): WalkingLine =>
  joinLegs(listConsecutivePairs(points).map(estimateLeg), points.length > 1);
