import { useQuery } from "@tanstack/react-query";
import { getUnreadCountOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { useIsSignedIn } from "@/lib/auth/session-store";
import { markReadAction } from "@/lib/outbox/actions/mark-read-action";
import { usePendingPayload } from "@/lib/outbox/usePendingWrites";

export const useUnreadCount = (): number => {
  const { data } = useQuery({ ...getUnreadCountOptions(), enabled: useIsSignedIn() });
  const isMarkingRead = usePendingPayload(markReadAction, () => true) !== undefined;
  return isMarkingRead ? 0 : (data?.unread_count ?? 0);
};
