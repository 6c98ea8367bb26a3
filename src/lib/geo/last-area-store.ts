import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Coordinates } from "@/lib/geo/coordinates";
import { useLocationStore } from "@/lib/geo/user-location";

type Area = { center: Coordinates; zoom: number };

/** Barcelona: where the map opens when nothing is known about the user. */
export const DEFAULT_AREA: Area = { center: { lat: 41.4005, lng: 2.196 }, zoom: 14 };

/** The area that the Map tab showed last. */
export const useLastAreaStore = create(
  persist<{ area: Area | null }>(() => ({ area: null }), {
    name: "last-area",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The point that distances are measured from: the user's position, or else the map's centre. */
export const getDistanceOrigin = (): Coordinates =>
  useLocationStore.getState().position ?? (useLastAreaStore.getState().area ?? DEFAULT_AREA).center;
