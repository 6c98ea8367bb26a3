import { useEffect, useEffectEvent, useState } from "react";
import { RoutePlaceholder } from "@/pages/route/components/route-placeholder/RoutePlaceholder";
import { openDraft, refreshStop, useDraftStore } from "@/pages/route/draft/draft-store";
import { createDraftFromRoute } from "@/pages/route/draft/route-draft";
import { useRoute } from "@/pages/route/hooks/useRoute";
import { StopsStep } from "@/pages/route/screens/builder-screen/StopsStep";

/** Opens the route once it has reloaded or failed to, so that an edit starts from its latest state. */
export const EditedRouteLoader = ({ routeId }: { routeId: string }) => {
  const query = useRoute(routeId, { shouldApplyRefused: true });
  const [isLoaded, setIsLoaded] = useState(false);
  const session = useDraftStore((state) => state.session);
  const route = query.fetchStatus === "idle" ? query.data : undefined;
  const canOpen = !isLoaded && route?.can_edit;

  const openRoute = useEffectEvent(() => {
    if (!route) return;
    openDraft(createDraftFromRoute(route), "edit");
    setIsLoaded(true);
    if (query.writes.some(({ failure }) => failure?.isRefusal)) route.stops.forEach(refreshStop);
  });
  useEffect(() => {
    if (canOpen) openRoute();
  }, [canOpen]);

  if (isLoaded && session) return <StopsStep session={session} />;
  const isUnavailable = query.isUnavailable || route?.can_edit === false;
  return <RoutePlaceholder query={{ ...query, isUnavailable }} />;
};
