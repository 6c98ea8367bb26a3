import { useFonts } from "expo-font";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useLanguageStore } from "@/lib/i18n/language-store";
import { useDeviceLanguageSync } from "@/lib/i18n/useDeviceLanguageSync";
import { useIsHydrated } from "@/shared/hooks/useIsHydrated";
import { fontFiles } from "@/theme/fonts";
import { useThemeStore } from "@/theme/theme-store";
import { useTheme } from "@/theme/useTheme";

/** Loads the fonts, theme and language, so that the first frame is already in its final look. */
export const useAppearance = (): { isReady: boolean } => {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const hasTheme = useIsHydrated(useThemeStore);
  const hasLanguage = useIsHydrated(useLanguageStore);
  const { background } = useTheme().colors;
  useDeviceLanguageSync();

  useEffect(() => {
    setBackgroundColorAsync(background);
  }, [background]);

  return { isReady: (hasFonts || !!fontError) && hasTheme && hasLanguage };
};
