import type { Coordinates } from "@/lib/geo/coordinates";

type Exif = Record<string, unknown>;

/** iOS gives unsigned degrees with a hemisphere letter. Android gives the letter and the sign. */
const readDegrees = (value: unknown, reference: unknown): number => {
  if (typeof value !== "number") return Number.NaN;
  return /^[SW]/i.test(String(reference)) ? -Math.abs(value) : value;
};

export const readExifPosition = (exif: Exif | null | undefined): Coordinates | null => {
  const lat = readDegrees(exif?.GPSLatitude, exif?.GPSLatitudeRef);
  const lng = readDegrees(exif?.GPSLongitude, exif?.GPSLongitudeRef);
  // Android's picker redacts a position to 0,0, or to 0/0 rationals, which arrive as NaN.
  const isRedacted = lat === 0 && lng === 0;
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && !isRedacted ? { lat, lng } : null;
};
