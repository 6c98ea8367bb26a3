import { create } from "zustand";
import { persist } from "zustand/middleware";
import type { Coordinates } from "@/lib/geo/coordinates";
import { createPreferenceStorage } from "@/services/preference-storage/preference-storage";

export type Area = { center: Coordinates; zoom: number };

/** Barcelona: where the map opens when nothing is known about the user. */
export const DEFAULT_AREA: Area = { center: { lat: 41.4005, lng: 2.196 }, zoom: 14 };

type AreaState = {
  /** The last area that the user moved the Map tab to. It is stored. */
  area: Area | null;
  /** What the Map tab shows now, which may be an opening view that the user has not moved. */
  visibleArea: Area | null;
};

export const useLastAreaStore = create<AreaState>()(
  persist((): AreaState => ({ area: null, visibleArea: null }), {
    name: "last-area",
    storage: createPreferenceStorage(),
    partialize: ({ area }) => ({ area }),
  }),
);

export const selectMapArea = ({ area, visibleArea }: AreaState): Area =>
  visibleArea ?? area ?? DEFAULT_AREA;
