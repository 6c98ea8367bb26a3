import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { listMuralPinsQueryKey } from "@/lib/api/generated/@tanstack/react-query.gen";
import { listMuralPins } from "@/lib/api/generated/sdk.gen";
import type { ListMuralPinsData, PinFeature } from "@/lib/api/generated/types.gen";
import { listSeenPins, storeSeenPins } from "@/lib/cache/seen-pins";
import type { Bounds } from "@/lib/geo/coordinates";
import { type PendingMural, usePendingMurals } from "@/lib/outbox/pending-murals";

type PinQuery = ListMuralPinsData["query"];

export type MapFeature = PinFeature & { properties: { is_pending?: boolean } };

const WORLD_QUERY = { bbox: "-180,-90,180,90", zoom: 0 };

// The other parameters are filters.
const NEUTRAL_PARAMETERS = ["bbox", "zoom", "lat", "lng", "sort", "tab"];

const parseBounds = ({ bbox }: PinQuery) => bbox.split(",").map(Number) as Bounds;

const getHasFilter = (query: PinQuery) =>
  Object.entries(query).some(
    ([name, value]) => !NEUTRAL_PARAMETERS.includes(name) && value && String(value) !== "",
  );

const fetchPins = async (query: PinQuery, signal: AbortSignal) => {
  const { data } = await listMuralPins({ query, signal });
  const hasCluster = data.features.some(({ properties }) => !properties.id);
  storeSeenPins(data.features, hasCluster || getHasFilter(query) ? undefined : parseBounds(query));
  return data;
};

const toPendingPin = ({ mural }: PendingMural): MapFeature => ({
  type: "Feature",
  geometry: { type: "Point", coordinates: [mural.lng, mural.lat] },
  properties: {
    mural_count: 1,
    id: mural.id,
    title: mural.title,
    artist_handle: mural.artist?.handle ?? null,
    artist_name: mural.artist_name,
    address: "",
    thumbnail_url: mural.cover_photo?.thumbnail_url,
    like_count: 0,
    photo_count: mural.photo_count,
    is_gone: false,
    is_saved: false,
    is_seen: false,
    is_pending: true,
  },
});

/**
 * The features of a viewport, or of none while `query` is null: the server's, or else the pins
 * seen there before, which are not filtered. Murals that wait in the outbox are added.
 */
export const useMuralPins = (query: PinQuery | null) => {
  const viewport = query ?? WORLD_QUERY;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: listMuralPinsQueryKey({ query: viewport }),
    queryFn: ({ signal }) => fetchPins(viewport, signal),
    enabled: query !== null,
    placeholderData: keepPreviousData,
  });
  const pendingPins = usePendingMurals().map(toPendingPin);
  const pendingIds = new Set(pendingPins.map(({ properties }) => properties.id));
  const knownFeatures = data?.features ?? (query ? listSeenPins(parseBounds(query)) : []);
  const features: MapFeature[] = [
    ...knownFeatures.filter(({ properties }) => !pendingIds.has(properties.id)),
    ...pendingPins,
  ];

  return { features, hasLoaded: data !== undefined, error, isFetching, refetch };
};
