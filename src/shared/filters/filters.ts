import type { STYLES, THEMES } from "@/lib/i18n/categories";

export const DISTANCES_KM = [1, 5, 10, 25] as const;
export const SORTS = ["newest", "popular", "nearest"] as const;
export const SEARCH_TABS = ["murals", "artists", "routes", "tags"] as const;

export type StyleSlug = (typeof STYLES)[number];
export type ThemeSlug = (typeof THEMES)[number];
export type SearchTab = (typeof SEARCH_TABS)[number];

/** Calendar dates in `YYYY-MM-DD` form. Both ends are included. */
export type DateRange = { from: string | null; to: string | null };

export type Filters = {
  distanceKm: number | null;
  sort: (typeof SORTS)[number];
  dateRange: DateRange;
  styles: StyleSlug[];
  themes: ThemeSlug[];
  isUnseenOnly: boolean;
  shouldIncludeGone: boolean;
};

export type FilterName = keyof Filters;

export const DEFAULT_FILTERS: Filters = {
  distanceKm: null,
  sort: "newest",
  dateRange: { from: null, to: null },
  styles: [],
  themes: [],
  isUnseenOnly: false,
  shouldIncludeGone: false,
};

export const FILTER_NAMES = Object.keys(DEFAULT_FILTERS) as FilterName[];

/** The filters that apply to each search tab, and to the map. */
export const FILTER_NAMES_BY_SCOPE: Record<SearchTab | "map", FilterName[]> = {
  murals: FILTER_NAMES,
  artists: [],
  routes: ["distanceKm", "sort", "dateRange", "themes"],
  tags: [],
  map: FILTER_NAMES.filter((name) => name !== "sort"),
};

export type FilterScope = keyof typeof FILTER_NAMES_BY_SCOPE;

export const pickFilters = (filters: Filters, names: FilterName[]): Partial<Filters> =>
  Object.fromEntries(names.map((name) => [name, filters[name]]));

/** Each style and theme counts as one filter, as does the date range. */
export const countActiveFilters = (filters: Filters, names: FilterName[]): number => {
  const counts: Record<FilterName, number> = {
    distanceKm: Number(filters.distanceKm !== null),
    sort: Number(filters.sort !== DEFAULT_FILTERS.sort),
    dateRange: Number(filters.dateRange.from !== null || filters.dateRange.to !== null),
    styles: filters.styles.length,
    themes: filters.themes.length,
    isUnseenOnly: Number(filters.isUnseenOnly),
    shouldIncludeGone: Number(filters.shouldIncludeGone),
  };
  return names.reduce((total, name) => total + counts[name], 0);
};
