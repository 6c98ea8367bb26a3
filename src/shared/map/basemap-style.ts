import { getApiUrl } from "@/lib/api/api-url";
import type { Language } from "@/lib/i18n/languages";
import type { RendererMapProps } from "@/services/map-renderer/types";
import { type ColorScheme, colorsByScheme } from "@/theme/colors";

export const getBasemapStyleUrl = (scheme: ColorScheme, language: Language): string =>
  getApiUrl(`/map/styles/${scheme}.json?lang=${language}`);

const createBlankStyle = (scheme: ColorScheme): RendererMapProps["mapStyle"] => ({
  version: 8,
  sources: {},
  layers: [
    {
      id: "land",
      type: "background",
      paint: { "background-color": colorsByScheme[scheme].mapLand },
    },
  ],
});

/** MapLibre draws no overlay without a loaded style, so these replace a basemap that fails. */
export const blankStyles = { dark: createBlankStyle("dark"), light: createBlankStyle("light") };
