import { OUTBOX_ACTIONS } from "@/lib/outbox/action-registry";
import { sendReadyWrites } from "@/lib/outbox/outbox-sender";
import { readItems } from "@/lib/outbox/outbox-storage";
import { type PendingWrite, useOutboxStore } from "@/lib/outbox/outbox-store";
import type { OutboxAction, OutboxItem } from "@/lib/outbox/outbox-types";
import { reportStorageError } from "@/lib/storage/storage-errors";

/** Returns nothing for an unknown action, or for a payload that its action cannot read. */
const findDefinition = ({ action, payload }: OutboxItem): OutboxAction | undefined => {
  const definition = OUTBOX_ACTIONS.find(({ name }) => name === action);
  try {
    definition?.getEntityKey(payload);
    definition?.getDependencyKeys?.(payload);
    return definition;
  } catch {
    return undefined;
  }
};

const toPendingWrite = (item: OutboxItem): PendingWrite[] => {
  const definition = findDefinition(item);
  if (!definition) {
    reportStorageError("unreadable_write");
    return [];
  }
  const state = item.state === "sending" ? "queued" : item.state;
  return [{ ...item, state, definition, isWaitingToRetry: false }];
};

export const readStoredWrites = async (userId: string): Promise<PendingWrite[]> =>
  (await readItems(userId)).flatMap(toPendingWrite);

/** Replaces the writes in memory and starts to send them. Call it before any `enqueueWrite`. */
export const resumeWrites = (writes: PendingWrite[]): void => {
  useOutboxStore.setState({ writes });
  sendReadyWrites();
};
