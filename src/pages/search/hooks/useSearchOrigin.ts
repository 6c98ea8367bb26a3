import { useIsFocused } from "expo-router";
import { useState } from "react";
import { type Coordinates, calculateDistance } from "@/lib/geo/coordinates";
import { useDistanceOrigin } from "@/lib/geo/distance-origin";
import { useUserLocation } from "@/shared/hooks/useUserLocation";

const MINIMUM_MOVE_METERS = 30;

/**
 * The distance origin, held still while the screen is in the background or the user barely moves,
 * because each change reloads the lists. It is `null` until the location permission has been read.
 */
export const useSearchOrigin = (): Coordinates | null => {
  const isFocused = useIsFocused();
  const { origin: currentOrigin, isUserPosition } = useDistanceOrigin();
  const { permission } = useUserLocation({ shouldWatch: isFocused && !isUserPosition });
  const [origin, setOrigin] = useState(currentOrigin);

  if (isFocused && calculateDistance(origin, currentOrigin) > MINIMUM_MOVE_METERS) {
    setOrigin(currentOrigin);
  }
  return permission === "unknown" ? null : origin;
};
