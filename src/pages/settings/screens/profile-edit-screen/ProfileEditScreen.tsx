import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/useMe";
import { ProfileForm } from "@/pages/settings/components/profile-form/ProfileForm";
import { AccountGate } from "@/shared/account-gate/AccountGate";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Header } from "@/shared/ui/header/Header";
import { QueryState } from "@/shared/ui/query-state/QueryState";
import { Screen } from "@/shared/ui/screen/Screen";

export const ProfileEditScreen = () => {
  const { t } = useTranslation();
  const query = useMe();

  return (
    <Screen>
      <Header title={t("settings.profile.title")} />
      <AccountGate icon={UserRound}>
        <OfflineBanner message={t("settings.profile.offline")} />
        <QueryState query={query}>{(me) => <ProfileForm me={me} />}</QueryState>
      </AccountGate>
    </Screen>
  );
};
