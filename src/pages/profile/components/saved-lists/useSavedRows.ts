import { findCachedEntity } from "@/lib/cache/update-cache";
import { saveAction } from "@/lib/outbox/actions/save-action";
import { usePendingWrites } from "@/lib/outbox/usePendingWrites";

/**
 * Applies the saves and removals that wait in the outbox to the fetched `rows`. A pending save
 * takes its row from any cached object with `shapeField`, which only a mural or only a route has.
 */
export const useSavedRows = <Row extends { id: string }>(
  rows: Row[],
  shapeField: keyof Row,
): Row[] => {
  const writes = usePendingWrites(saveAction);
  const isSavedById = new Map(writes.map(({ payload }) => [payload.targetId, payload.isSaved]));
  const addedRows = [...isSavedById]
    .filter(([, isSaved]) => isSaved)
    .flatMap(([id]) => findCachedEntity<Row>(id, shapeField) ?? [])
    .reverse();
  return [...addedRows, ...rows.filter(({ id }) => !isSavedById.has(id))];
};
