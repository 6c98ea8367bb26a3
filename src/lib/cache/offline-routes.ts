import { getMuralOptions, getRouteQueryKey } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { MuralSummary, RouteDetail } from "@/lib/api/generated/types.gen";
import { loadPhoto, type PhotoTier } from "@/lib/cache/photo-cache";
import { queryClient } from "@/lib/cache/query-client";
import { type Bounds, type Coordinates, calculateBounds } from "@/lib/geo/coordinates";
import { useConnectionStore } from "@/lib/network/connection-store";
import type { MapPack } from "@/services/offline-maps/types";
import { getServices } from "@/services/provider";

/** `without_map`: the line and pins draw, but the basemap needs a connection. */
export type OfflineRouteStatus = "storing" | "ready" | "without_map" | "unavailable";

/** A route, or a generated walk, which starts at `origin`. */
export type OfflineRoute = Pick<RouteDetail, "id" | "stops"> & {
  is_saved?: boolean;
  origin?: Coordinates;
};

/** There is one generated walk at a time: starting another replaces it, its progress and its map. */
export const GENERATED_WALK_ID = "generated";

// About 500 m, enough for the streets that the line takes between the stops.
const MAP_MARGIN_DEGREES = 0.006;

const getCanPrefetch = () => {
  const { isOnline, isCellular } = useConnectionStore.getState();
  return isOnline && !isCellular;
};

const getIsFulfilled = async (promises: Promise<unknown>[]) =>
  (await Promise.allSettled(promises)).every(({ status }) => status === "fulfilled");

const describePacks = ({ id, stops, origin }: OfflineRoute, styleUrls: string[]): MapPack[] => {
  const [west, south, east, north] = calculateBounds(origin ? [origin, ...stops] : stops);
  const margin = MAP_MARGIN_DEGREES;
  const bounds: Bounds = [west - margin, south - margin, east + margin, north + margin];
  return styleUrls.map((styleUrl) => ({ name: `${id} ${bounds} ${styleUrl}`, styleUrl, bounds }));
};

/** Removes the packs of evicted routes, and those that `currentPacks` replace. */
const removeUnusedPacks = async (routeId: string, currentPacks: MapPack[]): Promise<void> => {
  const { offlineMaps } = getServices();
  for (const { name } of await offlineMaps.list()) {
    const [packRouteId = ""] = name.split(" ");
    const isUsed =
      packRouteId === routeId
        ? currentPacks.some((pack) => pack.name === name)
        : packRouteId === GENERATED_WALK_ID ||
          queryClient.getQueryData(getRouteQueryKey({ path: { route_id: packRouteId } }));
    if (!isUsed) await offlineMaps.remove(name);
  }
};

const storeMap = async (route: OfflineRoute, styleUrls: string[]): Promise<boolean> => {
  const { offlineMaps } = getServices();
  const packs = describePacks(route, styleUrls);
  if (getCanPrefetch() && (await getIsFulfilled(packs.map(offlineMaps.download)))) {
    await removeUnusedPacks(route.id, packs);
  }
  const storedPacks = await offlineMaps.list();
  return packs.every((pack) =>
    storedPacks.some(({ name, isComplete }) => isComplete && name === pack.name),
  );
};

const storeThumbnails = (stops: readonly MuralSummary[], tier: PhotoTier): Promise<boolean> =>
  getIsFulfilled(
    stops.flatMap(({ cover_photo }) =>
      cover_photo ? [loadPhoto(cover_photo.thumbnail_url, tier)] : [],
    ),
  );

/** Stores each stop's own screen with its thumbnails and its full-size cover, one at a time. */
const prefetchStops = async (stops: readonly MuralSummary[], tier: PhotoTier): Promise<void> => {
  for (const { id, cover_photo } of stops) {
    if (!getCanPrefetch()) return;
    const mural = await queryClient.ensureQueryData(getMuralOptions({ path: { mural_id: id } }));
    for (const photo of mural.photos) await loadPhoto(photo.thumbnail_url, tier);
    if (cover_photo) await loadPhoto(cover_photo.url, "full");
  }
};

/** Stores what a walk needs. On cellular it downloads only the stops' thumbnails. */
export const storeRouteOffline = async (
  route: OfflineRoute,
  styleUrls: string[],
): Promise<OfflineRouteStatus> => {
  if (route.stops.length === 0) return "unavailable";
  const tier = route.is_saved ? "saved_route" : "thumbnail";
  const [hasThumbnails, hasMap] = await Promise.all([
    storeThumbnails(route.stops, tier),
    storeMap(route, styleUrls).catch(() => false),
  ]);
  // A walk works without these, so their failure does not change the status.
  await prefetchStops(route.stops, tier).catch(() => undefined);

  if (!hasThumbnails) return "unavailable";
  return hasMap ? "ready" : "without_map";
};

/**
 * Stores the thumbnails and, on Wi-Fi, the basemap of a saved route, and resolves to whether it has
 * both. The stops' own screens would evict the viewed murals, so they wait until it is opened.
 */
export const storeSavedRoute = async (
  route: RouteDetail,
  styleUrls: string[],
): Promise<boolean> => {
  if (route.stops.length === 0) return true;
  const hasThumbnails = await storeThumbnails(route.stops, "saved_route");
  if (!getCanPrefetch()) return false;
  const downloads = describePacks(route, styleUrls).map(getServices().offlineMaps.download);
  return (await getIsFulfilled(downloads)) && hasThumbnails;
};
