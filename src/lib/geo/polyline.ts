import { decode } from "@googlemaps/polyline-codec";
import type { Coordinates } from "@/lib/geo/coordinates";

/** Decodes the API's encoded polylines, which have a precision of 5 decimals. */
export const decodePolyline = (encoded: string): Coordinates[] =>
  decode(encoded).map(([lat, lng]) => ({ lat, lng }));
