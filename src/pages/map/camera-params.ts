import { parseNumber, parsePosition } from "@/lib/geo/parse-position";
import { fitCamera, type MapCamera, ZOOM } from "@/shared/map/camera";

export type CameraParams = { lat?: string; lng?: string; zoom?: string; bbox?: string };

/** Keeps fitted pins clear of the header, the buttons and the strip. */
export const FIT_PADDING = { top: 200, bottom: 140, left: 48, right: 80 };

/** The camera for `?lat=&lng=&zoom=` or `?bbox=`. Invalid values are ignored. */
export const parseCameraParams = ({
  lat,
  lng,
  zoom,
  bbox,
}: CameraParams): MapCamera | undefined => {
  const center = parsePosition(lat, lng);
  if (center) return { center, zoom: Math.max(0, parseNumber(zoom, ZOOM.maximum) ?? ZOOM.street) };

  const [west, south, east, north] = String(bbox).split(",");
  const southWest = parsePosition(south, west);
  const northEast = parsePosition(north, east);
  return southWest && northEast && fitCamera([southWest, northEast], FIT_PADDING);
};
