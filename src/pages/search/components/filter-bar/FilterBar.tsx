import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import type { Coordinates } from "@/lib/geo/coordinates";
import { Rail } from "@/pages/search/components/rail/Rail";
import { showSearchOnMap } from "@/pages/search/map-navigation";
import { ActiveFilterChips } from "@/shared/filters/active-filter-chips/ActiveFilterChips";
import { FilterSheet } from "@/shared/filters/filter-sheet/FilterSheet";
import { useFilters } from "@/shared/filters/filter-store";
import {
  countActiveFilters,
  FILTER_NAMES_BY_SCOPE,
  type FilterName,
  type SearchTab,
} from "@/shared/filters/filters";
import { Chip } from "@/shared/ui/chip/Chip";
import { Text } from "@/shared/ui/text/Text";
import { TextButton } from "@/shared/ui/text-button/TextButton";
import { controlHeight, screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type FilterBarProps = { tab: SearchTab; query: string; origin: Coordinates };

/** These have a chip even while inactive, which opens that filter alone. */
const SHORTCUT_LABEL_KEYS = {
  distanceKm: "common.distance",
  sort: "search.sorts.newest",
  dateRange: "search.filters.anyDate",
} as const;

const SHORTCUT_NAMES = Object.keys(SHORTCUT_LABEL_KEYS) as (keyof typeof SHORTCUT_LABEL_KEYS)[];

/** The filters that apply to `tab` as chips, the active ones first, and "On map". */
export const FilterBar = ({ tab, query, origin }: FilterBarProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const filters = useFilters();
  const [openName, setOpenName] = useState<FilterName | null>(null);
  const mapNavigation = useMutation({
    mutationFn: () => showSearchOnMap(query ? { kind: "text", value: query, tab } : null, origin),
    onMutate: Keyboard.dismiss,
  });
  const names = FILTER_NAMES_BY_SCOPE[tab];
  const canShowOnMap = query !== "" || tab === "murals";
  const shortcutNames = SHORTCUT_NAMES.filter(
    (name) => names.includes(name) && countActiveFilters(filters, [name]) === 0,
  );

  if (names.length === 0 && !canShowOnMap) return null;

  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        <Rail contentContainerStyle={styles.rail}>
          {names.length === 0 && <Text variant="label">{t("search.results")}</Text>}
          <ActiveFilterChips names={names} />
          {shortcutNames.map((name) => (
            <Chip
              key={name}
              label={t(SHORTCUT_LABEL_KEYS[name])}
              onPress={() => setOpenName(name)}
            />
          ))}
        </Rail>
      </View>
      {canShowOnMap && names.length > 0 && <View style={styles.divider} />}
      {canShowOnMap && (
        <TextButton
          label={t("search.onMap")}
          aria-busy={mapNavigation.isPending}
          isDisabled={mapNavigation.isPending}
          onPress={() => mapNavigation.mutate()}
          style={styles.mapButton}
        />
      )}
      {openName && <FilterSheet names={[openName]} onClose={() => setOpenName(null)} />}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: "row", alignItems: "center" },
  divider: { width: 1, height: controlHeight.chip, backgroundColor: colors.border },
  chips: { flex: 1 },
  rail: { paddingVertical: spacing.sm + 2, paddingRight: spacing.xs },
  mapButton: { paddingLeft: spacing.md, paddingRight: screenMargin },
}));
