import { useIsSignedIn } from "@/lib/auth/session-store";
import { GuestScreen } from "@/pages/route/components/guest-screen/GuestScreen";
import { EditedRouteLoader } from "@/pages/route/screens/builder-screen/EditedRouteLoader";
import { NewRouteLoader } from "@/pages/route/screens/builder-screen/NewRouteLoader";

/** The builder's first step. It edits the route with `routeId`, or else the stored draft. */
export const BuilderScreen = ({ routeId }: { routeId?: string }) => {
  if (!useIsSignedIn()) return <GuestScreen />;
  return routeId ? <EditedRouteLoader routeId={routeId} /> : <NewRouteLoader />;
};
