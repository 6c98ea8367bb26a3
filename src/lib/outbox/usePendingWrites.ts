import { useShallow } from "zustand/react/shallow";
import { type PendingWrite, useOutboxStore } from "@/lib/outbox/outbox-store";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

export const selectWrites = <Payload>(
  writes: PendingWrite[],
  action: OutboxAction<Payload>,
  matches: (payload: Payload) => boolean,
) =>
  writes
    .filter((write): write is PendingWrite<Payload> => write.action === action.name)
    .filter(({ payload }) => matches(payload));

/** The unsent and failed writes of `action`, oldest first. Re-renders only when those change. */
export const usePendingWrites = <Payload>(
  action: OutboxAction<Payload>,
  matches: (payload: Payload) => boolean = () => true,
): PendingWrite<Payload>[] =>
  useOutboxStore(useShallow(({ writes }) => selectWrites(writes, action, matches)));

/** The payload to overlay on fetched data: that of the newest matching write not refused. */
export const usePendingPayload = <Payload>(
  action: OutboxAction<Payload>,
  matches: (payload: Payload) => boolean,
): Payload | undefined =>
  useOutboxStore(
    ({ writes }) =>
      selectWrites(writes, action, matches).findLast(({ failure }) => !failure?.isRefusal)?.payload,
  );

export const useUnsentCount = (): number => useOutboxStore(({ writes }) => writes.length);

export const useFailedCount = (): number =>
  useOutboxStore(({ writes }) => writes.filter(({ state }) => state === "failed").length);
