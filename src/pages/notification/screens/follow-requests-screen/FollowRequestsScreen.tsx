import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { listFollowRequestsInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { usePagedQuery } from "@/lib/api/usePagedQuery";
import { useIsSignedIn } from "@/lib/auth/session-store";
import { RequestButtons } from "@/pages/notification/components/request-buttons/RequestButtons";
import { TEXT_INSET } from "@/pages/notification/row-layout";
import { AccountGate } from "@/shared/account-gate/AccountGate";
import { UserRow } from "@/shared/cards/user-row/UserRow";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { goBack } from "@/shared/ui/header/go-back";
import { Header } from "@/shared/ui/header/Header";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { Screen } from "@/shared/ui/screen/Screen";
import { RowsSkeleton } from "@/shared/ui/skeleton/RowsSkeleton";
import { EmptyState } from "@/shared/ui/states/EmptyState";
import { screenMargin, spacing } from "@/theme/scales";

/** Lists every request, also for a user who has switched their notifications off. */
export const FollowRequestsScreen = () => {
  const { t } = useTranslation();
  const options = listFollowRequestsInfiniteOptions();
  const query = usePagedQuery({ ...options, enabled: useIsSignedIn(), staleTime: 0 });

  return (
    <Screen>
      <Header title={t("notification.requests.title")} />
      <OfflineBanner />
      <AccountGate icon={UserPlus}>
        <PagedList
          query={query}
          skeleton={<RowsSkeleton hasAvatar />}
          empty={
            <EmptyState
              icon={UserPlus}
              title={t("notification.requests.emptyTitle")}
              message={t("notification.requests.emptyMessage")}
              action={{ label: t("common.goBack"), onPress: goBack }}
            />
          }
          keyExtractor={(user) => user.id}
          renderItem={({ item: user }) => (
            <View>
              <UserRow user={user} />
              <View style={styles.buttons}>
                <RequestButtons user={user} />
              </View>
            </View>
          )}
        />
      </AccountGate>
    </Screen>
  );
};

const styles = StyleSheet.create({
  buttons: {
    marginLeft: screenMargin + TEXT_INSET,
    marginRight: screenMargin,
    marginBottom: spacing.md,
  },
});
