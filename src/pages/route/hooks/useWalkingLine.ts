import { queryOptions, useQuery } from "@tanstack/react-query";
import { previewRoute } from "@/lib/api/generated/sdk.gen";
import type { Coordinates } from "@/lib/geo/coordinates";
import { estimateLine, type WalkingLine } from "@/lib/geo/walking-line";
import { MIN_STOP_COUNT } from "@/lib/outbox/pending-routes";

export const toPoints = (positions: Coordinates[]): Coordinates[] =>
  positions.map(({ lat, lng }) => ({ lat, lng }));

/** The preview is a POST that changes nothing, so it is cached like a read. */
export const getLineOptions = (positions: Coordinates[]) => {
  const points = toPoints(positions);
  return queryOptions({
    queryKey: ["previewRoute", points],
    queryFn: async ({ signal }): Promise<WalkingLine> =>
      (await previewRoute({ body: { points }, signal })).data,
    enabled: points.length >= MIN_STOP_COUNT,
  });
};

/** The line along the streets. Straight segments stand in while it loads, and if it cannot. */
export const useWalkingLine = (positions: Coordinates[]) => {
  const { data, isLoading } = useQuery(getLineOptions(positions));
  return { line: data ?? estimateLine(positions), isLoading };
};
