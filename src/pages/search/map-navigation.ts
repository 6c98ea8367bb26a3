import { router } from "expo-router";
import { listMuralsOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { Place } from "@/lib/api/generated/types.gen";
import { queryClient } from "@/lib/cache/query-client";
import { type Coordinates, calculateDistance } from "@/lib/geo/coordinates";
import { buildMuralParameters, type MuralParameters } from "@/shared/filters/filter-parameters";
import { resetFilters, setMapSubject, useFilterStore } from "@/shared/filters/filter-store";
import type { SearchSubject } from "@/shared/filters/search-subject";
import { fitCamera, type MapCamera } from "@/shared/map/camera";

const FIT_RADIUS_METERS = 25_000;

export const getNearestMuralsOptions = (parameters: MuralParameters) =>
  listMuralsOptions({ query: { ...parameters, sort: "nearest" } });

/** Fits the first of `positions` and those in its city. One abroad would zoom out too far. */
export const fitNearest = (positions: Coordinates[]): MapCamera | null => {
  const [nearest] = positions;
  if (!nearest) return null;
  return fitCamera(
    positions.filter((position) => calculateDistance(nearest, position) <= FIT_RADIUS_METERS),
  );
};

const openMap = (camera: MapCamera | null): void => {
  if (!camera) router.navigate("/");
  else if ("bounds" in camera)
    router.navigate({ pathname: "/", params: { bbox: camera.bounds.join(",") } });
  else router.navigate({ pathname: "/", params: { ...camera.center, zoom: camera.zoom } });
};

/** Shows a search as pins, at its nearest matches. If those fail to load, the map stays put. */
export const showSearchOnMap = async (subject: SearchSubject | null, origin: Coordinates) => {
  const parameters = buildMuralParameters(useFilterStore.getState().filters, origin, subject);
  const page = await queryClient.fetchQuery(getNearestMuralsOptions(parameters)).catch(() => null);
  setMapSubject(subject);
  openMap(fitNearest(page?.results ?? []));
};

/** Moves the map to `place`, and drops a distance filter that would leave it without pins. */
export const showPlaceOnMap = (place: Place, origin: Coordinates): void => {
  const { distanceKm } = useFilterStore.getState().filters;
  if (distanceKm !== null && calculateDistance(origin, place) > distanceKm * 1000) {
    resetFilters(["distanceKm"]);
  }
  setMapSubject(null);
  openMap({ center: { lat: place.lat, lng: place.lng }, zoom: place.zoom });
};
