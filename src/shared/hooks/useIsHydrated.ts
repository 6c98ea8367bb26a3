import { useSyncExternalStore } from "react";

type PersistedStore = {
  persist: { hasHydrated: () => boolean; onFinishHydration: (listener: () => void) => () => void };
};

/** Whether a zustand store has loaded its persisted state. */
export const useIsHydrated = ({ persist }: PersistedStore): boolean =>
  useSyncExternalStore(persist.onFinishHydration, persist.hasHydrated);
