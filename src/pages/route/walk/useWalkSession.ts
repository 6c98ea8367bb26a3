import { useState } from "react";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { getUserId } from "@/lib/auth/session-store";
import { removeGuestVisit, storeGuestVisit } from "@/lib/outbox/guest-visits";
import { enqueueSighting } from "@/lib/outbox/sightings";
import { useStoredRecord } from "@/pages/route/storage/useStoredRecord";
import type { Walk } from "@/pages/route/walk/walk";
import {
  addStep,
  createProgress,
  defineProgressRecord,
  reopenStops,
  type StopOutcome,
  summarizeProgress,
  type WalkStep,
} from "@/pages/route/walk/walk-progress";

export type WalkSession = ReturnType<typeof useWalkSession>;

const sendSighting = (stop: MuralSummary, { outcome }: WalkStep): void => {
  if (outcome === "skipped") return;
  if (getUserId()) enqueueSighting(stop, outcome === "visited" ? "seen" : "gone");
  else if (outcome === "visited") void storeGuestVisit(stop);
};

const revertSighting = (stop: MuralSummary, { outcome, wasSeen }: WalkStep): void => {
  if (outcome === "skipped") return;
  if (!getUserId()) void removeGuestVisit(stop.id);
  else if (!wasSeen) enqueueSighting(stop, null);
  else if (outcome === "gone") enqueueSighting(stop, "seen");
};

/** A walk's stored progress and the actions that change it. */
export const useWalkSession = (walk: Walk) => {
  const [storedProgress, storeProgress] = useStoredRecord(defineProgressRecord(walk.id));
  const [emptyProgress] = useState(createProgress);
  const progress = storedProgress ?? emptyProgress;
  const summary = summarizeProgress(walk, progress);

  const completeStop = (stop: MuralSummary, outcome: StopOutcome, wasSeen: boolean) => {
    const step = { muralId: stop.id, outcome, wasSeen, completedAt: Date.now() };
    storeProgress(addStep(progress, step));
    sendSighting(stop, step);
  };

  const undoLastStep = () => {
    const { lastStep } = summary;
    const stop = walk.stops.find(({ id }) => id === lastStep?.muralId);
    if (!lastStep || !stop) return;
    storeProgress(reopenStops(progress, [stop.id]));
    revertSighting(stop, lastStep);
  };

  return {
    ...summary,
    walk,
    isLoaded: storedProgress !== undefined,
    completeStop,
    undoLastStep,
    targetStops: (stops: MuralSummary[]) =>
      storeProgress(
        reopenStops(
          progress,
          stops.map(({ id }) => id),
        ),
      ),
    restartWalk: () => storeProgress(createProgress()),
  };
};
