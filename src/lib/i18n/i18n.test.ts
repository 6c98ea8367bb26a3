import { readdirSync, readFileSync } from "node:fs";
import { getLocales, type Locale } from "expo-localization";
import { formattersByLanguage } from "@/lib/i18n/formatters";
import { i18n, translateErrorCode } from "@/lib/i18n/i18n";
import { getLanguage, setLanguage } from "@/lib/i18n/language-store";
import { ca } from "@/lib/i18n/locales/ca";
import { en } from "@/lib/i18n/locales/en";
import { es } from "@/lib/i18n/locales/es";

const setDeviceLanguages = (...codes: string[]) =>
  jest
    .mocked(getLocales)
    .mockReturnValue(codes.map((languageCode) => ({ languageCode })) as [Locale]);

const listPlaceholders = (strings: object, prefix = ""): string[] =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string"
      ? [...new Set(value.match(/{{(?!count\b)\w+/g))].map((name) => `${prefix}${key} ${name}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );

const SERVER_DIRECTORY = "server/murada";
const SERVER_CODE_PATTERN =
  /(?:ApiError|build_error_body)\(\s*"(\w+)"|(?:ValidationError|AuthenticationFailed)\(.*, (?:code=)?"(\w+)"\)/g;

const listServerErrorCodes = (): string[] =>
  readdirSync(SERVER_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".py"))
    .map((path) => readFileSync(`${SERVER_DIRECTORY}/${path}`, "utf8"))
    .flatMap((source) => [...source.matchAll(SERVER_CODE_PATTERN)])
    .map(([, apiCode, fieldCode]) => apiCode ?? fieldCode ?? "");

describe("language", () => {
  it.each([
    [["ca", "es"], "ca"],
    [["fr", "es"], "es"],
    [["fi"], "en"],
  ])("maps the device languages %j to %s", (codes, expected) => {
    setDeviceLanguages(...codes);

    expect(getLanguage()).toBe(expected);
  });

  it("prefers the user's choice to the device language", () => {
    setDeviceLanguages("es");

    setLanguage("ca");

    expect(i18n.t("common.tabs.search")).toBe("Cerca");
  });

  it("falls back to English for a missing key", () => {
    i18n.addResource("en", "translation", "englishOnly", "Fallback");

    expect(i18n.t("englishOnly", { lng: "ca", defaultValue: "" })).toBe("Fallback");
  });

  it.each([
    ["es", es],
    ["ca", ca],
  ])("has the English placeholders in every %s string", (_language, strings) => {
    expect(listPlaceholders(strings).sort()).toEqual(listPlaceholders(en).sort());
  });

  it("has a message for each error code in the server's source", () => {
    const codes = listServerErrorCodes();

    expect(codes).toEqual(expect.arrayContaining(["handle_taken", "handle_invalid"]));
    expect(codes.filter((code) => !translateErrorCode(code))).toEqual([]);
  });

  it("selects plurals without Intl.PluralRules, as on Hermes", () => {
    const spy = jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
      throw new TypeError("Intl.PluralRules is not a constructor");
    });
    i18n.services.pluralResolver.clearCache();

    const texts = [1, 3].map((count) => i18n.t("common.timeAgo.day", { lng: "ca", count }));

    spy.mockRestore();
    expect(texts).toEqual(["fa 1 dia", "fa 3 dies"]);
  });
});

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
