import { formattersByLanguage } from "@/lib/i18n/formatters";

describe("formatters", () => {
  const { en: english, ca: catalan } = formattersByLanguage;

  it.each([
    [42.4, "42 m"],
    [143, "140 m"],
    [996, "1.0 km"],
    [123_456, "123 km"],
  ])("formats %d meters as %s", (meters, expected) => {
    expect(english.formatDistance(meters)).toBe(expected);
  });

  it("uses a decimal comma in Catalan", () => {
    expect(catalan.formatDistance(1240)).toBe("1,2 km");
  });

  it.each([
    [10, "1 min"],
    [3590, "1 h"],
    [3900, "1 h 5 min"],
  ])("formats %d seconds as %s", (seconds, expected) => {
    expect(english.formatDuration(seconds)).toBe(expected);
  });

  it.each([
    [1204, "1,204"],
    [12_500, "12.5 k"],
    [999_999, "1.0 M"],
  ])("formats the count %d as %s", (count, expected) => {
    expect(english.formatCount(count)).toBe(expected);
  });

  it("keeps the day of a calendar date", () => {
    expect(english.formatCalendarDate("2024-03-25")).toBe("25 March 2024");
  });

  it("treats a timestamp ahead of the device clock as now", () => {
    expect(english.formatTimeAgo(60_000, 0)).toBe("just now");
  });

  it("formats an age in its largest whole unit", () => {
    expect(english.formatAge(0, 2.9 * 3_600_000)).toBe("2 h");
  });
});
