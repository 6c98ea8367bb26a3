import type { QueryKey } from "@tanstack/react-query";
import type * as sdk from "@/lib/api/generated/sdk.gen";
import { queryClient } from "@/lib/cache/query-client";

/** The name of a generated client function, such as `getMural`. */
export type OperationName = keyof typeof sdk;

export type JsonObject = Record<string, unknown>;

const isObject = (value: unknown): value is JsonObject =>
  typeof value === "object" && value !== null;

export const getOperationName = ([head]: QueryKey): string =>
  String(isObject(head) ? head._id : head);

const getIsOneOf = (queryKey: QueryKey, operations: string[]) =>
  operations.includes(getOperationName(queryKey));

/** Refetches the mounted queries of these operations, and marks their others as stale. */
export const refetchOperations = (...operations: OperationName[]): Promise<void> =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => getIsOneOf(queryKey, operations) });

/** `refetchOperations` without waiting for the responses. */
export const invalidateOperations = (...operations: OperationName[]): void =>
  void refetchOperations(...operations);

/** Like `invalidateOperations`, for the queries that have `id` among their parameters. */
export const invalidateEntity = (id: string, ...operations: OperationName[]): void =>
  void queryClient.invalidateQueries({
    predicate: ({ queryKey, queryHash }) =>
      getIsOneOf(queryKey, operations) && queryHash.includes(id),
  });

const findObject = (
  value: unknown,
  matches: (object: JsonObject) => boolean,
): JsonObject | undefined => {
  if (!isObject(value)) return undefined;
  if (matches(value)) return value;
  for (const child of Object.values(value)) {
    const match = findObject(child, matches);
    if (match) return match;
  }
  return undefined;
};

/** Returns any cached copy of an entity that has `field`, which tells its shape. */
export const findCachedEntity = <Entity>(id: string, field: keyof Entity): Entity | undefined => {
  const responses = queryClient.getQueriesData({}).map(([, data]) => data);
  return findObject(responses, (object) => object.id === id && field in object) as
    | Entity
    | undefined;
};

const mapObjects = (value: unknown, transform: (object: JsonObject) => JsonObject): unknown => {
  if (Array.isArray(value)) return value.map((child) => mapObjects(child, transform));
  if (!isObject(value)) return value;
  const entries = Object.entries(value).map(([key, child]) => [key, mapObjects(child, transform)]);
  return transform(Object.fromEntries(entries));
};

/** Applies `transform` to every object of each cached response that contains the entity `id`. */
export const transformCachedObjects = (
  id: string,
  transform: (object: JsonObject) => JsonObject,
) => {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => !!findObject(state.data, (object) => object.id === id) });
  for (const query of queries) {
    const { data, dataUpdatedAt, isInvalidated, fetchStatus } = query.state;
    queryClient.setQueryData(query.queryKey, mapObjects(data, transform), {
      updatedAt: dataUpdatedAt,
    });
    // A response in flight may predate the change, so its request starts again.
    if (isInvalidated || fetchStatus === "fetching") {
      void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }
  }
};

/** Sets fields on every cached copy of an entity. A copy that lacks a field does not gain it. */
export const patchCachedEntity = <Entity>(id: string, patch: Partial<Entity>): void =>
  transformCachedObjects(id, (object) => {
    if (object.id !== id) return object;
    const changes = Object.entries(patch).filter(([field]) => field in object);
    return { ...object, ...Object.fromEntries(changes) };
  });

/** Removes an entity from every cached page. */
export const removeFromCachedLists = (id: string): void =>
  transformCachedObjects(id, (object) =>
    Array.isArray(object.results)
      ? { ...object, results: object.results.filter((row) => row.id !== id) }
      : object,
  );
