import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPreferenceStorage } from "@/services/preference-storage/preference-storage";

export const THEME_MODES = ["dark", "light", "system"] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const useThemeStore = create(
  persist<{ mode: ThemeMode }>(() => ({ mode: "system" }), {
    name: "theme",
    storage: createPreferenceStorage(),
  }),
);

export const setThemeMode = (mode: ThemeMode): void => {
  useThemeStore.setState({ mode });
};
