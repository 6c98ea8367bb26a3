import User from "lucide-react-native/icons/user";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/useMe";
import { ProfileSkeleton } from "@/pages/profile/components/profile-skeleton/ProfileSkeleton";
import { SettingsButton } from "@/pages/profile/components/settings-button/SettingsButton";
import { ProfileScreen } from "@/pages/profile/screens/profile-screen/ProfileScreen";
import { AccountGate } from "@/shared/account-gate/AccountGate";
import { Header } from "@/shared/ui/header/Header";
import { QueryPlaceholder } from "@/shared/ui/query-state/QueryPlaceholder";
import { Screen } from "@/shared/ui/screen/Screen";

export const OwnProfileScreen = () => {
  const { t } = useTranslation();
  const query = useMe();
  if (query.data) return <ProfileScreen handle={query.data.handle} isTab />;

  return (
    <Screen>
      <Header title={t("common.tabs.profile")} leading="none">
        <SettingsButton />
      </Header>
      <AccountGate icon={User}>
        <QueryPlaceholder
          query={query}
          skeleton={<ProfileSkeleton />}
          errorTitle={t("profile.errorTitle")}
        />
      </AccountGate>
    </Screen>
  );
};
