import { create } from "zustand";
import { persist } from "zustand/middleware";
import type { Coordinates } from "@/lib/geo/coordinates";
import { createPreferenceStorage } from "@/services/preference-storage/preference-storage";

export type Area = { center: Coordinates; zoom: number };

/** Barcelona: where the map opens when nothing is known about the user. */
export const DEFAULT_AREA: Area = { center: { lat: 41.4005, lng: 2.196 }, zoom: 14 };

/** The area that the Map tab showed last. */
export const useLastAreaStore = create(
  persist<{ area: Area | null }>(() => ({ area: null }), {
    name: "last-area",
    storage: createPreferenceStorage(),
  }),
);
