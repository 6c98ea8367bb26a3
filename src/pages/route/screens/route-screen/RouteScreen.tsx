import { useIsFocused } from "expo-router";
import { useState } from "react";
import { RefreshControl } from "react-native";
import { RoutePlaceholder } from "@/pages/route/components/route-placeholder/RoutePlaceholder";
import { useRoute } from "@/pages/route/hooks/useRoute";
import { RouteFooter } from "@/pages/route/screens/route-screen/RouteFooter";
import { RouteHero } from "@/pages/route/screens/route-screen/RouteHero";
import { RouteOverview } from "@/pages/route/screens/route-screen/RouteOverview";
import { RouteStops } from "@/pages/route/screens/route-screen/RouteStops";
import { useAndroidBack } from "@/shared/hooks/useAndroidBack";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { useTheme } from "@/theme/useTheme";

export const RouteScreen = ({ routeId }: { routeId: string }) => {
  const { colors } = useTheme();
  const query = useRoute(routeId);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useAndroidBack(() => setIsMapExpanded(false), useIsFocused() && isMapExpanded);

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
          <RouteStops route={route} />
        </ScrollBody>
      )}
      <RouteFooter route={route} />
    </Screen>
  );
};
