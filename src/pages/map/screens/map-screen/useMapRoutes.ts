import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { listRoutesOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { RouteSummary } from "@/lib/api/generated/types.gen";
import { type Coordinates, isInBounds } from "@/lib/geo/coordinates";
import type { MapRegion } from "@/shared/map/camera";
import { getPinViewport } from "@/shared/map/mural-pins/pin-viewport";

/** A route at the position of its first stop. */
export type MapRoute = RouteSummary & Coordinates;

export type MapRoutes = ReturnType<typeof useMapRoutes>;

const hasStart = (route: RouteSummary): route is MapRoute =>
  route.lat !== null && route.lng !== null;

/** The most popular routes that start in `region`, and the highlighted one. */
export const useMapRoutes = (region: MapRegion | undefined) => {
  const [selectedId, selectRoute] = useState<string>();
  const { data, error, isFetching, refetch } = useQuery({
    ...listRoutesOptions({
      query: { bbox: region && getPinViewport(region).bbox, sort: "popular" },
    }),
    enabled: !!region,
    placeholderData: keepPreviousData,
  });
  const routes = (data?.results ?? [])
    .filter(hasStart)
    .filter((route) => region && isInBounds(route, region.bounds));

  return {
    routes,
    selectedId: (routes.find(({ id }) => id === selectedId) ?? routes[0])?.id,
    selectRoute,
    isLoaded: !!data && !isFetching,
    hasFailed: !!error && !isFetching,
    refetch,
  };
};
