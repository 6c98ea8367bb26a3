import { router } from "expo-router";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/lib/i18n/formatters";
import { MuralStripCard } from "@/pages/map/components/mural-strip/MuralStripCard";
import { Strip } from "@/pages/map/components/strip/Strip";
import { StripNotice } from "@/pages/map/components/strip/StripNotice";
import { StripPlaceholder } from "@/pages/map/components/strip/StripPlaceholder";
import type { MapMurals } from "@/pages/map/screens/map-screen/useMapMurals";
import { resetFilters, setMapSubject, useFilterStore } from "@/shared/filters/filter-store";
import { countActiveFilters, FILTER_NAMES_BY_SCOPE } from "@/shared/filters/filters";

const clearFilters = () => {
  resetFilters(FILTER_NAMES_BY_SCOPE.map);
  setMapSubject(null);
};

export const MuralStrip = ({ murals }: { murals: MapMurals }) => {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const isFiltered = useFilterStore(
    ({ filters, mapSubject }) =>
      !!mapSubject || countActiveFilters(filters, FILTER_NAMES_BY_SCOPE.map) > 0,
  );
  const { stripPins, clusteredCount, hasLoaded, isFetching, error } = murals;

  if (stripPins.length > 0) {
    return (
      <Strip
        label={t("map.muralsInView")}
        items={stripPins}
        selectedId={murals.selectedId}
        onSelect={murals.selectPin}
        renderCard={(pin, isSelected) => <MuralStripCard pin={pin} isSelected={isSelected} />}
      />
    );
  }
  if (clusteredCount > 0) {
    const title = t("map.clustered.title", {
      count: clusteredCount,
      total: formatCount(clusteredCount),
    });
    return <StripNotice icon={ZoomIn} title={title} message={t("map.clustered.message")} />;
  }
  if (!hasLoaded || isFetching) {
    return (
      <StripPlaceholder
        hasFailed={!!error && !isFetching}
        errorTitle={t("map.error.murals")}
        onRetry={murals.refetch}
      />
    );
  }

  return isFiltered ? (
    <StripNotice
      title={t("map.noMatch.title")}
      message={t("map.noMatch.message")}
      action={{ label: t("common.clearFilters"), onPress: clearFilters }}
    />
  ) : (
    <StripNotice
      title={t("map.empty.title")}
      message={t("map.empty.message")}
      action={{ label: t("map.empty.action"), onPress: () => router.push("/upload") }}
    />
  );
};
