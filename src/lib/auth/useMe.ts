import { useQuery } from "@tanstack/react-query";
import { getMeOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { useIsSignedIn } from "@/lib/auth/session-store";

/** The signed-in user's account. `data` is undefined for a guest. */
export const useMe = () => useQuery({ ...getMeOptions(), enabled: useIsSignedIn() });
