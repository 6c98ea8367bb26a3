import { Stack } from "expo-router";
import { useEffect } from "react";
import { cancelGuestPrompt } from "@/lib/auth/guest-prompt";
import { useTheme } from "@/theme/useTheme";

/** The sign-in steps share one stack, so that finishing any of them closes them all. */
export const SignInStack = () => {
  const { background } = useTheme().colors;

  // A guest who leaves without signing in drops the action that brought them here.
  useEffect(() => cancelGuestPrompt, []);

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }} />
  );
};
