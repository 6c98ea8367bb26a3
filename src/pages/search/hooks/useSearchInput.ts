import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { subscribeToUserChange } from "@/lib/auth/session-store";
import { type RecentSearch, useRecentSearches } from "@/pages/search/hooks/useRecentSearches";
import { SEARCH_TABS, type SearchTab } from "@/shared/filters/filters";

const DEBOUNCE_DELAY_MS = 300;

/** The field's `text`, the debounced `query` and the tab. Links may pass `tab` and `focus`. */
export const useSearchInput = () => {
  const navigation = useNavigation();
  const link = useLocalSearchParams<{ tab?: string; focus?: string }>();
  const recentSearches = useRecentSearches();
  const { addSearch } = recentSearches;
  const inputRef = useRef<TextInput>(null);
  const [tab, setTab] = useState<SearchTab>("murals");
  const [text, setText] = useState("");
  const [query, setQuery] = useState("");
  const scheduleQuery = useDebouncedCallback(setQuery, DEBOUNCE_DELAY_MS);

  const changeText = (newText: string) => {
    setText(newText);
    scheduleQuery(newText.trim());
    if (newText.trim() === "") scheduleQuery.flush();
  };
  const runSearch = (search: RecentSearch) => {
    setTab(search.tab);
    changeText(search.text);
    scheduleQuery.flush();
    addSearch({ ...search, text: search.text.trim() });
  };

  // Opening a result counts as submitting the search.
  useEffect(
    () => navigation.addListener("blur", () => query && addSearch({ text: query, tab })),
    [navigation, addSearch, query, tab],
  );

  useEffect(() => {
    if (!link.tab && !link.focus) return;
    setTab((currentTab) => SEARCH_TABS.find((name) => name === link.tab) ?? currentTab);
    if (link.focus) inputRef.current?.focus();
    // Removing the parameters lets the same link work again.
    router.setParams({ tab: undefined, focus: undefined });
  }, [link.tab, link.focus]);

  useEffect(
    () =>
      subscribeToUserChange((_userId, previousUserId) => {
        if (!previousUserId) return;
        setText("");
        setQuery("");
      }),
    [],
  );

  return { inputRef, text, query, tab, recentSearches, changeText, setTab, runSearch };
};
