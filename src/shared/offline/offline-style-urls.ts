import { getLanguage } from "@/lib/i18n/language-store";
import { getBasemapStyleUrl } from "@/shared/map/basemap-style";

/** Both schemes, because the system may switch to dark during a walk. They share their tiles. */
export const getOfflineStyleUrls = (): string[] =>
  (["dark", "light"] as const).map((scheme) => getBasemapStyleUrl(scheme, getLanguage()));
