import Newspaper from "lucide-react-native/icons/newspaper";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useIsSignedIn } from "@/lib/auth/session-store";
import { FeedList } from "@/pages/feed/components/feed-list/FeedList";
import { AccountGate } from "@/shared/account-gate/AccountGate";
import { NotificationBell } from "@/shared/notification-bell/NotificationBell";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Header } from "@/shared/ui/header/Header";
import { Screen } from "@/shared/ui/screen/Screen";
import { spacing } from "@/theme/scales";

export const FeedScreen = () => {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen>
      <Header title={t("common.tabs.feed")} leading="none">
        {isSignedIn && <NotificationBell variant="plain" style={styles.bell} />}
      </Header>
      <OfflineBanner />
      <AccountGate icon={Newspaper} title={t("feed.prompt.title")} message={t("feed.guestMessage")}>
        <FeedList />
      </AccountGate>
    </Screen>
  );
};

const styles = StyleSheet.create({ bell: { marginRight: -spacing.sm } });
