import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { decodePolyline } from "@/lib/geo/polyline";
import type { MapRoutes } from "@/pages/map/screens/map-screen/useMapRoutes";
import type { MapRegion } from "@/shared/map/camera";
import { isNearAny, omitOverlapping } from "@/shared/map/overlap";
import { PhotoPin } from "@/shared/map/photo-pin/PhotoPin";
import { PIN_SIZE } from "@/shared/map/pin-frame/PinFrame";
import { RouteLine } from "@/shared/map/route-line/RouteLine";
import { StopMarkers } from "@/shared/map/stop-markers/StopMarkers";

type RoutePinsProps = MapRoutes & { region: MapRegion };

/** Clears the badge of the first stop. */
const SELECTED_PIN_OFFSET = 12;

/** A pin where each route starts. The first press draws the route, and the second opens it. */
export const RoutePins = ({
  routes,
  selectedId,
  selectedRoute,
  selectRoute,
  region,
}: RoutePinsProps) => {
  const { t } = useTranslation();
  // A pin that would cover the selected route's stops or another pin is left to the strip.
  const stops = selectedRoute?.stops ?? [];
  const otherRoutes = routes.filter(
    (route) => route.id !== selectedId && !isNearAny(route, stops, region, PIN_SIZE.large),
  );
  const pinnedRoutes = omitOverlapping(
    [...routes.filter(({ id }) => id === selectedId), ...otherRoutes],
    region,
    PIN_SIZE.large,
  );

  return (
    <>
      {selectedRoute && (
        <RouteLine
          id="selected-route"
          points={decodePolyline(selectedRoute.geometry)}
          isApproximate={selectedRoute.is_approximate}
        />
      )}
      <StopMarkers isCompact stops={stops} region={region} />
      {pinnedRoutes.map((route) => (
        <PhotoPin
          key={route.id}
          position={route}
          label={t("map.pin", { name: route.title })}
          photo={route.cover_photos[0]}
          tone={route.id === selectedId ? "route" : "plain"}
          isLarge={route.id === selectedId}
          bottomOffset={route.id === selectedId ? SELECTED_PIN_OFFSET : 0}
          onPress={() =>
            route.id === selectedId ? router.push(`/r/${route.id}`) : selectRoute(route.id)
          }
        />
      ))}
    </>
  );
};
