import { getSavedMuralsOptions, getSavedRoutesOptions } from "@/lib/api/favourites";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { useIsSignedIn } from "@/lib/auth/session-store";

export const useHasOnlySavedRoutes = (): boolean => {
  const isSignedIn = useIsSignedIn();
  const murals = usePagedQuery({ ...getSavedMuralsOptions(), enabled: isSignedIn });
  const hasNoMurals = murals.isSuccess && getPagedRows(murals.data).length === 0;
  const routes = usePagedQuery({ ...getSavedRoutesOptions(), enabled: hasNoMurals });
  return hasNoMurals && getPagedRows(routes.data).length > 0;
};
