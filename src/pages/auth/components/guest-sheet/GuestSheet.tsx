import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { cancelGuestPrompt, hideGuestPrompt, useGuestPromptStore } from "@/lib/auth/guest-prompt";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { Text } from "@/shared/ui/text/Text";

const openSignIn = () => {
  hideGuestPrompt();
  router.push("/sign-in");
};

/** Opens when a guest starts an action that needs an account. */
export const GuestSheet = () => {
  const { t } = useTranslation();
  const intent = useGuestPromptStore((state) => state.intent);

  return (
    <Sheet
      isOpen={intent !== null}
      title={t(`auth.guest.titles.${intent ?? "other"}`)}
      onClose={cancelGuestPrompt}
    >
      <Text color="textSecondary">{t("auth.guest.message")}</Text>
      <Column gap="sm">
        <Button variant="primary" label={t("common.signIn")} onPress={openSignIn} />
        <Button variant="ghost" label={t("common.notNow")} onPress={cancelGuestPrompt} />
      </Column>
    </Sheet>
  );
};
