import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { useFormatters } from "@/lib/i18n/formatters";
import { RoutePlaceholder } from "@/pages/route/components/route-placeholder/RoutePlaceholder";
import { StopRow } from "@/pages/route/components/stop-row/StopRow";
import { useRoute } from "@/pages/route/hooks/useRoute";
import { RouteFooter } from "@/pages/route/screens/route-screen/RouteFooter";
import { RouteHero } from "@/pages/route/screens/route-screen/RouteHero";
import { RouteOverview } from "@/pages/route/screens/route-screen/RouteOverview";
import { useAndroidBack } from "@/shared/hooks/useAndroidBack";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { Text } from "@/shared/ui/text/Text";
import { useTheme } from "@/theme/useTheme";

export const RouteScreen = ({ routeId }: { routeId: string }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const query = useRoute(routeId);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useAndroidBack(() => setIsMapExpanded(false), isMapExpanded);

  const route = query.data;
  if (!route) return <RoutePlaceholder query={query} />;

  const refreshRoute = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };
  const refreshControl = (
    <RefreshControl refreshing={isRefreshing} onRefresh={refreshRoute} tintColor={colors.accent} />
  );

  return (
    <Screen isFullBleed>
      <RouteHero route={route} isExpanded={isMapExpanded} onExpand={setIsMapExpanded} />
      {!isMapExpanded && (
        <ScrollBody isFullBleed refreshControl={refreshControl}>
          <RouteOverview route={route} writes={query.writes} />
          {route.stops.map((stop, index) => {
            const leg = route.legs[index - 1];
            const legText = leg ? formatDistance(leg.distance_m) : t("route.detail.start");
            const trailing = <Text variant="mono">{legText}</Text>;
            return <StopRow key={stop.id} stop={stop} number={index + 1} trailing={trailing} />;
          })}
        </ScrollBody>
      )}
      <RouteFooter route={route} />
    </Screen>
  );
};
