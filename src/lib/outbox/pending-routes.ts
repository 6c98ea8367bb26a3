import { useShallow } from "zustand/react/shallow";
import type { MuralSummary, RouteDetail, UserSummary } from "@/lib/api/generated/types.gen";
import { useMe } from "@/lib/auth/useMe";
import { estimateLine, joinLegs, type WalkingLine } from "@/lib/geo/walking-line";
import {
  addRouteStopAction,
  createRouteAction,
  deleteRouteAction,
  type SaveRoutePayload,
  updateRouteAction,
} from "@/lib/outbox/actions/route-actions";
import { getEntityKey, type PendingWrite, useOutboxStore } from "@/lib/outbox/outbox-store";
import type { OutboxAction } from "@/lib/outbox/outbox-types";
import { selectRouteWrites } from "@/lib/outbox/route-writes";

export const MIN_STOP_COUNT = 2;
const COVER_PHOTO_COUNT = 3;

export type PendingRoute = { route: RouteDetail; write: PendingWrite<SaveRoutePayload> };

const isWriteOf = <Payload>(
  write: PendingWrite,
  action: OutboxAction<Payload>,
): write is PendingWrite<Payload> => write.action === action.name;

const deriveStopFields = (stops: MuralSummary[], line: WalkingLine) => ({
  ...line,
  stops,
  stop_count: stops.length,
  is_incomplete: stops.length < MIN_STOP_COUNT,
  cover_photos: stops.flatMap((stop) => stop.cover_photo ?? []).slice(0, COVER_PHOTO_COUNT),
  lat: stops[0]?.lat ?? null,
  lng: stops[0]?.lng ?? null,
});

const toRouteDetail = (
  { payload, createdAt }: PendingRoute["write"],
  owner: UserSummary | null,
): RouteDetail => ({
  ...payload.fields,
  ...deriveStopFields(payload.stops, payload.line),
  id: payload.routeId,
  owner,
  status: "active",
  published_at: null,
  updated_at: new Date(createdAt).toISOString(),
  start_distance_m: null,
  follower_count: 0,
  is_following: false,
  is_saved: false,
  has_changed: false,
  can_edit: true,
  can_follow: false,
  can_report: false,
});

const appendStop = (route: RouteDetail, stop: MuralSummary): RouteDetail => {
  if (route.stops.some(({ id }) => id === stop.id)) return route;
  const { legs } = estimateLine([...route.stops.slice(-1), stop]);
  const line = joinLegs([...route.legs, ...legs], true);
  return { ...route, ...deriveStopFields([...route.stops, stop], line) };
};

const applyWrite = (route: RouteDetail, write: PendingWrite): RouteDetail => {
  if (isWriteOf(write, addRouteStopAction)) return appendStop(route, write.payload.stop);
  if (!isWriteOf(write, updateRouteAction)) return route;
  const { fields, stops, line } = write.payload;
  return { ...route, ...fields, ...deriveStopFields(stops, line) };
};

/** Returns the route as it will be once `writes` are sent, or undefined if it will not exist. */
export const applyRouteWrites = (
  fetchedRoute: RouteDetail | undefined,
  writes: PendingWrite[],
  owner: UserSummary | null,
): RouteDetail | undefined => {
  if (writes.some((write) => isWriteOf(write, deleteRouteAction))) return undefined;
  const createWrite = writes.find((write) => isWriteOf(write, createRouteAction));
  const route = createWrite ? toRouteDetail(createWrite, owner) : fetchedRoute;
  return route && writes.reduce(applyWrite, route);
};

/** A refused create stays visible, so that its owner can correct it. */
export const omitRefusedEdits = (writes: PendingWrite[]): PendingWrite[] =>
  writes.filter(({ definition, failure }) => definition.kind === "create" || !failure?.isRefusal);

/** The unsent and failed writes of one route, oldest first. */
export const useRouteWrites = (routeId: string): PendingWrite[] =>
  useOutboxStore(useShallow(({ writes }) => selectRouteWrites(writes, routeId)));

/** The new routes that wait in the outbox, newest first. */
export const usePendingRoutes = (): PendingRoute[] => {
  const owner = useMe().data ?? null;
  const writes = useOutboxStore(
    useShallow((state) => state.writes.filter((write) => getEntityKey(write).startsWith("route:"))),
  );
  return writes
    .filter((write) => isWriteOf(write, createRouteAction))
    .flatMap((write) => {
      const routeWrites = omitRefusedEdits(selectRouteWrites(writes, write.payload.routeId));
      const route = applyRouteWrites(undefined, routeWrites, owner);
      return route ? { route, write } : [];
    })
    .reverse();
};
