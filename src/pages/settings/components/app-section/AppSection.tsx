import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { setLanguage, useLanguage } from "@/lib/i18n/language-store";
import { LANGUAGES, type Language, languageNames } from "@/lib/i18n/languages";
import { enqueueAccountLanguage } from "@/lib/outbox/settings";
import { ChoiceRow } from "@/pages/settings/components/choice-row/ChoiceRow";
import { Section } from "@/shared/ui/section/Section";
import { setThemeMode, THEME_MODES, useThemeStore } from "@/theme/theme-store";

const changeLanguage = (language: Language) => {
  setLanguage(language);
  enqueueAccountLanguage();
};

export const AppSection = ({ children }: { children: ReactNode }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const themeMode = useThemeStore((state) => state.mode);

  return (
    <Section title={t("settings.app.title")}>
      <ChoiceRow
        label={t("settings.app.language")}
        options={LANGUAGES}
        value={language}
        getLabel={(option) => languageNames[option]}
        onChange={changeLanguage}
      />
      <ChoiceRow
        label={t("settings.app.theme")}
        options={THEME_MODES}
        value={themeMode}
        getLabel={(option) => t(`settings.app.themes.${option}`)}
        onChange={setThemeMode}
      />
      {children}
    </Section>
  );
};
