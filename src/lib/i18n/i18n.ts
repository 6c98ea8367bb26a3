import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { getLanguage, useDeviceLanguageStore, useLanguageStore } from "@/lib/i18n/language-store";
import { FALLBACK_LANGUAGE } from "@/lib/i18n/languages";
import { ca } from "@/lib/i18n/locales/ca";
import { en } from "@/lib/i18n/locales/en";
import { es } from "@/lib/i18n/locales/es";

/**
 * Components translate with `useTranslation()`; plain modules call `i18n.t`.
 * Hermes has no `Intl.PluralRules`: i18next then selects `_one` or `_other`, which is the rule
 * of all three languages.
 */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { ca: { translation: ca }, en: { translation: en }, es: { translation: es } },
  lng: getLanguage(),
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false },
});

const applyLanguage = (): void => {
  if (i18n.language !== getLanguage()) i18n.changeLanguage(getLanguage());
};
useLanguageStore.subscribe(applyLanguage);
useDeviceLanguageStore.subscribe(applyLanguage);

/** Returns the message for a server error `code` from the `errors` section of any domain. */
export const translateErrorCode = (code: string): string | undefined =>
  Object.keys(en)
    .flatMap((domain) =>
      i18n.languages.map((language) =>
        i18n.getResource(language, "translation", `${domain}.errors.${code}`),
      ),
    )
    .find((message) => typeof message === "string");
