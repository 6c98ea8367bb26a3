import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { decodePolyline } from "@/lib/geo/polyline";
import type { MapRoutes } from "@/pages/map/screens/map-screen/useMapRoutes";
import { PhotoPin } from "@/shared/map/photo-pin/PhotoPin";
import { RouteLine } from "@/shared/map/route-line/RouteLine";
import { StopMarker } from "@/shared/map/stop-marker/StopMarker";

/** A pin where each route starts. The first press draws the route, and the second opens it. */
export const RoutePins = ({ routes, selectedId, selectedRoute, selectRoute }: MapRoutes) => {
  const { t } = useTranslation();

  return (
    <>
      {selectedRoute && (
        <RouteLine
          id="selected-route"
          points={decodePolyline(selectedRoute.geometry)}
          isApproximate={selectedRoute.is_approximate}
        />
      )}
      {selectedRoute?.stops.slice(1).map((stop, index) => (
        <StopMarker key={stop.id} position={stop} number={index + 2} label={stop.title} />
      ))}
      {routes.map((route) => (
        <PhotoPin
          key={route.id}
          position={route}
          label={t("map.pin", { name: route.title })}
          photo={route.cover_photos[0]}
          tone={route.id === selectedId ? "route" : "plain"}
          isLarge={route.id === selectedId}
          onPress={() =>
            route.id === selectedId ? router.push(`/r/${route.id}`) : selectRoute(route.id)
          }
        />
      ))}
    </>
  );
};
