import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { joinDetails, useFormatters } from "@/lib/i18n/formatters";
import { Strip } from "@/pages/map/components/strip/Strip";
import { StripCard } from "@/pages/map/components/strip/StripCard";
import { StripNotice } from "@/pages/map/components/strip/StripNotice";
import { StripPlaceholder } from "@/pages/map/components/strip/StripPlaceholder";
import type { MapRoutes } from "@/pages/map/screens/map-screen/useMapRoutes";

export const RouteStrip = ({
  routes,
  selectedId,
  selectRoute,
  isLoaded,
  hasFailed,
  refetch,
}: MapRoutes) => {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();

  if (routes.length > 0) {
    return (
      <Strip
        label={t("map.routesInView")}
        items={routes}
        selectedId={selectedId}
        onSelect={selectRoute}
        renderCard={(route, isSelected) => (
          <StripCard
            isRoute
            cover={{ cover_photo: route.cover_photos[0] ?? null }}
            title={route.title}
            detail={joinDetails(formatDistance(route.distance_m), formatDuration(route.duration_s))}
            isSelected={isSelected}
            onPress={() => router.push(`/r/${route.id}`)}
          />
        )}
      />
    );
  }

  return isLoaded ? (
    <StripNotice
      title={t("map.noRoutes.title")}
      message={t("map.noRoutes.message")}
      action={{ label: t("map.noRoutes.action"), onPress: () => router.push("/route-builder") }}
    />
  ) : (
    <StripPlaceholder hasFailed={hasFailed} errorTitle={t("map.error.routes")} onRetry={refetch} />
  );
};
