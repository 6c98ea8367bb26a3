import { i18n } from "@/lib/i18n/i18n";
import { useLanguage } from "@/lib/i18n/language-store";
import { LANGUAGES, type Language, localeTags } from "@/lib/i18n/languages";
import { parseCalendarDate } from "@/services/date-picker/calendar-date";

const SECONDS_PER_UNIT = [
  ["year", 365 * 86_400],
  ["month", 30 * 86_400],
  ["week", 7 * 86_400],
  ["day", 86_400],
  ["hour", 3600],
  ["minute", 60],
] as const;

const BYTES_PER_MEGABYTE = 1_000_000;

const measureElapsedTime = (timestamp: string | number, now: number) => {
  const elapsedSeconds = (now - new Date(timestamp).getTime()) / 1000;
  const match = SECONDS_PER_UNIT.find(([, seconds]) => elapsedSeconds >= seconds);
  return match && { unit: match[0], count: Math.floor(elapsedSeconds / match[1]) };
};

const createFormatters = (language: Language) => {
  const t = i18n.getFixedT(language);
  const locale = localeTags[language];
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const formatDecimal = (value: number) =>
    (value < 99.95 ? decimalFormat : integerFormat).format(value);

  return {
    /** "140 m", "1.2 km" */
    formatDistance: (meters: number) => {
      const roundedMeters = meters < 100 ? Math.round(meters) : Math.round(meters / 10) * 10;
      return roundedMeters < 1000 ? `${roundedMeters} m` : `${formatDecimal(meters / 1000)} km`;
    },
    /** "26 min", "1 h 5 min" */
    formatDuration: (seconds: number) => {
      const totalMinutes = Math.max(1, Math.round(seconds / 60));
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(" ");
    },
    /** "2 h", "3 d": for lists. */
    formatAge: (timestamp: string | number, now = Date.now()) => {
      const elapsed = measureElapsedTime(timestamp, now);
      return elapsed
        ? t(`common.age.${elapsed.unit}`, { count: elapsed.count })
        : t("common.age.now");
    },
    /** "3 days ago": for sentences. */
    formatTimeAgo: (timestamp: string | number, now = Date.now()) => {
      const elapsed = measureElapsedTime(timestamp, now);
      return elapsed
        ? t(`common.timeAgo.${elapsed.unit}`, { count: elapsed.count })
        : t("common.timeAgo.now");
    },
    /** "25 March 2024" from `2024-03-25`, in every time zone. */
    formatCalendarDate: (
      value: string,
      options: Intl.DateTimeFormatOptions = { day: "numeric", month: "long", year: "numeric" },
    ) => parseCalendarDate(value).toLocaleDateString(locale, options),
    /** "1,204", "12.5 k". Hermes on iOS has no compact notation. */
    formatCount: (count: number) => {
      if (count < 10_000) return integerFormat.format(count);
      return count < 999_500
        ? `${formatDecimal(count / 1e3)} k`
        : `${formatDecimal(count / 1e6)} M`;
    },
    /** "84 MB", "0.4 MB" */
    formatBytes: (bytes: number) => {
      const megabytes = bytes / BYTES_PER_MEGABYTE;
      return `${(megabytes > 0 && megabytes < 10 ? decimalFormat : integerFormat).format(megabytes)} MB`;
    },
  };
};

type Formatters = ReturnType<typeof createFormatters>;

export const formattersByLanguage = Object.fromEntries(
  LANGUAGES.map((language) => [language, createFormatters(language)]),
) as Record<Language, Formatters>;

export const useFormatters = (): Formatters => formattersByLanguage[useLanguage()];

/** Joins the parts that are present: "@lluna · 140 m". */
export const joinDetails = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");
