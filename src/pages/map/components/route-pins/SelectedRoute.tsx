import { useQuery } from "@tanstack/react-query";
import { getRouteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { decodePolyline } from "@/lib/geo/polyline";
import { RouteLine } from "@/shared/map/route-line/RouteLine";
import { StopMarker } from "@/shared/map/stop-marker/StopMarker";

/** The line of a route, and its stops after the first. */
export const SelectedRoute = ({ routeId }: { routeId: string }) => {
  const { data: route } = useQuery(getRouteOptions({ path: { route_id: routeId } }));
  if (!route) return null;

  return (
    <>
      <RouteLine
        id="selected-route"
        points={decodePolyline(route.geometry)}
        isApproximate={route.is_approximate}
      />
      {route.stops.slice(1).map((stop, index) => (
        <StopMarker key={stop.id} position={stop} number={index + 2} label={stop.title} />
      ))}
    </>
  );
};
