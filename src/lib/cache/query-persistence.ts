import type { Query, QueryCacheNotifyEvent, QueryKey } from "@tanstack/react-query";
import { isNotFoundError } from "@/lib/api/errors";
import { getUserId } from "@/lib/auth/session-store";
import { queryClient } from "@/lib/cache/query-client";
import { createRecordTable, getIsExpired } from "@/lib/cache/record-table";
import { getOperationName } from "@/lib/cache/update-cache";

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
const QUERY_LIMITS: Record<string, number> = { getMural: 500, getRoute: 200, listComments: 100 };

/** Pins are stored by area in seen-pins.ts, because a viewport rarely repeats. */
const UNSTORED_OPERATIONS = ["listMuralPins"];

const usedAtByHash = new Map<string, number>();

const getUsedAt = (query: Query) => usedAtByHash.get(query.queryHash) ?? 0;

const storeQuery = (query: Query): void => {
  const { queryKey, queryHash, state } = query;
  if (state.data === undefined || UNSTORED_OPERATIONS.includes(getOperationName(queryKey))) return;
  void queryTable.write(queryHash, {
    queryKey,
    data: state.data,
    updatedAt: state.dataUpdatedAt,
    usedAt: getUsedAt(query),
    userId: getUserId(),
  });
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
  if (event.type === "added" || event.type === "observerAdded") {
    usedAtByHash.set(query.queryHash, Date.now());
    storeQuery(query);
  } else if (event.type === "removed") {
    usedAtByHash.delete(query.queryHash);
    void queryTable.remove(query.queryHash);
  } else if (event.type === "updated" && event.action.type === "success") {
    if (!event.action.manual) usedAtByHash.set(query.queryHash, Date.now());
    storeQuery(query);
    evictBeyondLimit(getOperationName(query.queryKey));
  } else if (event.type === "updated" && event.action.type === "error") {
    if (!isNotFoundError(event.action.error)) return;
    query.setState({ data: undefined });
    void queryTable.remove(query.queryHash);
  }
};

export const restoreQueries = async (): Promise<void> => {
  usedAtByHash.clear();
  for (const [hash, record] of await queryTable.readAll()) {
    const isForeign = record.userId !== null && record.userId !== getUserId();
    if (isForeign || getIsExpired(record)) {
      void queryTable.remove(hash);
    } else {
      usedAtByHash.set(hash, record.usedAt);
      queryClient.setQueryData(record.queryKey, record.data, { updatedAt: record.updatedAt });
    }
  }
};

/** Mirrors the query cache to disk. Returns a function that stops it. */
export const persistQueries = (): (() => void) =>
  queryClient.getQueryCache().subscribe(handleCacheEvent);
