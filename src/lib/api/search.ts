import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import {
  listArtistNamesOptions,
  listMuralsInfiniteOptions,
  listRoutesInfiniteOptions,
  listTagsInfiniteOptions,
  listUsersInfiniteOptions,
  searchPlacesOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { ListMuralsData, ListRoutesData, ListUsersData } from "@/lib/api/generated/types.gen";
import { usePagedQuery } from "@/lib/api/usePagedQuery";
import type { Coordinates } from "@/lib/geo/coordinates";
import { useLanguage } from "@/lib/i18n/language-store";

// The parameters are part of each query key, so a late response cannot replace a newer one.

const MINIMUM_PLACE_QUERY_LENGTH = 2;

const SEARCH_OPTIONS = { shouldKeepPreviousRows: true };

/** A tab stays mounted. Subscribing again when it regains the focus reloads stale results. */
const useFocusOptions = () => ({ subscribed: useIsFocused() });

export const useMuralSearch = (query: ListMuralsData["query"], isEnabled = true) =>
  usePagedQuery(
    { ...listMuralsInfiniteOptions({ query }), ...useFocusOptions(), enabled: isEnabled },
    SEARCH_OPTIONS,
  );

export const useRouteSearch = (query: ListRoutesData["query"]) =>
  usePagedQuery({ ...listRoutesInfiniteOptions({ query }), ...useFocusOptions() }, SEARCH_OPTIONS);

export const useUserSearch = (query: ListUsersData["query"]) =>
  usePagedQuery({ ...listUsersInfiniteOptions({ query }), ...useFocusOptions() }, SEARCH_OPTIONS);

export const useTagSearch = (q: string) =>
  usePagedQuery(
    { ...listTagsInfiniteOptions({ query: { q } }), ...useFocusOptions() },
    SEARCH_OPTIONS,
  );

/** Artists who are credited by name and have no account. */
export const useArtistNameSearch = (q: string) =>
  useQuery({
    ...listArtistNamesOptions({ query: { q } }),
    enabled: q !== "",
    placeholderData: q ? keepPreviousData : undefined,
  });

/** Streets, neighbourhoods and cities, those near `origin` first. */
export const usePlaceSearch = (q: string, origin: Coordinates) => {
  const isEnabled = q.length >= MINIMUM_PLACE_QUERY_LENGTH;
  return useQuery({
    ...searchPlacesOptions({ query: { q, lang: useLanguage(), ...origin } }),
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
  });
};
