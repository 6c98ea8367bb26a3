import { PROVIDER_CALLBACK_PATH } from "@/pages/auth/providers/request-id-token";

/** Android also delivers a provider's redirect to the router, but it is not a screen. */
export const redirectSystemPath = ({ path, initial }: { path: string; initial: boolean }) => {
  if (!path.includes(PROVIDER_CALLBACK_PATH)) return path;
  // A cold start has lost the request's nonce, so the user begins again.
  return initial ? "/sign-in" : null;
};
