import { useEffect, useRef } from "react";
import {
  listProfileMuralsInfiniteOptions,
  listProfileRoutesInfiniteOptions,
  listSeenMuralsInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { MuralSummary, Profile, RouteSummary } from "@/lib/api/generated/types.gen";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { usePendingMurals } from "@/lib/outbox/pending-murals";
import { usePendingRoutes } from "@/lib/outbox/pending-routes";
import {
  mergePendingRows,
  type OwnRow,
} from "@/pages/profile/components/own-lists/merge-pending-rows";

export type ProfileTab = "murals" | "routes" | "map" | "seen";

export type ProfileRow =
  | { type: "mural"; id: string; mural: MuralSummary }
  | { type: "route"; id: string; route: RouteSummary }
  | { type: "map"; id: string; murals: MuralSummary[] };

/** Whole rows of the three-column grid. */
const GRID_PAGE_QUERY = { limit: 48 };

/** The profile reloads more often than its grid, so a new `count` shows that the grid is stale. */
const useRefetchOnChange = (count: number, refetch: () => unknown) => {
  const fetchedCountRef = useRef(count);

  useEffect(() => {
    if (count !== fetchedCountRef.current) refetch();
    fetchedCountRef.current = count;
  }, [count, refetch]);
};

/** The query of the selected tab, and its rows. A tab loads when it is first selected. */
export const useProfileRows = (profile: Profile, tab: ProfileTab) => {
  const path = { handle: profile.user.handle };
  const muralsQuery = usePagedQuery(
    listProfileMuralsInfiniteOptions({ path, query: GRID_PAGE_QUERY }),
  );
  const routesQuery = usePagedQuery({
    ...listProfileRoutesInfiniteOptions({ path }),
    enabled: tab === "routes",
  });
  const seenQuery = usePagedQuery({
    ...listSeenMuralsInfiniteOptions({ query: GRID_PAGE_QUERY }),
    enabled: tab === "seen",
  });
  useRefetchOnChange(profile.mural_count, muralsQuery.refetch);
  const pendingMurals = usePendingMurals().map(({ mural }) => ({ item: mural }));
  const pendingRoutes = usePendingRoutes().map(({ route }) => ({ item: route }));

  const prependPending = <Item extends { id: string }>(
    items: Item[],
    pendingRows: OwnRow<NoInfer<Item>>[],
  ) =>
    profile.is_own && tab !== "seen"
      ? mergePendingRows(items, pendingRows).map(({ item }) => item)
      : items;

  if (tab === "routes") {
    const routes = prependPending(getPagedRows(routesQuery.data), pendingRoutes);
    return {
      query: routesQuery,
      rows: routes.map((route): ProfileRow => ({ type: "route", id: route.id, route })),
    };
  }
  const query = tab === "seen" ? seenQuery : muralsQuery;
  const murals = prependPending(getPagedRows(query.data), pendingMurals);
  const rows: ProfileRow[] =
    tab === "map" && murals.length > 0
      ? [{ type: "map", id: "map", murals }]
      : murals.map((mural) => ({ type: "mural", id: mural.id, mural }));
  return { query, rows };
};
