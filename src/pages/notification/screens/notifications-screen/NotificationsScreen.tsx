import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { NotificationRow } from "@/pages/notification/components/notification-row/NotificationRow";
import { useNotifications } from "@/pages/notification/screens/notifications-screen/useNotifications";
import { AccountGate } from "@/shared/account-gate/AccountGate";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Header } from "@/shared/ui/header/Header";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { Screen } from "@/shared/ui/screen/Screen";
import { Section } from "@/shared/ui/section/Section";
import { RowsSkeleton } from "@/shared/ui/skeleton/RowsSkeleton";
import { EmptyState } from "@/shared/ui/states/EmptyState";
import { screenMargin, spacing } from "@/theme/scales";

export const NotificationsScreen = () => {
  const { t } = useTranslation();
  const { query, items, markRead } = useNotifications();
  const markReadAction = { label: t("notification.markRead"), onPress: markRead };

  return (
    <Screen>
      <Header title={t("notification.title")} />
      <OfflineBanner />
      <AccountGate icon={Bell}>
        <PagedList
          query={query}
          items={items}
          errorTitle={t("notification.errorTitle")}
          skeleton={<RowsSkeleton hasAvatar />}
          empty={
            <EmptyState
              icon={Bell}
              title={t("notification.emptyTitle")}
              message={t("notification.emptyMessage")}
              action={{
                label: t("profile.findArtists"),
                onPress: () => router.dismissTo("/search?tab=artists"),
              }}
            />
          }
          keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === "string" ? (
              <Section
                title={t(`notification.sections.${item}`)}
                action={item === "unread" ? markReadAction : undefined}
                style={styles.section}
              />
            ) : (
              <NotificationRow notification={item} />
            )
          }
        />
      </AccountGate>
    </Screen>
  );
};

const styles = StyleSheet.create({
  section: { paddingHorizontal: screenMargin, paddingVertical: spacing.sm - 2 },
});
