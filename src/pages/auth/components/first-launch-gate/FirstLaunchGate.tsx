import { Redirect, usePathname } from "expo-router";
import { type ReactNode, useState } from "react";
import { useIsSignedIn } from "@/lib/auth/session-store";
import { useOnboardingStore } from "@/pages/auth/onboarding-store";
import { useIsHydrated } from "@/shared/hooks/useIsHydrated";

/** Sends a new install to Sign-in, unless a link to some content opened the app. */
export const FirstLaunchGate = ({ children }: { children: ReactNode }) => {
  const [launchPathname] = useState(usePathname());
  const isHydrated = useIsHydrated(useOnboardingStore);
  const hasSeenSignIn = useOnboardingStore((state) => state.hasSeenSignIn);
  const isSignedIn = useIsSignedIn();

  if (hasSeenSignIn || isSignedIn || launchPathname !== "/") return children;
  return isHydrated ? <Redirect href="/sign-in" /> : null;
};
