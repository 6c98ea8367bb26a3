import { QueryObserver } from "@tanstack/react-query";
import {
  getRouteOptions,
  listSavedRoutesOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { RouteDetail, RouteSummary } from "@/lib/api/generated/types.gen";
import { getUserId } from "@/lib/auth/session-store";
import { storeRouteOffline } from "@/lib/cache/offline-routes";
import { queryClient } from "@/lib/cache/query-client";
import { getOfflineStyleUrls } from "@/shared/offline/offline-style-urls";

const SAVED_ROUTE_LIMIT = 50;

// Fetching a route again restarts its 30 days in the cache.
const RENEWAL_AGE_MS = 7 * 24 * 60 * 60 * 1000;

const loadRoute = async ({ id, updated_at }: RouteSummary): Promise<RouteDetail> => {
  const options = getRouteOptions({ path: { route_id: id } });
  const { data, dataUpdatedAt = 0 } = queryClient.getQueryState(options.queryKey) ?? {};
  const isCurrent = data?.updated_at === updated_at && Date.now() - dataUpdatedAt < RENEWAL_AGE_MS;
  return data && isCurrent ? data : queryClient.fetchQuery({ ...options, staleTime: 0 });
};

/** Keeps the user's saved routes ready offline, also those saved on another device. */
export const startSavedRoutesSync = (): (() => void) => {
  const observer = new QueryObserver(queryClient, {
    ...listSavedRoutesOptions({ query: { limit: SAVED_ROUTE_LIMIT } }),
    enabled: () => getUserId() !== null,
    notifyOnChangeProps: ["dataUpdatedAt"],
  });
  let latestRun = 0;

  const unsubscribe = observer.subscribe(async ({ data }) => {
    const run = ++latestRun;
    for (const summary of data?.results ?? []) {
      // A route that fails to load is tried again when the list next loads.
      const route = await loadRoute(summary).catch(() => undefined);
      if (run !== latestRun) return;
      if (route) await storeRouteOffline(route, getOfflineStyleUrls());
    }
  });

  return () => {
    latestRun += 1;
    unsubscribe();
  };
};
