import { defineRecord } from "@/pages/route/storage/stored-record";
import type { Walk } from "@/pages/route/walk/walk";

export type StopOutcome = "visited" | "skipped" | "gone";

export type WalkStep = {
  muralId: string;
  outcome: StopOutcome;
  completedAt: number;
  /** Whether the seen log held the mural before this step, so that Undo leaves it there. */
  wasSeen: boolean;
};

export type WalkProgress = {
  startedAt: number;
  /** Oldest first, at most one for each stop. */
  steps: WalkStep[];
  /** A stop that the user chose as the next one. */
  targetId: string | null;
};

export const defineProgressRecord = (walkId: string) =>
  defineRecord<WalkProgress>(`walk-progress:${walkId}`, 1);

export const createProgress = (): WalkProgress => ({
  startedAt: Date.now(),
  steps: [],
  targetId: null,
});

export const addStep = (progress: WalkProgress, step: WalkStep): WalkProgress => ({
  ...progress,
  steps: [...progress.steps, step],
  targetId: null,
});

/** Removes the steps of `muralIds`, and makes the first of them the next stop. */
export const reopenStops = (progress: WalkProgress, muralIds: string[]): WalkProgress => ({
  ...progress,
  steps: progress.steps.filter(({ muralId }) => !muralIds.includes(muralId)),
  targetId: muralIds[0] ?? null,
});

/** Reads `progress` against the current stops, which may have changed since it was stored. */
export const summarizeProgress = ({ stops }: Pick<Walk, "stops">, progress: WalkProgress) => {
  const steps = progress.steps.filter(({ muralId }) => stops.some(({ id }) => id === muralId));
  const outcomes = new Map(steps.map(({ muralId, outcome }) => [muralId, outcome]));
  const lastStep = steps.at(-1);
  const lastIndex = stops.findIndex(({ id }) => id === lastStep?.muralId);
  const openStops = [...stops.slice(lastIndex + 1), ...stops.slice(0, lastIndex + 1)].filter(
    ({ id }) => !outcomes.has(id),
  );

  return {
    outcomes,
    lastStep,
    nextStop: openStops.find(({ id }) => id === progress.targetId) ?? openStops[0],
    visitedStops: stops.filter(({ id }) => outcomes.get(id) === "visited"),
    skippedStops: stops.filter(({ id }) => outcomes.get(id) === "skipped"),
    durationS: ((lastStep?.completedAt ?? progress.startedAt) - progress.startedAt) / 1000,
  };
};
