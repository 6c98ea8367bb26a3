import {
  listProfileMuralsInfiniteOptions,
  listProfileRoutesInfiniteOptions,
  listSeenMuralsInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { MuralSummary, Profile, RouteSummary } from "@/lib/api/generated/types.gen";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";

export type ProfileTab = "murals" | "routes" | "map" | "seen";

export type ProfileRow =
  | { type: "mural"; id: string; mural: MuralSummary }
  | { type: "route"; id: string; route: RouteSummary }
  | { type: "map"; id: string; murals: MuralSummary[] };

/** Whole rows of the three-column grid. */
const GRID_PAGE_QUERY = { limit: 48 };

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

  if (tab === "routes") {
    const routes = getPagedRows(routesQuery.data);
    return {
      query: routesQuery,
      rows: routes.map((route): ProfileRow => ({ type: "route", id: route.id, route })),
    };
  }
  const query = tab === "seen" ? seenQuery : muralsQuery;
  const murals = getPagedRows(query.data);
  const rows: ProfileRow[] =
    tab === "map" && murals.length > 0
      ? [{ type: "map", id: "map", murals }]
      : murals.map((mural) => ({ type: "mural", id: mural.id, mural }));
  return { query, rows };
};
