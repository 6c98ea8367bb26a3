import { getEntityKey, type PendingWrite } from "@/lib/outbox/outbox-store";

const MAX_CONCURRENT_UPLOADS = 1;
const MAX_CONCURRENT_REQUESTS = 4;

/** Returns the writes that can start now. `writes` is in creation order. */
export const selectReadyWrites = (writes: PendingWrite[]): PendingWrite[] => {
  const freeSlots = { upload: MAX_CONCURRENT_UPLOADS, request: MAX_CONCURRENT_REQUESTS };
  const getPool = (write: PendingWrite) => (write.definition.isUpload ? "upload" : "request");
  const busyKeys = new Set<string>();
  const uncreatedKeys = new Set<string>();
  const readyWrites: PendingWrite[] = [];

  for (const write of writes.filter(({ state }) => state === "sending")) {
    freeSlots[getPool(write)] -= 1;
    busyKeys.add(getEntityKey(write));
  }

  for (const write of writes) {
    const { definition, payload } = write;
    const entityKey = getEntityKey(write);
    const isBlocked =
      busyKeys.has(entityKey) ||
      definition.getDependencyKeys?.(payload).some((key) => uncreatedKeys.has(key));
    const isDue = write.state === "queued" && !write.isWaitingToRetry;

    if (isDue && !isBlocked && freeSlots[getPool(write)] > 0) {
      freeSlots[getPool(write)] -= 1;
      readyWrites.push(write);
    }
    if (definition.kind === "create") uncreatedKeys.add(entityKey);
    // A refused edit must not block the edit that corrects it.
    if (definition.kind === "create" || !write.failure?.isRefusal) busyKeys.add(entityKey);
  }
  return readyWrites;
};
