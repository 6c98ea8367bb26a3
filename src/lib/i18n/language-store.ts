import { getLocales } from "expo-localization";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { type Language, selectLanguage } from "@/lib/i18n/languages";
import { createPreferenceStorage } from "@/services/preference-storage/preference-storage";

type LanguageState = {
  /** `null` follows the device language. */
  chosenLanguage: Language | null;
};

export const useLanguageStore = create(
  persist<LanguageState>(() => ({ chosenLanguage: null }), {
    name: "language",
    storage: createPreferenceStorage(),
  }),
);

/** `useDeviceLanguageSync` keeps it current. */
export const useDeviceLanguageStore = create<Language>(() => selectLanguage(getLocales()));

export const getLanguage = (): Language =>
  useLanguageStore.getState().chosenLanguage ?? useDeviceLanguageStore.getState();

export const useLanguage = (): Language => {
  const deviceLanguage = useDeviceLanguageStore();
  return useLanguageStore((state) => state.chosenLanguage) ?? deviceLanguage;
};

export const setLanguage = (chosenLanguage: Language): void => {
  useLanguageStore.setState({ chosenLanguage });
};
