import { type InfiniteData, InfiniteQueryObserver, type QueryKey } from "@tanstack/react-query";
import {
  getSavedMuralsOptions,
  getSavedRoutesOptions,
  OFFLINE_FAVOURITE_PAGE_COUNT,
} from "@/lib/api/favourites";
import { getRouteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { MuralSummary, RouteDetail, RouteSummary } from "@/lib/api/generated/types.gen";
import {
  getCursorOptions,
  getPagedRows,
  type Page,
  type PagedOptions,
} from "@/lib/api/usePagedQuery";
import { getUserId } from "@/lib/auth/session-store";
import { storeSavedRoute } from "@/lib/cache/offline-routes";
import { loadPhoto } from "@/lib/cache/photo-cache";
import { queryClient } from "@/lib/cache/query-client";
import { getOfflineStyleUrls } from "@/shared/offline/offline-style-urls";

// Fetching a route again restarts its 30 days in the cache.
const RENEWAL_AGE_MS = 7 * 24 * 60 * 60 * 1000;

const loadRoute = async ({ id, updated_at }: RouteSummary): Promise<RouteDetail> => {
  const options = getRouteOptions({ path: { route_id: id } });
  const { data, dataUpdatedAt = 0 } = queryClient.getQueryState(options.queryKey) ?? {};
  const isCurrent = data?.updated_at === updated_at && Date.now() - dataUpdatedAt < RENEWAL_AGE_MS;
  return data && isCurrent ? data : queryClient.fetchQuery({ ...options, staleTime: 0 });
};

const storeRoute = async (summary: RouteSummary, getIsCurrent: () => boolean): Promise<boolean> => {
  const route = await loadRoute(summary);
  return getIsCurrent() && storeSavedRoute(route, getOfflineStyleUrls());
};

const storeMural = async ({ cover_photo }: MuralSummary): Promise<boolean> => {
  if (cover_photo) await loadPhoto(cover_photo.thumbnail_url, "thumbnail");
  return true;
};

/**
 * Keeps a list loaded, and calls `storeRow` for one row at a time. A row for which it does not
 * resolve to true is tried again when the list next loads.
 */
const startListSync = <
  Response extends Page<object>,
  QueryError,
  Key extends QueryKey,
  PageParameter,
>(
  options: PagedOptions<Response, QueryError, Key, PageParameter>,
  storeRow: (row: Response["results"][number], getIsCurrent: () => boolean) => Promise<boolean>,
): (() => void) => {
  const observer = new InfiniteQueryObserver<
    Response,
    QueryError,
    InfiniteData<Response>,
    Key,
    PageParameter
  >(queryClient, {
    ...options,
    ...getCursorOptions<PageParameter>(),
    enabled: () => getUserId() !== null,
    notifyOnChangeProps: ["dataUpdatedAt"],
  });
  // A reload keeps the identity of an unchanged row.
  const storedRows = new WeakSet<object>();
  let latestRun = 0;

  const getCanLoadPage = () => {
    const { data, hasNextPage, isError } = observer.getCurrentResult();
    return hasNextPage && !isError && (data?.pages.length ?? 0) < OFFLINE_FAVOURITE_PAGE_COUNT;
  };

  const unsubscribe = observer.subscribe(async () => {
    const run = ++latestRun;
    const getIsCurrent = () => run === latestRun;
    while (getIsCurrent() && getCanLoadPage())
      await observer.fetchNextPage({ cancelRefetch: false });
    for (const row of getPagedRows(observer.getCurrentResult().data)) {
      if (!getIsCurrent()) return;
      if (storedRows.has(row)) continue;
      if (await storeRow(row, getIsCurrent).catch(() => false)) storedRows.add(row);
    }
  });
  return () => {
    latestRun += 1;
    unsubscribe();
  };
};

/** Keeps Favourites ready offline without a visit to it, also those saved on another device. */
export const startFavouritesSync = (): (() => void) => {
  const stopRouteSync = startListSync(getSavedRoutesOptions(), storeRoute);
  const stopMuralSync = startListSync(getSavedMuralsOptions(), storeMural);
  return () => {
    stopRouteSync();
    stopMuralSync();
  };
};
