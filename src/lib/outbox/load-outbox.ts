import { getUserId } from "@/lib/auth/session-store";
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

/** Loads the signed-in user's stored writes and starts to send them. */
export const loadOutbox = async (): Promise<void> => {
  const userId = getUserId();
  if (!userId) return;
  const items = await readItems(userId);
  if (userId !== getUserId()) return;
  useOutboxStore.setState({ writes: items.flatMap(toPendingWrite) });
  sendReadyWrites();
};
