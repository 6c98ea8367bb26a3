import { createId } from "@/lib/api/create-id";
import { StorageFullError, toFailure } from "@/lib/api/errors";
import { getUserId } from "@/lib/auth/session-store";
import {
  cancelRetryDelay,
  removeWrite,
  sendReadyWrites,
  updateWrite,
} from "@/lib/outbox/outbox-sender";
import { copyItemFiles, deleteItem, writeItem } from "@/lib/outbox/outbox-storage";
import { findWrite, getEntityKey, getWrites, useOutboxStore } from "@/lib/outbox/outbox-store";
import type { OutboxAction, OutboxItem } from "@/lib/outbox/outbox-types";

let lastCreatedAt = 0;

const createItem = <Payload>(action: string, payload: Payload): OutboxItem<Payload> => {
  const userId = getUserId();
  if (!userId) throw new Error(`Action ${action} needs a session: call it in requireAccount.`);
  // The order must survive a clock that is set back, also between launches.
  lastCreatedAt = Math.max(Date.now(), lastCreatedAt + 1, (getWrites().at(-1)?.createdAt ?? 0) + 1);
  return {
    id: createId(),
    userId,
    action,
    payload,
    createdAt: lastCreatedAt,
    state: "queued",
    attempts: 0,
    failure: null,
    completedSteps: [],
    progress: 0,
  };
};

const storeItem = async (item: OutboxItem, files: Record<string, string>): Promise<void> => {
  try {
    await copyItemFiles(item, files);
    await writeItem(item);
  } catch (cause) {
    await deleteItem(item).catch(() => undefined);
    throw new StorageFullError(`Could not store a write of action ${item.action}.`, { cause });
  }
};

/**
 * Stores a write and starts to send it. Resolves with the write's id once it is on disk, and
 * rejects with `StorageFullError` if it cannot be stored. `files` maps a file name, with its
 * extension, to the URI of a local file, which is copied.
 */
export const enqueueWrite = async <Payload>(
  definition: OutboxAction<Payload>,
  payload: NoInfer<Payload>,
  files: Record<string, string> = {},
): Promise<string> => {
  const item = createItem(definition.name, payload);
  await storeItem(item, files);
  if (item.userId !== getUserId()) return item.id;

  const write = { ...item, definition, isWaitingToRetry: false };
  const superseded = getWrites().filter(
    (other) =>
      definition.kind === "toggle" &&
      other.state !== "sending" &&
      getEntityKey(other) === getEntityKey(write),
  );
  const writes = [...getWrites(), write].sort((a, b) => a.createdAt - b.createdAt);
  useOutboxStore.setState({ writes });
  await Promise.all(superseded.map(removeWrite));
  sendReadyWrites();
  return item.id;
};

/** `enqueueWrite` for a one-tap write: it never rejects, and the app reports a full disk. */
export const enqueueAndReport = <Payload>(
  definition: OutboxAction<Payload>,
  payload: NoInfer<Payload>,
): void =>
  void enqueueWrite(definition, payload).catch((error) =>
    useOutboxStore.setState({ lastRejection: { definition, payload, failure: toFailure(error) } }),
  );

export const retryWrite = async (id: string): Promise<void> => {
  if (findWrite(id)?.state !== "failed") return;
  await updateWrite(id, { state: "queued", attempts: 0, failure: null });
  sendReadyWrites();
};

/** Discarding a `create` also discards the later writes of its entity. */
export const discardWrite = async (id: string): Promise<void> => {
  const write = findWrite(id);
  if (!write) return;
  const discarded =
    write.definition.kind === "create"
      ? getWrites().filter((other) => getEntityKey(other) === getEntityKey(write))
      : [write];
  await Promise.all(discarded.map(removeWrite));
  write.definition.onDiscard?.(write);
  sendReadyWrites();
};

/** Sends every queued write without waiting for its retry delay. */
export const flushOutbox = (): void => {
  for (const write of getWrites()) cancelRetryDelay(write.id);
  sendReadyWrites();
};

/** `flushOutbox`, also for the writes that have used up their retries. */
export const resendWrites = (): void => {
  for (const { id, failure } of getWrites()) if (failure && !failure.isRefusal) void retryWrite(id);
  flushOutbox();
};
