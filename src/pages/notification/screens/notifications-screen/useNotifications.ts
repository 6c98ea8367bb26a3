import { useEffect, useEffectEvent } from "react";
import { listNotificationsInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { Notification } from "@/lib/api/generated/types.gen";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { getUserId, useIsSignedIn } from "@/lib/auth/session-store";
import { markReadAction } from "@/lib/outbox/actions/mark-read-action";
import { enqueueAndReport } from "@/lib/outbox/outbox";
import { usePendingPayload } from "@/lib/outbox/usePendingWrites";

type SectionName = "unread" | "read";

const buildSection = (name: SectionName, rows: Notification[]) =>
  rows.length > 0 ? [name, ...rows] : [];

/** The notifications under their section names. Leaving the screen marks those shown as read. */
export const useNotifications = () => {
  const query = usePagedQuery({ ...listNotificationsInfiniteOptions(), enabled: useIsSignedIn() });
  const pendingUntil = usePendingPayload(markReadAction, () => true)?.until;
  const getIsRead = ({ read, created_at }: Notification) =>
    read || (pendingUntil !== undefined && Date.parse(created_at) <= Date.parse(pendingUntil));
  const rows = getPagedRows(query.data);
  const unreadRows = rows.filter((row) => !getIsRead(row));

  const markRead = () => {
    const until = unreadRows[0]?.created_at;
    // An expired session also unmounts the screen.
    if (until && getUserId()) enqueueAndReport(markReadAction, { until });
  };
  const handleUnmount = useEffectEvent(markRead);
  useEffect(() => () => handleUnmount(), []);

  const items = [
    ...buildSection("unread", unreadRows),
    ...buildSection("read", rows.filter(getIsRead)),
  ];
  return { query, items, markRead };
};
