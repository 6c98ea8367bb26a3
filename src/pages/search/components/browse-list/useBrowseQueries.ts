import { useQuery } from "@tanstack/react-query";
import { listStylesOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { useMuralSearch, useRouteSearch, useUserSearch } from "@/lib/api/search";
import type { Coordinates } from "@/lib/geo/coordinates";

export const NEARBY_DISTANCE_KM = 25;

/** Far from any mural, `murals` holds the most popular ones anywhere. */
export const useBrowseQueries = (origin: Coordinates) => {
  const styles = useQuery(listStylesOptions());
  const routes = useRouteSearch({ ...origin, sort: "nearest" });
  const artists = useUserSearch({ is_artist: true });
  const nearbyMurals = useMuralSearch({ ...origin, sort: "popular", distance: NEARBY_DISTANCE_KM });
  const isFarFromMurals = nearbyMurals.data?.pages[0]?.results.length === 0;
  const allMurals = useMuralSearch({ ...origin, sort: "popular" }, isFarFromMurals);

  const refetch = () => {
    const queries = [
      styles,
      routes,
      artists,
      nearbyMurals,
      ...(isFarFromMurals ? [allMurals] : []),
    ];
    return Promise.all(queries.map((query) => query.refetch()));
  };

  return {
    styles,
    routes,
    artists,
    murals: { ...(isFarFromMurals ? allMurals : nearbyMurals), refetch },
    isFarFromMurals,
  };
};
