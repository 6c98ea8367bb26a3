import { create } from "zustand";

export type StorageErrorCode = "storage_full" | "unreadable_record" | "unreadable_write";

/** Each code reported since launch, listed once so that the user is told once. */
export const useStorageErrorStore = create<{ codes: StorageErrorCode[] }>(() => ({ codes: [] }));

export const reportStorageError = (code: StorageErrorCode): void =>
  useStorageErrorStore.setState((state) =>
    state.codes.includes(code) ? state : { codes: [...state.codes, code] },
  );

/** Handles a failed write whose value stays usable in memory. */
export const reportStorageFull = (): void => reportStorageError("storage_full");
