import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useGuestPromptStore } from "@/lib/auth/guest-prompt";
import { FilterControl } from "@/shared/filters/filter-sheet/FilterControl";
import { resetFilters, useFilters } from "@/shared/filters/filter-store";
import { countActiveFilters, type FilterName } from "@/shared/filters/filters";
import { Button } from "@/shared/ui/button/Button";
import { Row } from "@/shared/ui/row/Row";
import { Sheet } from "@/shared/ui/sheet/Sheet";

type FilterSheetProps = { names: FilterName[]; onClose: () => void };

/** Edits the filters in `names`. Each change applies at once to the screen behind the sheet. */
export const FilterSheet = ({ names, onClose }: FilterSheetProps) => {
  const { t } = useTranslation();
  const activeCount = countActiveFilters(useFilters(), names);
  const isGuestPromptOpen = useGuestPromptStore((state) => state.intent !== null);

  // An open sheet would cover the sign-in screen.
  useEffect(() => {
    if (isGuestPromptOpen) onClose();
  }, [isGuestPromptOpen, onClose]);

  const footer = (
    <Row shouldWrap>
      <Button
        isFlexible
        label={t("common.clear")}
        isDisabled={activeCount === 0}
        onPress={() => resetFilters(names)}
      />
      <Button isFlexible variant="primary" label={t("common.done")} onPress={onClose} />
    </Row>
  );

  return (
    <Sheet footer={footer} isOpen onClose={onClose} title={t("search.filters.title")}>
      {names.map((name) => (
        <FilterControl key={name} name={name} />
      ))}
    </Sheet>
  );
};
