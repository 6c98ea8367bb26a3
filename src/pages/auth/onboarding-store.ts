import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPreferenceStorage } from "@/services/preference-storage/preference-storage";

export const useOnboardingStore = create(
  persist(() => ({ hasSeenSignIn: false }), {
    name: "onboarding",
    storage: createPreferenceStorage(),
  }),
);
