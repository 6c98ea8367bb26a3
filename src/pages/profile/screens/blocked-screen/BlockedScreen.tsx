import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { listBlockedUsersInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { UserSummary } from "@/lib/api/generated/types.gen";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { useIsSignedIn } from "@/lib/auth/session-store";
import { blockAction } from "@/lib/outbox/actions/relationship-actions";
import { enqueueAndReport } from "@/lib/outbox/outbox";
import { useRemainingRows } from "@/pages/profile/hooks/useRemainingRows";
import { AccountGate } from "@/shared/account-gate/AccountGate";
import { UserRow } from "@/shared/cards/user-row/UserRow";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Button } from "@/shared/ui/button/Button";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { Header } from "@/shared/ui/header/Header";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { Screen } from "@/shared/ui/screen/Screen";
import { RowsSkeleton } from "@/shared/ui/skeleton/RowsSkeleton";
import { EmptyState } from "@/shared/ui/states/EmptyState";

export const BlockedScreen = () => {
  const { t } = useTranslation();
  const query = usePagedQuery({ ...listBlockedUsersInfiniteOptions(), enabled: useIsSignedIn() });
  const users = useRemainingRows(
    getPagedRows(query.data),
    blockAction,
    ({ userId, isBlocked }, user) => !isBlocked && userId === user.id,
  );

  const confirmUnblock = async ({ id, display_name: name }: UserSummary) => {
    const title = t("profile.block.undoDescription", { name });
    const message = t("profile.block.undoMessage");
    if (await confirmAction({ title, message, confirmLabel: t("profile.block.undoLabel") })) {
      enqueueAndReport(blockAction, { userId: id, name, isBlocked: false });
    }
  };

  return (
    <Screen>
      <Header title={t("profile.block.listTitle")} />
      <OfflineBanner />
      <AccountGate icon={Ban}>
        <PagedList
          query={query}
          items={users}
          skeleton={<RowsSkeleton hasAvatar />}
          empty={
            <EmptyState
              icon={Ban}
              tone="neutral"
              title={t("profile.block.emptyTitle")}
              message={t("profile.block.emptyMessage")}
            />
          }
          keyExtractor={(user) => user.id}
          renderItem={({ item: user }) => (
            <UserRow
              user={user}
              onPress={() => confirmUnblock(user)}
              trailing={
                <Button
                  isCompact
                  label={t("profile.block.undoLabel")}
                  aria-label={t("profile.block.undoDescription", { name: user.display_name })}
                  onPress={() => confirmUnblock(user)}
                />
              }
            />
          )}
        />
      </AccountGate>
    </Screen>
  );
};
