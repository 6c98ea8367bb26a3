import { openBrowserAsync } from "expo-web-browser";
import { getApiUrl } from "@/lib/api/api-url";
import { getLanguage } from "@/lib/i18n/language-store";

export type LegalPage = "terms" | "privacy" | "contact";

export const openLegalPage = (page: LegalPage): void =>
  void openBrowserAsync(getApiUrl(`/${page}?lang=${getLanguage()}`));
