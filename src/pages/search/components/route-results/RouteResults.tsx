import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { RouteSummary } from "@/lib/api/generated/types.gen";
import { useRouteSearch } from "@/lib/api/search";
import { ListOriginNote } from "@/pages/search/components/list-origin-note/ListOriginNote";
import { NoResults } from "@/pages/search/components/no-results/NoResults";
import { useResultListProps } from "@/pages/search/hooks/useResultListProps";
import type { ResultsProps } from "@/pages/search/results-props";
import { RouteCard } from "@/shared/cards/route-card/RouteCard";
import { buildRouteParameters } from "@/shared/filters/filter-parameters";
import { useFilters } from "@/shared/filters/filter-store";
import { Column } from "@/shared/ui/column/Column";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { screenMargin, spacing } from "@/theme/scales";

const CARD_HEIGHT = 186;

export const RouteResults = ({ query, origin, onClearQuery }: ResultsProps) => {
  const { t } = useTranslation();
  const filters = useFilters();
  const routes = useRouteSearch({
    ...buildRouteParameters(filters, origin),
    q: query || undefined,
  });
  const listProps = useResultListProps<RouteSummary>([query, filters], routes);

  return (
    <PagedList
      {...listProps}
      query={routes}
      keyExtractor={(route) => route.id}
      renderItem={({ item }) => <RouteCard route={item} style={styles.card} />}
      skeleton={
        <Column gap="lg" style={styles.card}>
          <Skeleton height={CARD_HEIGHT} />
          <Skeleton height={CARD_HEIGHT} />
        </Column>
      }
      errorTitle={t("search.errorTitle")}
      ListHeaderComponent={routes.isLoadingError ? null : <ListOriginNote />}
      empty={<NoResults tab="routes" query={query} onClearQuery={onClearQuery} />}
    />
  );
};

const styles = StyleSheet.create({
  card: { marginHorizontal: screenMargin, marginBottom: spacing.lg },
});
