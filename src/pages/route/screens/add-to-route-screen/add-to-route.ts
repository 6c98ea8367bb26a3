import { router } from "expo-router";
import { getRouteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { MuralSummary, RouteSummary } from "@/lib/api/generated/types.gen";
import { queryClient } from "@/lib/cache/query-client";
import { i18n } from "@/lib/i18n/i18n";
import { addRouteStopAction } from "@/lib/outbox/actions/route-actions";
import { enqueueWrite } from "@/lib/outbox/outbox";
import { getWrites } from "@/lib/outbox/outbox-store";
import { applyRouteWrites, omitRefusedEdits } from "@/lib/outbox/pending-routes";
import { selectRouteWrites } from "@/lib/outbox/route-writes";
import { createDraft, draftRecord, type RouteDraft } from "@/pages/route/draft/route-draft";
import { findAdditionError, findAudienceError } from "@/pages/route/draft/stop-rules";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { goBack } from "@/shared/ui/header/go-back";
import { showErrorToast, showValidationError } from "@/shared/ui/toast/error-toast";
import { showToast } from "@/shared/ui/toast/toast-store";

/** Offline, a route that is not cached has no known stops, and the server checks the addition. */
const fetchKnownStops = async (routeId: string): Promise<MuralSummary[]> => {
  const fetchedRoute = await queryClient
    .ensureQueryData(getRouteOptions({ path: { route_id: routeId } }))
    .catch(() => undefined);
  const writes = omitRefusedEdits(selectRouteWrites(getWrites(), routeId));
  return applyRouteWrites(fetchedRoute, writes, null)?.stops ?? [];
};

export const addToRoute = async (route: RouteSummary, stop: MuralSummary): Promise<void> => {
  const { id, title, visibility } = route;
  const errorMessage =
    findAudienceError([stop], visibility) ?? findAdditionError(await fetchKnownStops(id), stop.id);
  if (errorMessage) return showValidationError(errorMessage);
  try {
    await enqueueWrite(addRouteStopAction, { routeId: id, title, stop });
  } catch (error) {
    return showErrorToast(error);
  }
  playHaptic("success");
  goBack();
  showToast(i18n.t("route.addTo.added", { title }), {
    tone: "success",
    action: { label: i18n.t("route.addTo.view"), onPress: () => router.push(`/r/${id}`) },
  });
};

/** Opens the builder even if `stop` does not fit, so that the user can make room for it. */
export const addToDraft = async (storedDraft: RouteDraft | null, stop: MuralSummary) => {
  const draft = storedDraft ?? createDraft();
  const errorMessage = findAdditionError(draft.stops, stop.id);
  if (errorMessage) showValidationError(errorMessage);
  else await draftRecord.write({ ...draft, stops: [...draft.stops, stop] });
  router.replace("/route-builder");
};
