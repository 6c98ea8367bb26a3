import type { OutboxAction } from "@/lib/outbox/outbox-types";
import { usePendingWrites } from "@/lib/outbox/usePendingWrites";

/** Returns `rows` without those that a pending write of `action` removes. */
export const useRemainingRows = <Row, Payload>(
  rows: Row[],
  action: OutboxAction<Payload>,
  removesRow: (payload: Payload, row: Row) => boolean,
): Row[] => {
  const writes = usePendingWrites(action);
  return rows.filter((row) => !writes.some(({ payload }) => removesRow(payload, row)));
};
