import type { MapFeature } from "@/lib/cache/useMuralPins";
import { type Coordinates, calculateDistance, fromLngLat } from "@/lib/geo/coordinates";
import type { RowMural } from "@/shared/cards/mural-row/MuralRow";

export type MuralPin = RowMural & {
  address: string;
  like_count: number;
  photo_count: number;
  is_saved: boolean;
};

/** Murals that the server has counted instead of listing. */
export type MuralCell = Coordinates & { muralCount: number };

/** Pins closer than this overlap even at the maximum zoom. */
const SAME_POINT_METERS = 4;

export const parsePins = (features: MapFeature[]): MuralPin[] =>
  features.flatMap(({ geometry, properties }) => {
    const { id, artist_handle: handle, thumbnail_url: url } = properties;
    if (!id) return [];
    return {
      ...fromLngLat(geometry.coordinates),
      id,
      title: properties.title ?? "",
      artist: handle ? { handle } : null,
      artist_name: properties.artist_name ?? "",
      address: properties.address ?? "",
      cover_photo: url ? { url } : null,
      like_count: properties.like_count ?? 0,
      photo_count: properties.photo_count ?? 0,
      is_saved: !!properties.is_saved,
      is_seen: properties.is_seen,
      is_gone: properties.is_gone,
      ...(properties.is_pending && { published_at: null }),
    };
  });

export const parseCells = (features: MapFeature[]): MuralCell[] =>
  features
    .filter(({ properties }) => !properties.id)
    .map(({ geometry, properties }) => ({
      ...fromLngLat(geometry.coordinates),
      muralCount: properties.mural_count,
    }));

export const listPinsAt = (pins: MuralPin[], position: Coordinates): MuralPin[] =>
  pins.filter((pin) => calculateDistance(pin, position) < SAME_POINT_METERS);

export const sortByDistance = <Point extends Coordinates>(
  points: Point[],
  origin: Coordinates,
): Point[] =>
  points
    .map((point) => ({ point, meters: calculateDistance(origin, point) }))
    .sort((first, second) => first.meters - second.meters)
    .map(({ point }) => point);
