import { useLocales } from "expo-localization";
import { useEffect } from "react";
import { useDeviceLanguageStore } from "@/lib/i18n/language-store";
import { selectLanguage } from "@/lib/i18n/languages";

/** Follows the device language, which Android changes without restarting the app. */
export const useDeviceLanguageSync = (): void => {
  const language = selectLanguage(useLocales());
  useEffect(() => useDeviceLanguageStore.setState(language), [language]);
};
