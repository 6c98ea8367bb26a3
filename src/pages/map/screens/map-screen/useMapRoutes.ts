import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { getRouteOptions, listRoutesOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { RouteSummary } from "@/lib/api/generated/types.gen";
import type { Coordinates } from "@/lib/geo/coordinates";
import { listLegPoints } from "@/lib/geo/walking-line";
import { FIT_PADDING } from "@/pages/map/camera-params";
import { fitCamera, type MapCamera, type MapRegion } from "@/shared/map/camera";
import { getPinViewport } from "@/shared/map/mural-pins/pin-viewport";

/** A route at the position of its first stop. */
type MapRoute = RouteSummary & Coordinates;

export type MapRoutes = ReturnType<typeof useMapRoutes>;

/** A route that crosses the view can start outside it, so the search reaches about 2 km further. */
const SEARCH_MARGIN_DEGREES = 0.02;
/** A coarse grid, so that fitting a route rarely changes the list. */
const SEARCH_GRID_ZOOM = 12;

const hasStart = (route: RouteSummary): route is MapRoute =>
  route.lat !== null && route.lng !== null;

const getSearchBbox = ({ center, zoom, bounds: [west, south, east, north] }: MapRegion) =>
  getPinViewport({
    center,
    zoom: Math.min(zoom, SEARCH_GRID_ZOOM),
    bounds: [
      west - SEARCH_MARGIN_DEGREES,
      south - SEARCH_MARGIN_DEGREES,
      east + SEARCH_MARGIN_DEGREES,
      north + SEARCH_MARGIN_DEGREES,
    ],
  }).bbox;

/** The most popular routes around `region`, or none without it, and the one that the map draws. */
export const useMapRoutes = (
  region: MapRegion | undefined,
  moveCamera: (camera: MapCamera) => void,
) => {
  const { data, error, isFetching, refetch } = useQuery({
    ...listRoutesOptions({ query: { bbox: region && getSearchBbox(region), sort: "popular" } }),
    enabled: !!region,
    placeholderData: keepPreviousData,
  });
  const routes = region ? (data?.results ?? []).filter(hasStart) : [];
  const [chosenId, selectRoute] = useState<string>();
  const selectedId = (routes.find(({ id }) => id === chosenId) ?? routes[0])?.id;
  const { data: selectedRoute } = useQuery({
    ...getRouteOptions({ path: { route_id: selectedId ?? "" } }),
    enabled: !!selectedId,
  });

  // The first result counts as chosen. A route that a pan selects later does not move the map.
  if (!chosenId && selectedId && !isFetching) selectRoute(selectedId);
  if (chosenId && !region) selectRoute(undefined);

  const fitSelectedRoute = useEffectEvent(() => {
    if (!selectedRoute?.stops.length) return;
    moveCamera(
      fitCamera([...selectedRoute.stops, ...listLegPoints(selectedRoute.legs)], FIT_PADDING),
    );
  });
  const fittedId = selectedRoute?.id === chosenId ? chosenId : undefined;
  useEffect(() => {
    if (fittedId) fitSelectedRoute();
  }, [fittedId]);

  return {
    routes,
    selectedId,
    selectedRoute,
    selectRoute,
    isLoaded: !!data && !isFetching,
    hasFailed: !!error && !isFetching,
    refetch,
  };
};
