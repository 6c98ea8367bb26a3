import { readdirSync, readFileSync } from "node:fs";
import { renderHook } from "@testing-library/react-native";
import { type Locale, useLocales } from "expo-localization";
import { i18n, translateErrorCode } from "@/lib/i18n/i18n";
import { getLanguage, setLanguage } from "@/lib/i18n/language-store";
import { ca } from "@/lib/i18n/locales/ca";
import { en } from "@/lib/i18n/locales/en";
import { es } from "@/lib/i18n/locales/es";
import { useDeviceLanguageSync } from "@/lib/i18n/useDeviceLanguageSync";

const setDeviceLanguages = (...codes: string[]) => {
  const locales = codes.map((languageCode) => ({ languageCode })) as [Locale];
  jest.mocked(useLocales).mockReturnValue(locales);
  renderHook(useDeviceLanguageSync);
};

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

  it("follows a change of the device language while the app runs", () => {
    setDeviceLanguages("es");

    setDeviceLanguages("ca");

    expect(i18n.t("common.tabs.search")).toBe("Cerca");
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
