import SprayCan from "lucide-react-native/icons/spray-can";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useUserId } from "@/lib/auth/session-store";
import { DraftProvider } from "@/pages/upload/draft/DraftProvider";
import { useStoredDraft } from "@/pages/upload/draft/useStoredDraft";
import { AccountGate } from "@/shared/account-gate/AccountGate";
import { AppStack } from "@/shared/ui/app-stack/AppStack";
import { Header } from "@/shared/ui/header/Header";
import { Screen } from "@/shared/ui/screen/Screen";

/** The wizard's layout: its steps open once the user's draft has loaded. */
export const UploadFlow = ({ refusedMuralId }: { refusedMuralId?: string }) => {
  const { t } = useTranslation();
  const userId = useUserId();
  const storedValues = useStoredDraft(userId, refusedMuralId);

  if (userId && storedValues) {
    return (
      <DraftProvider userId={userId} initialValues={storedValues}>
        <AppStack />
      </DraftProvider>
    );
  }
  return (
    <Screen>
      <Header leading="close" />
      <AccountGate
        icon={SprayCan}
        title={t("upload.guest.title")}
        message={t("upload.guest.message")}
      >
        <ActivityIndicator aria-label={t("common.loading")} />
      </AccountGate>
    </Screen>
  );
};
