import { type Failure, toFailure } from "@/lib/api/errors";
import { getIsOnline } from "@/lib/network/connection-store";
import { deleteItem, getItemFilePath, writeItem } from "@/lib/outbox/outbox-storage";
import {
  findWrite,
  getEntityKey,
  getWrites,
  type PendingWrite,
  patchWrite,
  useOutboxStore,
} from "@/lib/outbox/outbox-store";
import type { OutboxItem, SendContext } from "@/lib/outbox/outbox-types";
import { selectReadyWrites } from "@/lib/outbox/select-ready-writes";
import { reportStorageFull } from "@/lib/storage/storage-errors";
import { getServices } from "@/services/provider";

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];

const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

/** One token per attempt in flight. An attempt whose token is gone must change nothing. */
const attemptTokens = new Map<string, symbol>();

export const cancelRetryDelay = (id: string): void => {
  if (!retryTimers.has(id)) return;
  clearTimeout(retryTimers.get(id));
  retryTimers.delete(id);
  patchWrite(id, { isWaitingToRetry: false });
};

const scheduleRetry = (id: string, delayMs: number): void => {
  patchWrite(id, { isWaitingToRetry: true });
  const endRetryDelay = () => {
    cancelRetryDelay(id);
    sendReadyWrites();
  };
  retryTimers.set(id, setTimeout(endRetryDelay, delayMs));
};

export const updateWrite = async (id: string, patch: Partial<OutboxItem>): Promise<void> => {
  patchWrite(id, patch);
  const write = findWrite(id);
  if (!write) return;
  const { definition, isWaitingToRetry, ...item } = write;
  await writeItem(item).catch(reportStorageFull);
};

export const removeWrite = async (write: PendingWrite): Promise<void> => {
  cancelRetryDelay(write.id);
  attemptTokens.delete(write.id);
  useOutboxStore.setState({ writes: getWrites().filter(({ id }) => id !== write.id) });
  await deleteItem(write).catch(reportStorageFull);
};

/** Forgets the writes in memory and leaves them on disk. */
export const unloadWrites = (): void => {
  for (const { id } of getWrites()) cancelRetryDelay(id);
  attemptTokens.clear();
  useOutboxStore.setState({ writes: [], lastRejection: null });
};

const createSendContext = (write: PendingWrite, getIsCurrent: () => boolean): SendContext => ({
  id: write.id,
  runStep: async (name, step) => {
    if (!getIsCurrent()) throw new Error(`Write ${write.id} was stopped before step ${name}.`);
    const completedSteps = findWrite(write.id)?.completedSteps ?? [];
    if (completedSteps.includes(name)) return;
    await step();
    if (!getIsCurrent()) return;
    // Progress restores the retries, so a long upload on a weak connection gets through.
    await updateWrite(write.id, { completedSteps: [...completedSteps, name], attempts: 0 });
  },
  getFile: (fileName) => getServices().documentFiles.getFormPart(getItemFilePath(write, fileName)),
  getFileUri: (fileName) => getServices().documentFiles.getUri(getItemFilePath(write, fileName)),
  setProgress: (progress) => {
    if (getIsCurrent()) patchWrite(write.id, { progress });
  },
});

const getIsSuperseded = (write: PendingWrite): boolean =>
  write.definition.kind === "toggle" &&
  getWrites().findLast((other) => getEntityKey(other) === getEntityKey(write))?.id !== write.id;

const handleFailure = (write: PendingWrite, failure: Failure): Promise<void> => {
  if (getIsSuperseded(write)) return removeWrite(write);
  if (failure.isRefusal) {
    useOutboxStore.setState({ lastRejection: { ...write, failure } });
    if (write.definition.kind === "toggle") return removeWrite(write);
    return updateWrite(write.id, { state: "failed", failure });
  }
  if (!getIsOnline()) return updateWrite(write.id, { state: "queued" });

  const attempts = write.attempts + 1;
  const delayMs = RETRY_DELAYS_MS[write.attempts];
  if (delayMs === undefined) return updateWrite(write.id, { state: "failed", attempts, failure });
  scheduleRetry(write.id, delayMs);
  return updateWrite(write.id, { state: "queued", attempts });
};

const sendWrite = async (write: PendingWrite): Promise<void> => {
  const { id, definition, payload } = write;
  const token = Symbol(id);
  const getIsCurrent = () => attemptTokens.get(id) === token;
  attemptTokens.set(id, token);
  await updateWrite(id, { state: "sending" });

  try {
    if (!getIsCurrent()) return;
    const result = await definition.send(payload, createSendContext(write, getIsCurrent));
    if (getIsCurrent()) await definition.onSuccess?.(result, payload);
    if (getIsCurrent()) await removeWrite(write);
  } catch (error) {
    if (getIsCurrent()) await handleFailure(findWrite(id) ?? write, toFailure(error));
  }
  sendReadyWrites();
};

export const sendReadyWrites = (): void => {
  if (!getIsOnline()) return;
  for (const write of selectReadyWrites(getWrites())) void sendWrite(write);
};
