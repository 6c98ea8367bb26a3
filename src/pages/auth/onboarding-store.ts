import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const useOnboardingStore = create(
  persist(() => ({ hasSeenSignIn: false }), {
    name: "onboarding",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
