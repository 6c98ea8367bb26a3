import { useQuery } from "@tanstack/react-query";
import { getMeOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { useIsSignedIn } from "@/lib/auth/session-store";
import { settingAction } from "@/lib/outbox/actions/setting-action";
import { usePendingWrites } from "@/lib/outbox/usePendingWrites";

/** The signed-in user's account, with unsent settings applied. `data` is undefined for a guest. */
export const useMe = () => {
  const writes = usePendingWrites(settingAction);
  return useQuery({
    ...getMeOptions(),
    enabled: useIsSignedIn(),
    select: (me) =>
      writes.reduce((account, { payload }) => Object.assign(account, payload), { ...me }),
  });
};
