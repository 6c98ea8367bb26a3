import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useIsSignedIn } from "@/lib/auth/session-store";
import { useMe } from "@/lib/auth/useMe";
import { enqueueSetting } from "@/lib/outbox/settings";
import { AboutSection } from "@/pages/settings/components/about-section/AboutSection";
import { AccountSection } from "@/pages/settings/components/account-section/AccountSection";
import { AppSection } from "@/pages/settings/components/app-section/AppSection";
import { HomeCityRow } from "@/pages/settings/components/home-city-row/HomeCityRow";
import { NotificationSection } from "@/pages/settings/components/notification-section/NotificationSection";
import { PrivacySection } from "@/pages/settings/components/privacy-section/PrivacySection";
import { StorageSection } from "@/pages/settings/components/storage-section/StorageSection";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Header } from "@/shared/ui/header/Header";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { QueryPlaceholder } from "@/shared/ui/query-state/QueryPlaceholder";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { Section } from "@/shared/ui/section/Section";
import { Text } from "@/shared/ui/text/Text";

export const SettingsScreen = () => {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const query = useMe();
  const me = query.data;

  return (
    <Screen>
      <Header title={t("settings.title")} />
      <OfflineBanner message={isSignedIn ? t("settings.offline") : undefined} />
      <ScrollBody>
        {!isSignedIn && (
          <Column gap="md">
            <Text color="textSecondary">{t("profile.guest.message")}</Text>
            <Button
              variant="primary"
              label={t("common.signIn")}
              onPress={() => router.push("/sign-in")}
            />
          </Column>
        )}
        {me?.is_moderator && (
          <Section title={t("settings.moderation.title")}>
            <ListRow label={t("moderation.queue.title")} onPress={() => router.push("/reports")} />
          </Section>
        )}
        <AppSection>
          {me && <HomeCityRow cityName={me.home_city} onChange={enqueueSetting} />}
        </AppSection>
        {me && <PrivacySection me={me} />}
        {isSignedIn && !me && <QueryPlaceholder query={query} />}
        <StorageSection />
        {me && <NotificationSection me={me} />}
        {isSignedIn && <AccountSection me={me} />}
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
};
