import {
  listSavedMuralsInfiniteOptions,
  listSavedRoutesInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";

// The screens and the background sync share these queries, whose first page is kept offline.
const REQUEST_OPTIONS = { query: { limit: 50 } };

export const getSavedMuralsOptions = () => listSavedMuralsInfiniteOptions(REQUEST_OPTIONS);

export const getSavedRoutesOptions = () => listSavedRoutesInfiniteOptions(REQUEST_OPTIONS);
