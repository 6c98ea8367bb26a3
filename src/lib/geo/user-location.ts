import * as Location from "expo-location";
import { create } from "zustand";
import type { Coordinates } from "@/lib/geo/coordinates";
import { resolveWithin } from "@/lib/geo/resolve-within";

type LocationState = {
  /** `unknown` lasts until the first check, which asks the user nothing. */
  permission: "unknown" | `${Location.PermissionStatus}`;
  position: Coordinates | null;
};

const FIX_TIMEOUT_MS = 10_000;
const WATCH_DISTANCE_METERS = 5;

export const useLocationStore = create<LocationState>(() => ({
  permission: "unknown",
  position: null,
}));

const storeFix = (fix: Location.LocationObject | null): Coordinates | null => {
  if (!fix) return null;
  const position = { lat: fix.coords.latitude, lng: fix.coords.longitude };
  useLocationStore.setState({ position });
  return position;
};

const storePermission = ({ status, granted }: Location.LocationPermissionResponse): boolean => {
  useLocationStore.setState({ permission: status, ...(!granted && { position: null }) });
  return granted;
};

/** Resolves to `null` if location services are off, or no fix arrives within `FIX_TIMEOUT_MS`. */
const fetchFix = () =>
  resolveWithin(
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    FIX_TIMEOUT_MS,
  );

/** Reads the permission and the system's last fix, without asking the user. */
export const refreshUserLocation = async (): Promise<void> => {
  const response = await Location.getForegroundPermissionsAsync();
  if (response.granted) storeFix(await Location.getLastKnownPositionAsync().catch(() => null));
  storePermission(response);
};

/** Asks for the permission if needed, and resolves to a new fix, or `null` without one. */
export const requestUserPosition = async (): Promise<Coordinates | null> =>
  storePermission(await Location.requestForegroundPermissionsAsync())
    ? storeFix(await fetchFix())
    : null;

/** Keeps the store's position current until the returned function is called. */
export const watchUserPosition = (): (() => void) => {
  const subscription = Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.High,
      distanceInterval: WATCH_DISTANCE_METERS,
      mayShowUserSettingsDialog: false,
    },
    storeFix,
    // With location services off there is nothing to watch.
  ).catch(() => null);
  return () => {
    subscription.then((watcher) => watcher?.remove());
  };
};
