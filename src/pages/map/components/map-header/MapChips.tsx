import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { STYLES, THEMES } from "@/lib/i18n/categories";
import { ActiveFilterChips } from "@/shared/filters/active-filter-chips/ActiveFilterChips";
import {
  toggleStyle,
  toggleTheme,
  toggleUnseenOnly,
  useFilters,
} from "@/shared/filters/filter-store";
import { Chip } from "@/shared/ui/chip/Chip";
import { screenMargin, spacing } from "@/theme/scales";

export type MapChipsProps = { isShowingRoutes: boolean; onToggleRoutes: () => void };

const formatTag = (name: string) => `#${name.toLowerCase()}`;

export const MapChips = ({ isShowingRoutes, onToggleRoutes }: MapChipsProps) => {
  const { t } = useTranslation();
  const filters = useFilters();
  const categories = [
    ...STYLES.filter((slug) => slug !== "other").map((slug) => ({
      label: formatTag(t(`common.styles.${slug}`)),
      isSelected: filters.styles.includes(slug),
      onPress: () => toggleStyle(slug),
    })),
    ...THEMES.filter((slug) => slug !== "other").map((slug) => ({
      label: formatTag(t(`common.themes.${slug}`)),
      isSelected: filters.themes.includes(slug),
      onPress: () => toggleTheme(slug),
    })),
  ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      <Chip
        tone="route"
        icon={Route}
        label={t("map.routes")}
        isSelected={isShowingRoutes}
        onPress={onToggleRoutes}
      />
      {!isShowingRoutes && (
        <>
          <ActiveFilterChips names={["distanceKm", "dateRange", "shouldIncludeGone"]} />
          <Chip
            label={t("search.filters.unseen")}
            isSelected={filters.isUnseenOnly}
            onPress={toggleUnseenOnly}
          />
          {categories.map((category) => (
            <Chip key={category.label} {...category} />
          ))}
        </>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: screenMargin, paddingVertical: spacing.sm },
});
