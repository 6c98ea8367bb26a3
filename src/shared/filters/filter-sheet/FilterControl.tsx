import { useTranslation } from "react-i18next";
import { STYLES, THEMES } from "@/lib/i18n/categories";
import { ChipToggles } from "@/shared/filters/filter-sheet/ChipToggles";
import { DateRangeFields } from "@/shared/filters/filter-sheet/DateRangeFields";
import {
  toggleStyle,
  toggleTheme,
  toggleUnseenOnly,
  updateFilters,
  useFilters,
} from "@/shared/filters/filter-store";
import { DISTANCES_KM, type FilterName, SORTS } from "@/shared/filters/filters";
import { OriginNote } from "@/shared/filters/origin-note/OriginNote";
import { ChipSelect } from "@/shared/ui/chip-select/ChipSelect";
import { Column } from "@/shared/ui/column/Column";
import { SwitchRow } from "@/shared/ui/switch-row/SwitchRow";

/** The control that edits one filter of the shared store. */
export const FilterControl = ({ name }: { name: FilterName }) => {
  const { t } = useTranslation();
  const filters = useFilters();

  switch (name) {
    case "distanceKm":
      return (
        <Column gap="md">
          <ChipSelect<number | null>
            label={t("common.distance")}
            options={[
              ...DISTANCES_KM.map((value) => ({ value, label: `${value} km` })),
              { value: null, label: t("search.filters.any") },
            ]}
            value={filters.distanceKm}
            onChange={(distanceKm) => updateFilters({ distanceKm })}
          />
          <OriginNote />
        </Column>
      );
    case "sort":
      return (
        <ChipSelect
          label={t("search.filters.sort")}
          options={SORTS.map((value) => ({ value, label: t(`search.sorts.${value}`) }))}
          value={filters.sort}
          onChange={(sort) => updateFilters({ sort })}
        />
      );
    case "dateRange":
      return (
        <DateRangeFields
          range={filters.dateRange}
          onChange={(dateRange) => updateFilters({ dateRange })}
        />
      );
    case "styles":
      return (
        <ChipToggles
          label={t("common.style")}
          options={STYLES.map((value) => ({ value, label: t(`common.styles.${value}`) }))}
          values={filters.styles}
          onToggle={toggleStyle}
        />
      );
    case "themes":
      return (
        <ChipToggles
          label={t("common.theme")}
          options={THEMES.map((value) => ({ value, label: t(`common.themes.${value}`) }))}
          values={filters.themes}
          onToggle={toggleTheme}
        />
      );
    case "isUnseenOnly":
      return (
        <SwitchRow
          label={t("search.filters.unseen")}
          description={t("search.filters.unseenDescription")}
          isOn={filters.isUnseenOnly}
          onChange={toggleUnseenOnly}
        />
      );
    case "shouldIncludeGone":
      return (
        <SwitchRow
          label={t("search.filters.gone")}
          description={t("search.filters.goneDescription")}
          isOn={filters.shouldIncludeGone}
          onChange={(shouldIncludeGone) => updateFilters({ shouldIncludeGone })}
        />
      );
  }
};
