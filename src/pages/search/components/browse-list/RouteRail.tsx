import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { RouteSummary } from "@/lib/api/generated/types.gen";
import { useDistanceOrigin } from "@/lib/geo/distance-origin";
import { NEARBY_DISTANCE_KM } from "@/pages/search/components/browse-list/useBrowseQueries";
import { Rail } from "@/pages/search/components/rail/Rail";
import { SectionTitle } from "@/pages/search/components/section-title/SectionTitle";
import { RouteCard } from "@/shared/cards/route-card/RouteCard";

const MAXIMUM_ROUTE_COUNT = 6;

const getIsNearby = ({ start_distance_m: meters }: RouteSummary) =>
  meters !== null && meters <= NEARBY_DISTANCE_KM * 1000;

/** The nearby ones of `routes`, or the distant ones under another title if none is near. */
export const RouteRail = ({ routes }: { routes: RouteSummary[] }) => {
  const { t } = useTranslation();
  const { isUserPosition } = useDistanceOrigin();
  const nearbyRoutes = routes.filter(getIsNearby);
  const hasNearbyRoutes = nearbyRoutes.length > 0;
  const nearbyTitle = t(
    isUserPosition ? "search.browse.routesNearby" : "search.browse.routesNearMap",
  );

  if (routes.length === 0) return null;

  return (
    <>
      <SectionTitle
        title={hasNearbyRoutes ? nearbyTitle : t("search.browse.routes")}
        action={{ label: t("common.seeAll"), onPress: () => router.setParams({ tab: "routes" }) }}
      />
      <Rail>
        {(hasNearbyRoutes ? nearbyRoutes : routes).slice(0, MAXIMUM_ROUTE_COUNT).map((route) => (
          <RouteCard key={route.id} route={route} style={styles.card} />
        ))}
      </Rail>
    </>
  );
};

const styles = StyleSheet.create({ card: { width: 280 } });
