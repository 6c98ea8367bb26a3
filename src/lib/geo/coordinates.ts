export type Coordinates = { lat: number; lng: number };

/** West, south, east, north. West exceeds east across the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

export const WALKING_SPEED_METERS_PER_SECOND = 1.3;

const EARTH_RADIUS_METERS = 6_371_008.8;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Haversine distance in meters. */
export const calculateDistance = (from: Coordinates, to: Coordinates): number => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/** Initial bearing in degrees clockwise from north, in [0, 360). */
export const calculateBearing = (from: Coordinates, to: Coordinates): number => {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lngDelta = toRadians(to.lng - from.lng);
  const radians = Math.atan2(
    Math.sin(lngDelta) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta),
  );
  return ((radians * 180) / Math.PI + 360) % 360;
};

/** The shorter rotation from the angle `from` to `to`, in degrees within [-180, 180]. */
export const calculateRotation = (from: number, to: number): number =>
  to - from - 360 * Math.round((to - from) / 360);

/** The smallest bounds around `points`, which must not be empty. */
export const calculateBounds = (points: Coordinates[]): Bounds => {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
};

export const isInBounds = ({ lat, lng }: Coordinates, bounds: Bounds): boolean => {
  const [west, south, east, north] = bounds;
  const isInLongitudeRange = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInLongitudeRange && lat >= south && lat <= north;
};

/** Converts to a GeoJSON position. */
export const toLngLat = ({ lat, lng }: Coordinates): [lng: number, lat: number] => [lng, lat];

/** Converts from a GeoJSON position. A map panned around the world reports longitudes past ±180. */
export const fromLngLat = ([lng = 0, lat = 0]: number[]): Coordinates => ({
  lat,
  lng: Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360),
});
