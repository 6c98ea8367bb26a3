import { useTranslation } from "react-i18next";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { useMuralSearch } from "@/lib/api/search";
import { ListOriginNote } from "@/pages/search/components/list-origin-note/ListOriginNote";
import { NoResults } from "@/pages/search/components/no-results/NoResults";
import { PlaceRail } from "@/pages/search/components/place-rail/PlaceRail";
import { useResultListProps } from "@/pages/search/hooks/useResultListProps";
import type { ResultsProps } from "@/pages/search/results-props";
import { MuralGrid } from "@/shared/cards/mural-grid/MuralGrid";
import { buildMuralParameters } from "@/shared/filters/filter-parameters";
import { useFilters } from "@/shared/filters/filter-store";

export const MuralResults = ({ query, origin, onClearQuery }: ResultsProps) => {
  const { t } = useTranslation();
  const filters = useFilters();
  const murals = useMuralSearch({
    ...buildMuralParameters(filters, origin),
    q: query || undefined,
  });
  const listProps = useResultListProps<MuralSummary>([query, filters], murals);

  return (
    <MuralGrid
      {...listProps}
      query={murals}
      errorTitle={t("search.errorTitle")}
      ListHeaderComponent={
        <>
          <PlaceRail query={query} origin={origin} />
          {!murals.isLoadingError && <ListOriginNote />}
        </>
      }
      empty={<NoResults tab="murals" query={query} onClearQuery={onClearQuery} />}
    />
  );
};
