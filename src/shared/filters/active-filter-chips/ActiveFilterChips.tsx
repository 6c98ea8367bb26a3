import { useTranslation } from "react-i18next";
import { resetFilters, toggleStyle, toggleTheme, useFilters } from "@/shared/filters/filter-store";
import { countActiveFilters, type FilterName } from "@/shared/filters/filters";
import { useDateRangeText } from "@/shared/filters/useDateRangeText";
import { Chip } from "@/shared/ui/chip/Chip";

/** One removable chip for each active filter in `names`. The parent lays them out. */
export const ActiveFilterChips = ({ names }: { names: FilterName[] }) => {
  const { t } = useTranslation();
  const filters = useFilters();
  const labels = {
    distanceKm: `${filters.distanceKm} km`,
    sort: t(`search.sorts.${filters.sort}`),
    dateRange: useDateRangeText(filters.dateRange),
    isUnseenOnly: t("search.filters.unseen"),
    shouldIncludeGone: t("search.filters.gone"),
  };

  const renderChip = (key: string, label: string, onRemove: () => void) => (
    <Chip
      key={key}
      label={label}
      aria-label={t("search.filters.remove", { label })}
      isSelected
      isRemovable
      onPress={onRemove}
    />
  );

  const renderChips = (name: FilterName) => {
    if (name === "styles") {
      return filters.styles.map((style) =>
        renderChip(`style:${style}`, t(`common.styles.${style}`), () => toggleStyle(style)),
      );
    }
    if (name === "themes") {
      return filters.themes.map((theme) =>
        renderChip(`theme:${theme}`, t(`common.themes.${theme}`), () => toggleTheme(theme)),
      );
    }
    return renderChip(name, labels[name], () => resetFilters([name]));
  };

  return names.filter((name) => countActiveFilters(filters, [name]) > 0).flatMap(renderChips);
};
