import { useEffect } from "react";
import { cancelGuestPrompt } from "@/lib/auth/guest-prompt";
import { AppStack } from "@/shared/ui/app-stack/AppStack";

/** The sign-in steps share one stack, so that finishing any of them closes them all. */
export const SignInStack = () => {
  // A guest who leaves without signing in drops the action that brought them here.
  useEffect(() => cancelGuestPrompt, []);

  return <AppStack />;
};
