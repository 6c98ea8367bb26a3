import { create } from "zustand";
import type { Connection } from "@/services/connectivity/types";

export const useConnectionStore = create<Connection>(() => ({ isOnline: true, isCellular: false }));

export const useIsOnline = (): boolean => useConnectionStore((state) => state.isOnline);

export const getIsOnline = (): boolean => useConnectionStore.getState().isOnline;
