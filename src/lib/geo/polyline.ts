import polyline from "@mapbox/polyline";
import type { Coordinates } from "@/lib/geo/coordinates";

/** The API's polylines have the format's default precision of 5 decimals. */
export const decodePolyline = (encoded: string): Coordinates[] =>
  polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));

export const encodePolyline = (points: Coordinates[]): string =>
  polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
