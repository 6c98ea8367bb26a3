import { useQuery } from "@tanstack/react-query";
import { getRouteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { useMe } from "@/lib/auth/useMe";
import { createRouteAction, deleteRouteAction } from "@/lib/outbox/actions/route-actions";
import { applyRouteWrites, omitRefusedEdits, useRouteWrites } from "@/lib/outbox/pending-routes";

/**
 * A route with its pending writes applied, or no `data` and the reason.
 * `shouldApplyRefused` also applies refused edits, for the builder to correct them.
 */
export const useRoute = (routeId: string, { shouldApplyRefused = false } = {}) => {
  const writes = useRouteWrites(routeId);
  const owner = useMe().data ?? null;
  const isUnsent = writes.some(({ action }) => action === createRouteAction.name);
  const { data, error, fetchStatus, refetch } = useQuery({
    ...getRouteOptions({ path: { route_id: routeId } }),
    enabled: !isUnsent,
    refetchOnMount: "always",
  });
  const appliedWrites = shouldApplyRefused ? writes : omitRefusedEdits(writes);

  return {
    data: applyRouteWrites(data, appliedWrites, owner),
    error: isUnsent ? null : error,
    fetchStatus,
    refetch,
    writes,
    isUnavailable: appliedWrites.some(({ action }) => action === deleteRouteAction.name),
  };
};
