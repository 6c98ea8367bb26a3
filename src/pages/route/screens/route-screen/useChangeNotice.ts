import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import type { RouteDetail } from "@/lib/api/generated/types.gen";
import { markRouteSeenAction } from "@/lib/outbox/actions/route-actions";
import { enqueueAndReport } from "@/lib/outbox/outbox";

/** Marks a followed route's change as seen. Returns true from then until the screen unmounts. */
export const useChangeNotice = (route: RouteDetail | undefined): boolean => {
  const isFocused = useIsFocused();
  const [seenUpdatedAt, setSeenUpdatedAt] = useState<string>();

  useEffect(() => {
    if (!isFocused || !route?.has_changed || route.updated_at === seenUpdatedAt) return;
    setSeenUpdatedAt(route.updated_at);
    enqueueAndReport(markRouteSeenAction, {
      routeId: route.id,
      title: route.title,
      updatedAt: route.updated_at,
    });
  }, [isFocused, route, seenUpdatedAt]);

  return !!route?.is_following && (route.has_changed || seenUpdatedAt !== undefined);
};
