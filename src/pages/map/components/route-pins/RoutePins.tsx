import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { SelectedRoute } from "@/pages/map/components/route-pins/SelectedRoute";
import type { MapRoutes } from "@/pages/map/screens/map-screen/useMapRoutes";
import { PhotoPin } from "@/shared/map/photo-pin/PhotoPin";

/** A pin where each route starts. The first press draws the route, and the second opens it. */
export const RoutePins = ({ routes, selectedId, selectRoute }: MapRoutes) => {
  const { t } = useTranslation();

  return (
    <>
      {selectedId ? <SelectedRoute routeId={selectedId} /> : null}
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
