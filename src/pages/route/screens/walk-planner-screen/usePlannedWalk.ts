import { useQueries } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { GeneratedWalk, GenerateWalkRequest } from "@/lib/api/generated/types.gen";
import { GENERATED_WALK_ID } from "@/lib/cache/offline-routes";
import { estimateLine, joinLegs, listConsecutivePairs } from "@/lib/geo/walking-line";
import { listNeighbourhoods } from "@/pages/route/draft/route-draft";
import { getLineOptions } from "@/pages/route/hooks/useWalkingLine";
import type { Walk } from "@/pages/route/walk/walk";

/** The generated walk without `removedIds`. Only the legs that bridge a removed stop are routed. */
export const usePlannedWalk = (
  generatedWalk: GeneratedWalk,
  { lat, lng, is_loop }: GenerateWalkRequest,
  removedIds: string[],
) => {
  const { t } = useTranslation();
  const origin = { id: "origin", lat, lng };
  const waypoints = [origin, ...generatedWalk.stops, ...(is_loop ? [origin] : [])]
    .map((position, index) => ({ ...position, index }))
    .filter(({ id }) => !removedIds.includes(id));
  const pairs = listConsecutivePairs(waypoints);
  const gaps = pairs.filter(([from, to]) => to.index > from.index + 1);
  const gapQueries = useQueries({ queries: gaps.map(getLineOptions) });
  const gapLines = gaps.map((gap, index) => gapQueries[index]?.data ?? estimateLine(gap));

  const legs = pairs.flatMap(
    (pair) => gapLines[gaps.indexOf(pair)]?.legs ?? generatedWalk.legs[pair[0].index] ?? [],
  );
  const isApproximate = [generatedWalk, ...gapLines].some((line) => line.is_approximate);
  const stops = generatedWalk.stops.filter(({ id }) => !removedIds.includes(id));
  const [area] = listNeighbourhoods(stops);
  const walk: Walk = {
    ...joinLegs(legs, isApproximate),
    id: GENERATED_WALK_ID,
    title: area ? t("walk.plan.areaTitle", { area }) : t("walk.plan.yourWalk"),
    origin: { lat, lng },
    stops,
  };
  const stopDurationS =
    (generatedWalk.total_duration_s - generatedWalk.duration_s) / generatedWalk.stops.length;

  return {
    walk,
    totalDurationS: walk.duration_s + stops.length * stopDurationS,
    isRouting: gapQueries.some(({ isLoading }) => isLoading),
  };
};
