import { useShallow } from "zustand/react/shallow";
import type { Coordinates } from "@/lib/geo/coordinates";
import { selectMapArea, useLastAreaStore } from "@/lib/geo/last-area-store";
import { useLocationStore } from "@/lib/geo/user-location";

// Four decimals are 11 m, so GPS jitter rarely changes a query key.
const roundCoordinates = ({ lat, lng }: Coordinates): Coordinates => ({
  lat: Number(lat.toFixed(4)),
  lng: Number(lng.toFixed(4)),
});

/** The point that distances are measured from: the user's position, or else the map's centre. */
export const getDistanceOrigin = (): Coordinates =>
  useLocationStore.getState().position ?? selectMapArea(useLastAreaStore.getState()).center;

/** Subscribes to the distance origin, rounded for use in a query key. */
export const useDistanceOrigin = (): { origin: Coordinates; isUserPosition: boolean } => {
  const position = useLocationStore(
    useShallow((state) => state.position && roundCoordinates(state.position)),
  );
  const origin = useLastAreaStore(
    useShallow((state) => position ?? roundCoordinates(selectMapArea(state).center)),
  );
  return { origin, isUserPosition: position !== null };
};
