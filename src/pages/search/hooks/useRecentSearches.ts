import { useMemo } from "react";
import { createStore, useStore } from "zustand";
import { persist } from "zustand/middleware";
import { useUserId } from "@/lib/auth/session-store";
import { getUserStorageKey } from "@/lib/auth/user-data";
import { normalizeSearchText } from "@/lib/text/normalize-search-text";
import { createPreferenceStorage } from "@/services/preference-storage/preference-storage";
import type { SearchTab } from "@/shared/filters/filters";

export type RecentSearch = { text: string; tab: SearchTab };

export type RecentSearches = {
  /** Newest first. */
  searches: RecentSearch[];
  addSearch: (search: RecentSearch) => void;
  clearSearches: () => void;
};

const MAXIMUM_SEARCH_COUNT = 8;

const prependSearch = (searches: RecentSearch[], search: RecentSearch): RecentSearch[] => {
  const key = normalizeSearchText(search.text);
  if (!key) return searches;
  const others = searches.filter(({ text }) => normalizeSearchText(text) !== key);
  return [search, ...others].slice(0, MAXIMUM_SEARCH_COUNT);
};

const createRecentSearchStore = (userId: string | null) =>
  createStore(
    persist<RecentSearches>(
      (set) => ({
        searches: [],
        addSearch: (search) =>
          set(({ searches }) => ({ searches: prependSearch(searches, search) })),
        clearSearches: () => set({ searches: [] }),
      }),
      {
        name: getUserStorageKey(userId ?? "guest", "recent-searches"),
        storage: createPreferenceStorage(),
      },
    ),
  );

/** The current user's recent searches. They stay on this device, and sign-out removes them. */
export const useRecentSearches = (): RecentSearches => {
  const userId = useUserId();
  return useStore(useMemo(() => createRecentSearchStore(userId), [userId]));
};
