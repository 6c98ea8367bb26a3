import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { getDeviceLanguage, type Language } from "@/lib/i18n/languages";

type LanguageState = {
  /** `null` follows the device language. */
  chosenLanguage: Language | null;
};

export const useLanguageStore = create(
  persist<LanguageState>(() => ({ chosenLanguage: null }), {
    name: "language",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

const selectLanguage = (state: LanguageState) => state.chosenLanguage ?? getDeviceLanguage();

export const getLanguage = (): Language => selectLanguage(useLanguageStore.getState());

export const useLanguage = (): Language => useLanguageStore(selectLanguage);

export const setLanguage = (chosenLanguage: Language): void => {
  useLanguageStore.setState({ chosenLanguage });
};
