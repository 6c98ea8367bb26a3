import type { RouteSummary } from "@/lib/api/generated/types.gen";
import { removeFromCachedLists } from "@/lib/cache/update-cache";
import {
  createRouteAction,
  deleteRouteAction,
  getRouteEntityKey,
  type SaveRoutePayload,
  updateRouteAction,
} from "@/lib/outbox/actions/route-actions";
import { discardWrite, enqueueWrite } from "@/lib/outbox/outbox";
import { removeWrite, sendReadyWrites } from "@/lib/outbox/outbox-sender";
import { getEntityKey, getWrites, type PendingWrite } from "@/lib/outbox/outbox-store";

export const selectRouteWrites = (writes: PendingWrite[], routeId: string): PendingWrite[] =>
  writes.filter((write) => getEntityKey(write) === getRouteEntityKey({ routeId }));

/** Saves a whole route. It replaces the route's refused writes, which the user has corrected. */
export const enqueueRouteSave = async (payload: SaveRoutePayload, isNew: boolean) => {
  const writes = selectRouteWrites(getWrites(), payload.routeId);
  const refusedWrites = writes.filter(({ failure }) => failure?.isRefusal);
  const isCreateRefused = refusedWrites.some(({ action }) => action === createRouteAction.name);
  // Stored first: if the disk is full, the refused writes must remain.
  await enqueueWrite(isNew || isCreateRefused ? createRouteAction : updateRouteAction, payload);
  await Promise.all((isCreateRefused ? writes : refusedWrites).map(removeWrite));
  sendReadyWrites();
};

/** Drops the route's unsent writes, so that a route deleted offline is never published. */
export const enqueueRouteDeletion = async ({ id, title }: Pick<RouteSummary, "id" | "title">) => {
  const unsentWrites = selectRouteWrites(getWrites(), id).filter(
    ({ state }) => state !== "sending",
  );
  await Promise.all(unsentWrites.map((write) => discardWrite(write.id)));
  await enqueueWrite(deleteRouteAction, { routeId: id, title });
  removeFromCachedLists(id);
};
