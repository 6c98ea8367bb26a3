/** Parses `YYYY-MM-DD` as local noon, so that the day is the same in every time zone. */
export const parseCalendarDate = (value: string): Date => {
  const [year = 0, month = 1, day = 1] = value.split("-").map(Number);
  return new Date(year, month - 1, day, 12);
};

/** Returns the local calendar day of `date` as `YYYY-MM-DD`. */
export const serializeCalendarDate = (date: Date): string =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
