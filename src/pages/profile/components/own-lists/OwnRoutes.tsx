import { listOwnRoutesInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { RouteSummary } from "@/lib/api/generated/types.gen";
import { usePagedQuery } from "@/lib/api/usePagedQuery";
import { EmptyContent } from "@/pages/profile/components/empty-content/EmptyContent";
import { OwnItemRow, type OwnItemState } from "@/pages/profile/components/own-lists/OwnItemRow";
import { PagedList } from "@/shared/ui/paged-list/PagedList";

const getRouteState = (route: RouteSummary): OwnItemState => {
  if (route.status === "hidden") return "hidden";
  return route.is_incomplete ? "incomplete" : "published";
};

export const OwnRoutes = () => (
  <PagedList
    query={usePagedQuery(listOwnRoutesInfiniteOptions())}
    empty={<EmptyContent kind="routes" />}
    keyExtractor={(route) => route.id}
    renderItem={({ item: route }) => (
      <OwnItemRow
        item={route}
        photo={route.cover_photos[0]}
        state={getRouteState(route)}
        path={`/r/${route.id}`}
        editPath={`/route-builder?route_id=${route.id}`}
      />
    )}
  />
);
