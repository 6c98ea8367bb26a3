import { createContext, useEffect, useState } from "react";
import { useLanguage } from "@/lib/i18n/language-store";
import { useConnectionStore } from "@/lib/network/connection-store";
import { blankStyles, getBasemapStyleUrl } from "@/shared/map/basemap-style";
import { useTheme } from "@/theme/useTheme";

export const HasBasemapContext = createContext(true);

/** The basemap's style, or a blank one from a load failure until the next reconnection. */
export const useBasemapStyle = () => {
  const { scheme } = useTheme();
  const styleUrl = getBasemapStyleUrl(scheme, useLanguage());
  const isOnline = useConnectionStore((state) => state.isOnline);
  const [failedUrl, setFailedUrl] = useState<string>();
  const hasBasemap = failedUrl !== styleUrl;

  useEffect(() => {
    if (isOnline) setFailedUrl(undefined);
  }, [isOnline]);

  return {
    hasBasemap,
    mapStyle: hasBasemap ? styleUrl : blankStyles[scheme],
    handleStyleError: () => setFailedUrl(styleUrl),
  };
};
