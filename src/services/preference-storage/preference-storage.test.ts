import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";
import { persist } from "zustand/middleware";
import { createPreferenceStorage } from "@/services/preference-storage/preference-storage";

it("finishes the hydration of a store whose value is unreadable", async () => {
  await AsyncStorage.setItem("preference", '{"state":{"isEna');
  const store = createStore(
    persist(() => ({ isEnabled: true }), {
      name: "preference",
      storage: createPreferenceStorage(),
    }),
  );

  await store.persist.rehydrate();

  expect(store.persist.hasHydrated()).toBe(true);
});
