import { create } from "zustand";
import type { Failure } from "@/lib/api/errors";
import type { OutboxAction, OutboxItem } from "@/lib/outbox/outbox-types";

/** A stored item with the state that lasts only until the app stops. */
export type PendingWrite<Payload = unknown> = OutboxItem<Payload> & {
  definition: OutboxAction<Payload>;
  isWaitingToRetry: boolean;
};

export type Rejection = { definition: OutboxAction; payload: unknown; failure: Failure };

type OutboxState = {
  /** The signed-in user's writes, oldest first. */
  writes: PendingWrite[];
  /** The most recent write that was refused or could not be stored, for the app to report. */
  lastRejection: Rejection | null;
};

export const useOutboxStore = create<OutboxState>(() => ({ writes: [], lastRejection: null }));

export const getWrites = (): PendingWrite[] => useOutboxStore.getState().writes;

export const findWrite = (id: string): PendingWrite | undefined =>
  getWrites().find((write) => write.id === id);

export const getEntityKey = (write: PendingWrite): string =>
  write.definition.getEntityKey(write.payload);

export const patchWrite = (id: string, patch: Partial<PendingWrite>): void =>
  useOutboxStore.setState({
    writes: getWrites().map((write) => (write.id === id ? { ...write, ...patch } : write)),
  });
