import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { listRoutesOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { useMuralSearch } from "@/lib/api/search";
import { ListOriginNote } from "@/pages/search/components/list-origin-note/ListOriginNote";
import { NoMurals } from "@/pages/search/components/no-murals/NoMurals";
import { Rail } from "@/pages/search/components/rail/Rail";
import { TagRoutes } from "@/pages/search/components/works-grid/TagRoutes";
import { useResultListProps } from "@/pages/search/hooks/useResultListProps";
import { MuralGrid } from "@/shared/cards/mural-grid/MuralGrid";
import type { MuralParameters } from "@/shared/filters/filter-parameters";
import { type Filters, SORTS } from "@/shared/filters/filters";
import { Chip } from "@/shared/ui/chip/Chip";
import { spacing } from "@/theme/scales";

type WorksGridProps = {
  parameters: MuralParameters;
  onSortChange: (sort: Filters["sort"]) => void;
};

const MAXIMUM_ROUTE_COUNT = 10;

export const WorksGrid = ({ parameters, onSortChange }: WorksGridProps) => {
  const { t } = useTranslation();
  const murals = useMuralSearch(parameters);
  const listProps = useResultListProps<MuralSummary>(parameters.sort, murals);
  const isEmpty = murals.data?.pages[0]?.results.length === 0;

  const tag = "tag" in parameters ? parameters.tag : undefined;
  const routeQuery = useQuery({
    ...listRoutesOptions({ query: { tag, sort: "popular", limit: MAXIMUM_ROUTE_COUNT } }),
    enabled: tag !== undefined,
  });
  const routes = routeQuery.data?.results ?? [];

  const header = (
    <>
      <Rail role="group" aria-label={t("search.filters.sort")} contentContainerStyle={styles.sorts}>
        {SORTS.map((sort) => (
          <Chip
            key={sort}
            label={t(`search.sorts.${sort}`)}
            isSelected={sort === parameters.sort}
            onPress={() => onSortChange(sort)}
          />
        ))}
      </Rail>
      {!murals.isLoadingError && <ListOriginNote />}
    </>
  );

  return (
    <MuralGrid
      {...listProps}
      query={murals}
      ListHeaderComponent={
        <>
          {routes.length > 0 && <TagRoutes routes={routes} hasMurals={!isEmpty} />}
          {!isEmpty && header}
        </>
      }
      empty={routes.length > 0 || routeQuery.isLoading ? <View /> : <NoMurals />}
    />
  );
};

const styles = StyleSheet.create({
  sorts: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
