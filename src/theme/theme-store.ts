import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const THEME_MODES = ["dark", "light", "system"] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const useThemeStore = create(
  persist<{ mode: ThemeMode }>(() => ({ mode: "system" }), {
    name: "theme",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const setThemeMode = (mode: ThemeMode): void => {
  useThemeStore.setState({ mode });
};
