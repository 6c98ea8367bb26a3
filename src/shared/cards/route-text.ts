import { useTranslation } from "react-i18next";
import type { RouteSummary } from "@/lib/api/generated/types.gen";
import { joinDetails, useFormatters } from "@/lib/i18n/formatters";

const getNoteKey = (route: RouteSummary) => {
  if (route.published_at === null) return "common.muralStatus.sending";
  if (route.status === "hidden") return "common.muralStatus.underReview";
  return route.has_changed ? "route.changed" : undefined;
};

/** `measures` is "5 stops · 2.0 km · 26 min"; `notes` holds status, audience and start distance. */
export const useRouteText = (route: RouteSummary) => {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const noteKey = getNoteKey(route);
  const stopCount = t("route.stopCount", { count: route.stop_count });

  const measures = route.is_incomplete
    ? joinDetails(t("route.incomplete"), stopCount)
    : joinDetails(stopCount, formatDistance(route.distance_m), formatDuration(route.duration_s));
  const notes = joinDetails(
    noteKey && t(noteKey),
    route.visibility !== "public" && t(`common.visibility.${route.visibility}`),
    route.is_approximate && !route.is_incomplete && t("route.approximate"),
    route.start_distance_m !== null &&
      t("route.startDistance", { distance: formatDistance(route.start_distance_m) }),
  );
  return { measures, notes, label: [route.title, measures, notes].filter(Boolean).join(", ") };
};
