import type { Locale } from "expo-localization";

export const LANGUAGES = ["ca", "es", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = "en";

/** Each language is always named in itself. */
export const languageNames: Record<Language, string> = {
  ca: "Català",
  es: "Español",
  en: "English",
};

/** The locales that format numbers and dates. */
export const localeTags: Record<Language, string> = { ca: "ca-ES", es: "es-ES", en: "en-GB" };

/** Returns the first of the device's preferred languages that the app supports. */
export const selectLanguage = (locales: Locale[]): Language =>
  locales
    .map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode))
    .find(Boolean) ?? FALLBACK_LANGUAGE;
