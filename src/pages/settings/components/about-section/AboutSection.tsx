import Constants from "expo-constants";
import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { type LegalPage, openLegalPage } from "@/shared/legal/legal-pages";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Section } from "@/shared/ui/section/Section";

const LEGAL_PAGES: LegalPage[] = ["terms", "privacy", "contact"];
const MAP_COPYRIGHT_URL = "https://www.openstreetmap.org/copyright";

export const AboutSection = () => {
  const { t } = useTranslation();

  return (
    <Section title={t("settings.about.title")}>
      {LEGAL_PAGES.map((page) => (
        <ListRow
          key={page}
          role="link"
          label={t(`settings.about.${page}`)}
          onPress={() => openLegalPage(page)}
        />
      ))}
      <ListRow
        role="link"
        label={t("settings.about.mapData")}
        description={t("settings.about.mapAttribution")}
        onPress={() => openBrowserAsync(MAP_COPYRIGHT_URL)}
      />
      <ListRow label={t("settings.about.version")} value={Constants.expoConfig?.version} />
    </Section>
  );
};
