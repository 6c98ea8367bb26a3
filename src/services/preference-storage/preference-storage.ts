import AsyncStorage from "@react-native-async-storage/async-storage";
import type { PersistStorage } from "zustand/middleware";

/**
 * The `storage` of a persisted zustand store. An unreadable value reads as missing: zustand would
 * otherwise never finish the hydration that the splash screen waits for.
 */
export const createPreferenceStorage = <State>(): PersistStorage<State> => ({
  getItem: (key) =>
    AsyncStorage.getItem(key)
      .then((text) => JSON.parse(text ?? "null"))
      .catch(() => null),
  // On a full disk, the value lasts until the app stops.
  setItem: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => undefined),
  removeItem: (key) => AsyncStorage.removeItem(key),
});
