import { useEffect } from "react";
import { AppState } from "react-native";
import { refreshUserLocation, useLocationStore, watchUserPosition } from "@/lib/geo/user-location";

/**
 * The location permission and the last position. It never asks the user: `requestUserPosition`
 * does. `shouldWatch` keeps the GPS on, so pass it only while the screen has the focus.
 */
export const useUserLocation = ({ shouldWatch = false } = {}) => {
  const location = useLocationStore();
  const isWatching = shouldWatch && location.permission === "granted";

  useEffect(() => {
    refreshUserLocation();
    // The user may return from the system settings with another permission.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") refreshUserLocation();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => (isWatching ? watchUserPosition() : undefined), [isWatching]);

  return location;
};
