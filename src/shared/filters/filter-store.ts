import { create } from "zustand";
import { requireAccount } from "@/lib/auth/guest-prompt";
import { subscribeToUserChange } from "@/lib/auth/session-store";
import { toggleMember } from "@/lib/collections/toggle-member";
import {
  DEFAULT_FILTERS,
  FILTER_NAMES,
  type FilterName,
  type Filters,
  pickFilters,
  type StyleSlug,
  type ThemeSlug,
} from "@/shared/filters/filters";
import type { SearchSubject } from "@/shared/filters/search-subject";

type FilterState = {
  /** Map and Search share these. */
  filters: Filters;
  /** The search whose results the map shows instead of every mural. */
  mapSubject: SearchSubject | null;
};

export const useFilterStore = create<FilterState>(() => ({
  filters: DEFAULT_FILTERS,
  mapSubject: null,
}));

export const useFilters = (): Filters => useFilterStore((state) => state.filters);

const getFilters = (): Filters => useFilterStore.getState().filters;

export const updateFilters = (changes: Partial<Filters>): void =>
  useFilterStore.setState({ filters: { ...getFilters(), ...changes } });

export const resetFilters = (names: FilterName[] = FILTER_NAMES): void =>
  updateFilters(pickFilters(DEFAULT_FILTERS, names));

export const toggleStyle = (style: StyleSlug): void =>
  updateFilters({ styles: toggleMember(getFilters().styles, style) });

export const toggleTheme = (theme: ThemeSlug): void =>
  updateFilters({ themes: toggleMember(getFilters().themes, theme) });

/** A guest has no seen log, so turning this filter on asks for an account. */
export const toggleUnseenOnly = (): void => {
  if (getFilters().isUnseenOnly) updateFilters({ isUnseenOnly: false });
  else requireAccount(() => updateFilters({ isUnseenOnly: true }));
};

export const setMapSubject = (mapSubject: SearchSubject | null): void =>
  useFilterStore.setState({ mapSubject });

// A guest who signs in keeps the search in progress.
subscribeToUserChange((_userId, previousUserId) => {
  if (previousUserId) useFilterStore.setState(useFilterStore.getInitialState());
});
