import { useDistanceOrigin } from "@/lib/geo/distance-origin";
import { buildMuralParameters, type MuralParameters } from "@/shared/filters/filter-parameters";
import { useFilterStore } from "@/shared/filters/filter-store";

/** The shared filters and the map's search as the query of `listMuralPins`, less bbox and zoom. */
export const usePinParameters = (): Omit<MuralParameters, "sort"> => {
  const { filters, mapSubject } = useFilterStore();
  const { origin } = useDistanceOrigin();
  // Without a radius the origin changes no pin, and would only cause refetches.
  const radiusOrigin = filters.distanceKm === null ? null : origin;
  const { sort: _sort, ...parameters } = buildMuralParameters(filters, radiusOrigin, mapSubject);
  return parameters;
};
