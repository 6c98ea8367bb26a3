import type { Coordinates } from "@/lib/geo/coordinates";
import type { Filters } from "@/shared/filters/filters";
import type { SearchSubject } from "@/shared/filters/search-subject";

const omitEmpty = <Member>(members: Member[]) =>
  members.length > 0 ? [...members].sort() : undefined;

const buildSubjectParameters = (subject: SearchSubject | null) => {
  switch (subject?.kind) {
    case "text":
      return { q: subject.value, tab: subject.tab };
    case "tag":
      return { tag: subject.value };
    case "artist_name":
      return { artist_name: subject.value };
    case "style":
      return { style: [subject.value] };
    case "theme":
      return { theme: [subject.value] };
    default:
      return {};
  }
};

/** The query of `listRoutes`. An inactive filter is `undefined`, which no URL or query key holds. */
export const buildRouteParameters = (filters: Filters, origin: Coordinates | null) => ({
  ...origin,
  distance: filters.distanceKm ?? undefined,
  from: filters.dateRange.from ?? undefined,
  to: filters.dateRange.to ?? undefined,
  theme: omitEmpty(filters.themes),
  sort: filters.sort,
});

/** The query of `listMurals`. A style or theme in `subject` replaces the filter of that name. */
export const buildMuralParameters = (
  filters: Filters,
  origin: Coordinates | null,
  subject: SearchSubject | null = null,
) => ({
  ...buildRouteParameters(filters, origin),
  style: omitEmpty(filters.styles),
  only_unseen: filters.isUnseenOnly || undefined,
  include_gone: filters.shouldIncludeGone || undefined,
  ...buildSubjectParameters(subject),
});

export type MuralParameters = ReturnType<typeof buildMuralParameters>;
