import { useTranslation } from "react-i18next";
import { useIsSignedIn } from "@/lib/auth/session-store";
import { useMe } from "@/lib/auth/useMe";
import { QueueList } from "@/pages/moderation/components/queue-list/QueueList";
import { QueueSkeleton } from "@/pages/moderation/components/queue-list/QueueSkeleton";
import { Header } from "@/shared/ui/header/Header";
import { QueryState } from "@/shared/ui/query-state/QueryState";
import { Screen } from "@/shared/ui/screen/Screen";
import { NotAvailableState } from "@/shared/ui/states/NotAvailableState";

export const QueueScreen = () => {
  const { t } = useTranslation();
  const meQuery = useMe();

  return (
    <Screen>
      <Header title={t("moderation.queue.title")} />
      {useIsSignedIn() ? (
        <QueryState query={meQuery} skeleton={<QueueSkeleton />}>
          {(me) => (me.is_moderator ? <QueueList /> : <NotAvailableState />)}
        </QueryState>
      ) : (
        <NotAvailableState />
      )}
    </Screen>
  );
};
