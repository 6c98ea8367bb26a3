import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { resetFilters, updateFilters, useFilters } from "@/shared/filters/filter-store";
import {
  countActiveFilters,
  DISTANCES_KM,
  FILTER_NAMES_BY_SCOPE,
  type SearchTab,
} from "@/shared/filters/filters";
import { EmptyState } from "@/shared/ui/states/EmptyState";

type NoResultsProps = { tab: SearchTab; query: string; onClearQuery: () => void };

/** Offers the smallest change that may give results: a wider distance, no filters, or no text. */
export const NoResults = ({ tab, query, onClearQuery }: NoResultsProps) => {
  const { t } = useTranslation();
  const filters = useFilters();
  const names = FILTER_NAMES_BY_SCOPE[tab].filter((name) => name !== "sort");
  const distanceKm = names.includes("distanceKm") ? filters.distanceKm : null;
  const stateProps = { icon: SearchX, title: t(`search.noResults.titles.${tab}`) };
  const clearFilters = {
    label: t("common.clearFilters"),
    onPress: () => resetFilters(names),
  };

  if (distanceKm !== null) {
    const widerKm = DISTANCES_KM.find((candidate) => candidate > distanceKm) ?? null;
    return (
      <EmptyState
        {...stateProps}
        message={t("search.noResults.withinDistance", { distanceKm })}
        action={{
          label: widerKm
            ? t("search.noResults.widen", { distanceKm: widerKm })
            : t("search.noResults.searchEverywhere"),
          onPress: () => updateFilters({ distanceKm: widerKm }),
        }}
        secondaryAction={clearFilters}
      />
    );
  }
  if (countActiveFilters(filters, names) > 0) {
    return (
      <EmptyState
        {...stateProps}
        message={t("search.noResults.withFilters")}
        action={clearFilters}
      />
    );
  }
  if (query === "") {
    const action =
      tab === "routes"
        ? { label: t("route.actions.create"), onPress: () => router.push("/route-builder") }
        : { label: t("common.addMural"), onPress: () => router.push("/upload") };
    return (
      <EmptyState {...stateProps} message={t("search.noResults.nothingYet")} action={action} />
    );
  }
  return (
    <EmptyState
      {...stateProps}
      message={t("search.noResults.forQuery", { query })}
      action={{ label: t("search.noResults.clearQuery"), onPress: onClearQuery }}
    />
  );
};
