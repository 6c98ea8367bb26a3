import { create } from "zustand";

export type StorageProblem = "storage_full" | "unreadable_record" | "unreadable_write";

/** Each kind of problem met since launch, listed once so that the user is told once. */
export const useStorageProblemStore = create<{ problems: StorageProblem[] }>(() => ({
  problems: [],
}));

export const reportStorageProblem = (problem: StorageProblem): void =>
  useStorageProblemStore.setState((state) =>
    state.problems.includes(problem) ? state : { problems: [...state.problems, problem] },
  );

/** Handles a failed write whose value stays usable in memory. */
export const reportStorageFull = (): void => reportStorageProblem("storage_full");
