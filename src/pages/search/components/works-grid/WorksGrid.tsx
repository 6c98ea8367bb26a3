import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { useMuralSearch } from "@/lib/api/search";
import { ListOriginNote } from "@/pages/search/components/list-origin-note/ListOriginNote";
import { NoMurals } from "@/pages/search/components/no-murals/NoMurals";
import { Rail } from "@/pages/search/components/rail/Rail";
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

export const WorksGrid = ({ parameters, onSortChange }: WorksGridProps) => {
  const { t } = useTranslation();
  const murals = useMuralSearch(parameters);
  const listProps = useResultListProps<MuralSummary>(parameters.sort, murals.isPlaceholderData);
  const isEmpty = murals.data?.pages[0]?.results.length === 0;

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
      ListHeaderComponent={isEmpty ? null : header}
      empty={<NoMurals />}
    />
  );
};

const styles = StyleSheet.create({
  sorts: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
