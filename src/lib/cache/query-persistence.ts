import type { InfiniteData, Query, QueryCacheNotifyEvent, QueryKey } from "@tanstack/react-query";
import { isNotFoundError } from "@/lib/api/errors";
import { OFFLINE_FAVOURITE_PAGE_COUNT } from "@/lib/api/favourites";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { getUserId } from "@/lib/auth/session-store";
import { findMuralPreview } from "@/lib/cache/mural-preview";
import { evictPhoto } from "@/lib/cache/photo-cache";
import { queryClient } from "@/lib/cache/query-client";
import { createRecordTable, getIsExpired } from "@/lib/cache/record-table";
import { getOperationName, removeFromCachedLists } from "@/lib/cache/update-cache";

type QueryRecord = {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
  usedAt: number;
  userId: string | null;
};

/** Raise the version when a release can no longer show the responses of an earlier one. */
const queryTable = createRecordTable<QueryRecord>("query", 1);

const DEFAULT_QUERY_LIMIT = 50;
const QUERY_LIMITS: Record<string, number> = {
  getMural: 500,
  // Opened routes, and up to 500 saved ones.
  getRoute: 1000,
  listComments: 100,
  seenPins: 300,
  listMuralPins: 10,
};

// A list reloads every page that it holds.
const DEFAULT_PAGE_LIMIT = 5;
const PAGE_LIMITS: Record<string, number> = {
  listSavedMurals: OFFLINE_FAVOURITE_PAGE_COUNT,
  listSavedRoutes: OFFLINE_FAVOURITE_PAGE_COUNT,
};

const viewedAtByHash = new Map<string, number>();

const getUsedAt = ({ queryHash, state }: Query) =>
  Math.max(viewedAtByHash.get(queryHash) ?? 0, state.dataUpdatedAt);

const getIsPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === "object" && data !== null && "pageParams" in data;

const selectStoredData = ({ queryKey, state: { data } }: Query): unknown => {
  const operation = getOperationName(queryKey);
  // seen-pins.ts stores these by area.
  if (operation === "listMuralPins") return undefined;
  // The related murals are most of the response, and every record is parsed at launch.
  if (operation === "getMural" && data) return { ...data, nearby: [], more_by_artist: [] };
  if (!getIsPaged(data)) return data;
  const pageLimit = PAGE_LIMITS[operation] ?? DEFAULT_PAGE_LIMIT;
  return { pages: data.pages.slice(0, pageLimit), pageParams: data.pageParams.slice(0, pageLimit) };
};

const storeQuery = (query: Query): void => {
  const data = selectStoredData(query);
  if (data === undefined) return;
  void queryTable.write(query.queryHash, {
    queryKey: query.queryKey,
    data,
    updatedAt: query.state.dataUpdatedAt,
    usedAt: getUsedAt(query),
    userId: getUserId(),
  });
};

/** Reads the request, because an item seen only in a list has no earlier response. */
const findEntityId = ({ queryKey }: Query): string | undefined => {
  if (!["getMural", "getRoute"].includes(getOperationName(queryKey))) return undefined;
  const { path } = queryKey[0] as { path: { mural_id?: string; route_id?: string } };
  return path.mural_id ?? path.route_id;
};

const evictMuralPhotos = (muralId: string, detail?: MuralDetail): void => {
  for (const { url, thumbnail_url } of (detail ?? findMuralPreview(muralId))?.photos ?? []) {
    void evictPhoto(url);
    void evictPhoto(thumbnail_url);
  }
};

/** Forgets an item that the server no longer shows, with its list rows and a mural's photos. */
const evictMissing = (query: Query): void => {
  const entityId = findEntityId(query);
  if (entityId && getOperationName(query.queryKey) === "getMural") {
    evictMuralPhotos(entityId, query.state.data as MuralDetail | undefined);
  }
  query.setState({ data: undefined });
  void queryTable.remove(query.queryHash);
  if (entityId) removeFromCachedLists(entityId);
};

/** Keeps the most recently used queries of an operation, and any that a screen shows. */
const evictBeyondLimit = (operation: string): void => {
  const cache = queryClient.getQueryCache();
  const evicted = cache
    .getAll()
    .filter(({ queryKey }) => getOperationName(queryKey) === operation)
    .sort((first, second) => getUsedAt(second) - getUsedAt(first))
    .slice(QUERY_LIMITS[operation] ?? DEFAULT_QUERY_LIMIT);
  for (const query of evicted) if (query.getObserversCount() === 0) cache.remove(query);
};

const handleCacheEvent = (event: QueryCacheNotifyEvent): void => {
  const { query } = event;
  const isOpened = event.type === "observerAdded" && query.getObserversCount() === 1;
  if (event.type === "added" || isOpened) {
    viewedAtByHash.set(query.queryHash, Date.now());
    storeQuery(query);
  } else if (event.type === "removed") {
    viewedAtByHash.delete(query.queryHash);
    void queryTable.remove(query.queryHash);
  } else if (event.type === "updated" && event.action.type === "success") {
    storeQuery(query);
    evictBeyondLimit(getOperationName(query.queryKey));
  } else if (event.type === "updated" && event.action.type === "error") {
    if (isNotFoundError(event.action.error)) evictMissing(query);
  }
};

export const restoreQueries = async (): Promise<void> => {
  viewedAtByHash.clear();
  for (const [hash, record] of await queryTable.readAll()) {
    const isOfOtherUser = record.userId !== null && record.userId !== getUserId();
    if (isOfOtherUser || getIsExpired(record)) {
      void queryTable.remove(hash);
    } else {
      viewedAtByHash.set(hash, record.usedAt);
      queryClient.setQueryData(record.queryKey, record.data, { updatedAt: record.updatedAt });
    }
  }
  // Stored data shows at once, and reloads when a screen uses it.
  await queryClient.invalidateQueries({ refetchType: "none" });
};

/** Mirrors the query cache to disk. Returns a function that stops it. */
export const persistQueries = (): (() => void) =>
  queryClient.getQueryCache().subscribe(handleCacheEvent);
