import { isNotFoundError } from "@/lib/api/errors";
import { getRouteQueryKey } from "@/lib/api/generated/@tanstack/react-query.gen";
import {
  addRouteStop,
  createRoute,
  deleteRoute,
  markRouteSeen,
  updateRoute,
} from "@/lib/api/generated/sdk.gen";
import type { MuralSummary, RouteDetail } from "@/lib/api/generated/types.gen";
import { queryClient } from "@/lib/cache/query-client";
import {
  invalidateOperations,
  patchCachedEntity,
  refetchOperations,
  removeFromCachedLists,
} from "@/lib/cache/update-cache";
import type { WalkingLine } from "@/lib/geo/walking-line";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

export type RouteFields = Pick<
  RouteDetail,
  "title" | "description" | "theme" | "visibility" | "tags"
>;

/** The server receives only the ids of `stops`. The rest shows the route while it is pending. */
export type SaveRoutePayload = {
  routeId: string;
  fields: RouteFields;
  stops: MuralSummary[];
  line: WalkingLine;
};

type RoutePayload = { routeId: string; title: string };

export type AddStopPayload = RoutePayload & { stop: MuralSummary };

export const getRouteEntityKey = ({ routeId }: { routeId: string }): string => `route:${routeId}`;

const getDetailKey = (routeId: string) => getRouteQueryKey({ path: { route_id: routeId } });

const listStopKeys = ({ stops }: SaveRoutePayload) => stops.map(({ id }) => `mural:${id}`);

const buildBody = ({ fields, stops }: SaveRoutePayload) => ({
  ...fields,
  mural_ids: stops.map(({ id }) => id),
});

const cacheRoute = async (route: RouteDetail): Promise<void> => {
  queryClient.setQueryData(getDetailKey(route.id), route);
  // A list's start_distance_m is relative to that list's origin.
  const { start_distance_m: _distance, ...sharedFields } = route;
  patchCachedEntity(route.id, sharedFields);
  invalidateOperations("getProfile", "listRoutes");
  // These lists show a pending route until they hold the real one.
  await refetchOperations("listOwnRoutes", "listProfileRoutes");
};

const createSaveDescriber =
  (action: "create" | "update"): OutboxAction<SaveRoutePayload>["describe"] =>
  ({ routeId, fields }, t) => ({
    label: t(`route.actions.${action}`),
    subject: fields.title,
    text: fields.description,
    editPath: `/route-builder?route_id=${routeId}`,
  });

export const createRouteAction: OutboxAction<SaveRoutePayload, RouteDetail> = {
  name: "create_route",
  kind: "create",
  getEntityKey: getRouteEntityKey,
  getDependencyKeys: listStopKeys,
  send: async (payload) =>
    (await createRoute({ body: { id: payload.routeId, ...buildBody(payload) } })).data,
  onSuccess: cacheRoute,
  describe: createSaveDescriber("create"),
};

export const updateRouteAction: OutboxAction<SaveRoutePayload, RouteDetail> = {
  name: "update_route",
  kind: "update",
  getEntityKey: getRouteEntityKey,
  getDependencyKeys: listStopKeys,
  send: async (payload) =>
    (await updateRoute({ path: { route_id: payload.routeId }, body: buildBody(payload) })).data,
  onSuccess: cacheRoute,
  describe: createSaveDescriber("update"),
};

export const addRouteStopAction: OutboxAction<AddStopPayload, RouteDetail> = {
  name: "add_route_stop",
  kind: "update",
  getEntityKey: getRouteEntityKey,
  getDependencyKeys: ({ stop }) => [`mural:${stop.id}`],
  send: async ({ routeId, stop }) =>
    (await addRouteStop({ path: { route_id: routeId, mural_id: stop.id } })).data,
  onSuccess: cacheRoute,
  describe: ({ title, stop }, t) => ({
    label: t("route.actions.addStop"),
    subject: title,
    text: stop.title,
  }),
};

export const deleteRouteAction: OutboxAction<RoutePayload> = {
  name: "delete_route",
  kind: "update",
  getEntityKey: getRouteEntityKey,
  send: ({ routeId }) =>
    deleteRoute({ path: { route_id: routeId } }).catch((error) => {
      // The route's create may have been discarded before it reached the server.
      if (!isNotFoundError(error)) throw error;
    }),
  onSuccess: (_response, { routeId }) => {
    void queryClient.resetQueries({ queryKey: getDetailKey(routeId) });
    removeFromCachedLists(routeId);
    invalidateOperations("getProfile", "listFeed");
  },
  describe: ({ title }, t) => ({ label: t("route.actions.delete"), subject: title }),
};

/** `updatedAt` is the `updated_at` of the route that the follower has seen. */
export const markRouteSeenAction: OutboxAction<RoutePayload & { updatedAt: string }> = {
  name: "mark_route_seen",
  kind: "toggle",
  getEntityKey: ({ routeId }) => `route-seen:${routeId}`,
  send: ({ routeId, updatedAt }) =>
    markRouteSeen({ path: { route_id: routeId }, body: { updated_at: updatedAt } }),
  onSuccess: (_response, { routeId }) => patchCachedEntity(routeId, { has_changed: false }),
  describe: ({ title }, t) => ({ label: t("route.actions.markSeen"), subject: title }),
};
