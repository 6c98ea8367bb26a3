import { useIsFocused } from "expo-router";
import { useState } from "react";
import { RoutePlaceholder } from "@/pages/route/components/route-placeholder/RoutePlaceholder";
import { useRoute } from "@/pages/route/hooks/useRoute";
import { RouteFooter } from "@/pages/route/screens/route-screen/RouteFooter";
import { RouteHero } from "@/pages/route/screens/route-screen/RouteHero";
import { RouteOverview } from "@/pages/route/screens/route-screen/RouteOverview";
import { RouteStops } from "@/pages/route/screens/route-screen/RouteStops";
import { useChangeNotice } from "@/pages/route/screens/route-screen/useChangeNotice";
import { useAndroidBack } from "@/shared/hooks/useAndroidBack";
import { useRefreshControl } from "@/shared/hooks/useRefreshControl";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";

export const RouteScreen = ({ routeId }: { routeId: string }) => {
  const query = useRoute(routeId);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const refreshControl = useRefreshControl(query.refetch);
  useAndroidBack(() => setIsMapExpanded(false), useIsFocused() && isMapExpanded);

  const route = query.data;
  const hasChanged = useChangeNotice(route);
  if (!route) return <RoutePlaceholder query={query} />;

  return (
    <Screen isFullBleed>
      <RouteHero route={route} isExpanded={isMapExpanded} onExpand={setIsMapExpanded} />
      {!isMapExpanded && (
        <ScrollBody isFullBleed refreshControl={refreshControl}>
          <RouteOverview route={route} writes={query.writes} hasChanged={hasChanged} />
          <RouteStops route={route} />
        </ScrollBody>
      )}
      <RouteFooter route={route} />
    </Screen>
  );
};
