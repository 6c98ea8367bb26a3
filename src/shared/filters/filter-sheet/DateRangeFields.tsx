import { useTranslation } from "react-i18next";
import type { DateRange } from "@/shared/filters/filters";
import { Column } from "@/shared/ui/column/Column";
import { DateField } from "@/shared/ui/date-field/DateField";

type DateRangeFieldsProps = { range: DateRange; onChange: (range: DateRange) => void };

/** Moving one end past the other moves both, so the range is never reversed. */
export const DateRangeFields = ({ range, onChange }: DateRangeFieldsProps) => {
  const { t } = useTranslation();
  const setFrom = (from: string | null) =>
    onChange({ from, to: from && range.to && range.to < from ? from : range.to });
  const setTo = (to: string | null) =>
    onChange({ from: to && range.from && range.from > to ? to : range.from, to });

  return (
    <Column gap="md">
      <DateField
        label={t("search.filters.createdFrom")}
        placeholder={t("search.filters.anyDate")}
        value={range.from}
        onChange={setFrom}
      />
      <DateField
        label={t("search.filters.createdUntil")}
        placeholder={t("search.filters.anyDate")}
        value={range.to}
        onChange={setTo}
      />
    </Column>
  );
};
