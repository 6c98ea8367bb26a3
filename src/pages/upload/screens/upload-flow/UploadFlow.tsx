import { router } from "expo-router";
import SprayCan from "lucide-react-native/icons/spray-can";
import { useTranslation } from "react-i18next";
import { useUserId } from "@/lib/auth/session-store";
import { FormStack } from "@/pages/upload/components/form-stack/FormStack";
import { DraftProvider } from "@/pages/upload/draft/DraftProvider";
import { useStoredDraft } from "@/pages/upload/draft/useStoredDraft";
import { Header } from "@/shared/ui/header/Header";
import { Screen } from "@/shared/ui/screen/Screen";
import { EmptyState } from "@/shared/ui/states/EmptyState";

/** The wizard's layout: its steps open once the user's draft has loaded. */
export const UploadFlow = () => {
  const { t } = useTranslation();
  const userId = useUserId();
  const storedValues = useStoredDraft(userId);

  if (userId && storedValues) {
    return (
      <DraftProvider userId={userId} initialValues={storedValues}>
        <FormStack />
      </DraftProvider>
    );
  }
  return (
    <Screen>
      <Header leading="close" />
      {!userId && (
        <EmptyState
          icon={SprayCan}
          title={t("upload.guest.title")}
          message={t("upload.guest.message")}
          action={{ label: t("upload.guest.signIn"), onPress: () => router.push("/sign-in") }}
        />
      )}
    </Screen>
  );
};
