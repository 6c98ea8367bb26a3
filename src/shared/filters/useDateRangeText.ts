import { useTranslation } from "react-i18next";
import { useFormatters } from "@/lib/i18n/formatters";
import type { DateRange } from "@/shared/filters/filters";

const SHORT_DATE = { day: "numeric", month: "short", year: "numeric" } as const;

/** "Any date", "From 25 Mar 2024" or "1 Mar 2024 – 25 Mar 2024". */
export const useDateRangeText = (range: DateRange): string => {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const from = range.from && formatCalendarDate(range.from, SHORT_DATE);
  const to = range.to && formatCalendarDate(range.to, SHORT_DATE);

  if (from && to) return from === to ? from : `${from} – ${to}`;
  if (from) return t("search.filters.fromDate", { date: from });
  return to ? t("search.filters.untilDate", { date: to }) : t("search.filters.anyDate");
};
