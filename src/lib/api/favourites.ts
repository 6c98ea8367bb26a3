import {
  listSavedMuralsInfiniteOptions,
  listSavedRoutesInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";

// The screens and the background sync share these queries, whose first pages are kept offline.
const REQUEST_OPTIONS = { query: { limit: 50 } };
export const OFFLINE_FAVOURITE_PAGE_COUNT = 10;

export const getSavedMuralsOptions = () => listSavedMuralsInfiniteOptions(REQUEST_OPTIONS);

export const getSavedRoutesOptions = () => listSavedRoutesInfiniteOptions(REQUEST_OPTIONS);
