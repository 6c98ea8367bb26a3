import RouteIcon from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { AccountGate } from "@/shared/account-gate/AccountGate";
import { Header } from "@/shared/ui/header/Header";
import { Screen } from "@/shared/ui/screen/Screen";

/** Takes the place of a screen that changes routes, for a guest. */
export const GuestScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header leading="close" />
      <AccountGate
        icon={RouteIcon}
        title={t("route.guest.title")}
        message={t("route.guest.message")}
      >
        {null}
      </AccountGate>
    </Screen>
  );
};
