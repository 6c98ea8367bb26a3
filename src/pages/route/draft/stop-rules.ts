import type { MuralSummary, Visibility } from "@/lib/api/generated/types.gen";
import { getUserId } from "@/lib/auth/session-store";
import { i18n } from "@/lib/i18n/i18n";
import { ROUTE_LIMITS } from "@/pages/route/draft/route-draft";

/** Returns the message that explains why `muralId` cannot follow `stops`, if it cannot. */
export const findAdditionError = (stops: { id: string }[], muralId: string) => {
  if (stops.some(({ id }) => id === muralId)) return i18n.t("route.errors.repeated_stop");
  return stops.length >= ROUTE_LIMITS.stopCount ? i18n.t("route.errors.too_many_stops") : undefined;
};

const getIsVisibleToAudience = (stop: MuralSummary, visibility: Visibility): boolean => {
  if (visibility === "private" || stop.visibility === "public") return true;
  const isOwnMural = stop.owner?.id === getUserId();
  return visibility === "followers" && stop.visibility === "followers" && isOwnMural;
};

/** Returns a message that names the first stop that the route's audience cannot see, if any. */
export const findAudienceError = (stops: MuralSummary[], visibility: Visibility) => {
  const hiddenStop = stops.find((stop) => !getIsVisibleToAudience(stop, visibility));
  return hiddenStop && i18n.t("route.form.hiddenStop", { title: hiddenStop.title });
};
