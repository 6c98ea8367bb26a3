import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useUserId } from "@/lib/auth/session-store";
import { ArtistResults } from "@/pages/search/components/artist-results/ArtistResults";
import { BrowseList } from "@/pages/search/components/browse-list/BrowseList";
import { FilterBar } from "@/pages/search/components/filter-bar/FilterBar";
import { MuralResults } from "@/pages/search/components/mural-results/MuralResults";
import { RecentSearchChips } from "@/pages/search/components/recent-search-chips/RecentSearchChips";
import { RouteResults } from "@/pages/search/components/route-results/RouteResults";
import { TagResults } from "@/pages/search/components/tag-results/TagResults";
import { useSearchInput } from "@/pages/search/hooks/useSearchInput";
import { useSearchOrigin } from "@/pages/search/hooks/useSearchOrigin";
import { FilterButton } from "@/shared/filters/filter-button/FilterButton";
import { useFilters } from "@/shared/filters/filter-store";
import { countActiveFilters, FILTER_NAMES, SEARCH_TABS } from "@/shared/filters/filters";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Screen } from "@/shared/ui/screen/Screen";
import { SearchField } from "@/shared/ui/search-field/SearchField";
import { Tabs } from "@/shared/ui/tabs/Tabs";
import { screenMargin, spacing } from "@/theme/scales";

const resultsByTab = {
  murals: MuralResults,
  artists: ArtistResults,
  routes: RouteResults,
  tags: TagResults,
};

export const SearchScreen = () => {
  const { t } = useTranslation();
  const { inputRef, text, query, tab, recentSearches, changeText, setTab, runSearch } =
    useSearchInput();
  const userId = useUserId();
  const origin = useSearchOrigin();
  const hasFilters = countActiveFilters(useFilters(), FILTER_NAMES) > 0;
  const isBrowsing = tab === "murals" && query === "" && !hasFilters;
  const Results = resultsByTab[tab];

  return (
    <Screen>
      <Column gap="sm" style={styles.header}>
        <Row>
          <Column isFlexible>
            <SearchField
              ref={inputRef}
              label={t("search.placeholder")}
              value={text}
              onChangeText={changeText}
              onSubmitEditing={() => runSearch({ text, tab })}
            />
          </Column>
          <FilterButton scope={tab} />
        </Row>
        <Tabs
          options={SEARCH_TABS.map((value) => ({ value, label: t(`search.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Column>
      <OfflineBanner message={t("search.offline")} style={styles.banner} />
      {/* The lists keep their previous rows while loading, which must not outlast a session. */}
      <KeyboardAvoidingView key={userId} behavior="padding" style={styles.body}>
        {origin && isBrowsing && (
          <BrowseList
            origin={origin}
            header={<RecentSearchChips {...recentSearches} onPressSearch={runSearch} />}
          />
        )}
        {origin && !isBrowsing && (
          <>
            <FilterBar tab={tab} query={query} origin={origin} />
            <Results query={query} origin={origin} onClearQuery={() => changeText("")} />
          </>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingHorizontal: screenMargin },
  banner: { marginTop: spacing.sm, marginHorizontal: screenMargin },
  body: { flex: 1 },
});
