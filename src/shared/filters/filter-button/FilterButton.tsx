import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FilterSheet } from "@/shared/filters/filter-sheet/FilterSheet";
import { useFilters } from "@/shared/filters/filter-store";
import {
  countActiveFilters,
  FILTER_NAMES_BY_SCOPE,
  type FilterScope,
} from "@/shared/filters/filters";
import { IconButton } from "@/shared/ui/icon-button/IconButton";

/** Shows the count of active filters and opens the sheet. A scope without filters has no button. */
export const FilterButton = ({ scope }: { scope: FilterScope }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const names = FILTER_NAMES_BY_SCOPE[scope];
  const count = countActiveFilters(useFilters(), names);

  if (names.length === 0) return null;

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={count > 0 ? t("search.filters.activeCount", { count }) : t("search.filters.title")}
        isSelected={count > 0}
        badgeCount={count}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterSheet names={names} onClose={() => setIsOpen(false)} />}
    </>
  );
};
