import History from "lucide-react-native/icons/history";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Rail } from "@/pages/search/components/rail/Rail";
import { SectionTitle } from "@/pages/search/components/section-title/SectionTitle";
import type { RecentSearch, RecentSearches } from "@/pages/search/hooks/useRecentSearches";
import { Chip } from "@/shared/ui/chip/Chip";

type RecentSearchChipsProps = RecentSearches & { onPressSearch: (search: RecentSearch) => void };

export const RecentSearchChips = ({
  searches,
  clearSearches,
  onPressSearch,
}: RecentSearchChipsProps) => {
  const { t } = useTranslation();

  if (searches.length === 0) return null;

  return (
    <>
      <SectionTitle
        title={t("search.browse.recent")}
        action={{ label: t("common.clear"), onPress: clearSearches }}
      />
      <Rail style={styles.rail} contentContainerStyle={styles.chips}>
        {searches.map((search) => (
          <Chip
            key={search.text}
            icon={History}
            label={search.text}
            onPress={() => onPressSearch(search)}
          />
        ))}
      </Rail>
    </>
  );
};

// A scroll view clips touches, so the chips' hit slop must lie inside it.
const HIT_SLOP = 6;

const styles = StyleSheet.create({
  rail: { marginVertical: -HIT_SLOP },
  chips: { paddingVertical: HIT_SLOP },
});
