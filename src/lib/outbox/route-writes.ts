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
import { getEntityKey, getWrites, type PendingWrite } from "@/lib/outbox/outbox-store";

export const selectRouteWrites = (writes: PendingWrite[], routeId: string): PendingWrite[] =>
  writes.filter((write) => getEntityKey(write) === getRouteEntityKey({ routeId }));

const discardWrites = (writes: PendingWrite[]) =>
  Promise.all(writes.map(({ id }) => discardWrite(id)));

/** Saves a whole route. It replaces the route's refused writes, which the user has corrected. */
export const enqueueRouteSave = async (payload: SaveRoutePayload, isNew: boolean) => {
  const refusedWrites = selectRouteWrites(getWrites(), payload.routeId).filter(
    ({ failure }) => failure?.isRefusal,
  );
  const needsCreate =
    isNew || refusedWrites.some(({ action }) => action === createRouteAction.name);
  await discardWrites(refusedWrites);
  await enqueueWrite(needsCreate ? createRouteAction : updateRouteAction, payload);
};

/** Drops the route's unsent writes, so that a route deleted offline is never published. */
export const enqueueRouteDeletion = async ({ id, title }: Pick<RouteSummary, "id" | "title">) => {
  await discardWrites(
    selectRouteWrites(getWrites(), id).filter(({ state }) => state !== "sending"),
  );
  await enqueueWrite(deleteRouteAction, { routeId: id, title });
  removeFromCachedLists(id);
};
