import { listOwnRoutesInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { RouteSummary } from "@/lib/api/generated/types.gen";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { usePendingRoutes } from "@/lib/outbox/pending-routes";
import { EmptyContent } from "@/pages/profile/components/empty-content/EmptyContent";
import {
  mergePendingRows,
  type OwnRow,
} from "@/pages/profile/components/own-lists/merge-pending-rows";
import { OwnItemRow, type OwnItemState } from "@/pages/profile/components/own-lists/OwnItemRow";
import { PagedList } from "@/shared/ui/paged-list/PagedList";

const getRouteState = (route: RouteSummary): OwnItemState => {
  if (route.status === "hidden") return "hidden";
  return route.is_incomplete ? "incomplete" : "published";
};

export const OwnRoutes = () => {
  const query = usePagedQuery(listOwnRoutesInfiniteOptions());
  const pendingRows = usePendingRoutes().map(({ route, write }) => ({ item: route, write }));
  const rows = mergePendingRows(getPagedRows(query.data), pendingRows);

  return (
    <PagedList<OwnRow<RouteSummary>>
      query={query}
      items={rows}
      empty={<EmptyContent kind="routes" />}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: row }) => (
        <OwnItemRow
          {...row}
          photo={row.item.cover_photos[0]}
          state={getRouteState(row.item)}
          path={`/r/${row.item.id}`}
          editPath={`/route-builder?route_id=${row.item.id}`}
        />
      )}
    />
  );
};
