import { router, useNavigation } from "expo-router";
import { useOnboardingStore } from "@/pages/auth/onboarding-store";

/** Returns a function that closes every sign-in step, for the screen below them or the map. */
export const useLeaveSignIn = () => {
  const navigation = useNavigation();

  return (): void => {
    useOnboardingStore.setState({ hasSeenSignIn: true });
    const rootNavigation = navigation.getParent();
    if (rootNavigation?.canGoBack()) rootNavigation.goBack();
    else router.replace("/");
  };
};
