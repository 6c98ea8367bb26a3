import Hash from "lucide-react-native/icons/hash";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { TagResult } from "@/lib/api/generated/types.gen";
import { useTagSearch } from "@/lib/api/search";
import { getPagedRows } from "@/lib/api/usePagedQuery";
import { NoResults } from "@/pages/search/components/no-results/NoResults";
import { SectionTitle } from "@/pages/search/components/section-title/SectionTitle";
import { CategoryChips } from "@/pages/search/components/tag-results/CategoryChips";
import { WorksRow } from "@/pages/search/components/works-row/WorksRow";
import { useResultListProps } from "@/pages/search/hooks/useResultListProps";
import type { ResultsProps } from "@/pages/search/results-props";
import { matchCategories } from "@/pages/search/search-text";
import { PagedList } from "@/shared/ui/paged-list/PagedList";

/** The server stops counting a tag's murals here. */
const MAXIMUM_MURAL_COUNT = 100;

/** The matching styles and themes above the free-text tags. */
export const TagResults = ({ query, onClearQuery }: ResultsProps) => {
  const { t } = useTranslation();
  const tags = useTagSearch(query);
  const listProps = useResultListProps<TagResult>(query, tags);
  const { styles, themes } = matchCategories(query);
  const hasCategories = styles.length + themes.length > 0;
  const hasTags = getPagedRows(tags.data).length > 0;

  const renderTag = ({
    item: { name, mural_count: count, thumbnail_url },
  }: {
    item: TagResult;
  }) => (
    <WorksRow
      subject={{ kind: "tag", value: name }}
      icon={Hash}
      thumbnailUrl={thumbnail_url}
      detail={t(count < MAXIMUM_MURAL_COUNT ? "search.muralCount" : "search.minimumMuralCount", {
        count,
      })}
    />
  );

  return (
    <PagedList
      {...listProps}
      query={tags}
      keyExtractor={(tag) => `${tag.kind}:${tag.name}`}
      renderItem={renderTag}
      errorTitle={t("search.errorTitle")}
      ListHeaderComponent={
        <>
          <CategoryChips
            title={t("search.styles")}
            subjects={styles.map((value) => ({ kind: "style", value }))}
          />
          <CategoryChips
            title={t("search.themes")}
            subjects={themes.map((value) => ({ kind: "theme", value }))}
          />
          {hasCategories && hasTags && <SectionTitle title={t("search.tabs.tags")} />}
        </>
      }
      empty={
        hasCategories ? (
          <View />
        ) : (
          <NoResults tab="tags" query={query} onClearQuery={onClearQuery} />
        )
      }
    />
  );
};
