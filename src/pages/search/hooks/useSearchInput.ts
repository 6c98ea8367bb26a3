import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { subscribeToUserChange } from "@/lib/auth/session-store";
import { type RecentSearch, useRecentSearches } from "@/pages/search/hooks/useRecentSearches";
import { clearLinkParams } from "@/shared/filters/clear-link-params";
import { SEARCH_TABS, type SearchTab } from "@/shared/filters/filters";

type SearchLink = { tab?: string; focus?: string };

const DEBOUNCE_DELAY_MS = 300;

/** The field's `text`, the debounced `query` and the tab. Links may pass `tab` and `focus`. */
export const useSearchInput = () => {
  const navigation = useNavigation();
  const link = useLocalSearchParams<SearchLink>();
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
    clearLinkParams(["tab", "focus"]);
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
