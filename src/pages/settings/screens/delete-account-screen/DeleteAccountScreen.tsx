import { useMutation } from "@tanstack/react-query";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getErrorMessage } from "@/lib/api/error-messages";
import { deleteAccount } from "@/lib/api/generated/sdk.gen";
import { DataExportRow } from "@/pages/settings/components/data-export-row/DataExportRow";
import { endSession } from "@/pages/settings/end-session";
import { AccountGate } from "@/shared/account-gate/AccountGate";
import { Button } from "@/shared/ui/button/Button";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { Field } from "@/shared/ui/field/Field";
import { Footer } from "@/shared/ui/footer/Footer";
import { Header } from "@/shared/ui/header/Header";
import { RadioRow } from "@/shared/ui/radio-row/RadioRow";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { Section } from "@/shared/ui/section/Section";
import { Text } from "@/shared/ui/text/Text";
import { showToast } from "@/shared/ui/toast/toast-store";

const MURAL_DISPOSALS = ["delete", "anonymize"] as const;

export const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  const [murals, setMurals] = useState<(typeof MURAL_DISPOSALS)[number]>("delete");
  const deletion = useMutation({
    mutationFn: () => deleteAccount({ query: { murals } }),
    onSuccess: async () => {
      await endSession();
      showToast(t("settings.deletion.done"));
    },
  });

  const confirmDeletion = async () => {
    const isConfirmed = await confirmAction({
      title: t("settings.deletion.confirmTitle"),
      message: t(`settings.deletion.${murals}.confirmation`),
      confirmLabel: t("settings.deletion.confirmAction"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  };

  return (
    <Screen>
      <Header title={t("settings.deletion.title")} />
      <AccountGate icon={UserRound}>
        <ScrollBody>
          <Text role="heading" variant="title">
            {t("settings.deletion.heading")}
          </Text>
          <Text color="textSecondary">{t("settings.deletion.message")}</Text>
          <Section title={t("settings.deletion.murals")}>
            <View role="radiogroup" aria-label={t("settings.deletion.murals")}>
              {MURAL_DISPOSALS.map((disposal) => (
                <RadioRow
                  key={disposal}
                  label={t(`settings.deletion.${disposal}.label`)}
                  description={t(`settings.deletion.${disposal}.hint`)}
                  isChecked={disposal === murals}
                  onPress={() => setMurals(disposal)}
                />
              ))}
            </View>
          </Section>
          <Section title={t("settings.deletion.exportTitle")}>
            <DataExportRow />
          </Section>
        </ScrollBody>
        <Footer>
          <Field error={deletion.error ? getErrorMessage(deletion.error) : undefined}>
            <Button
              variant="danger"
              label={t("settings.deletion.action")}
              isLoading={deletion.isPending}
              onPress={confirmDeletion}
            />
          </Field>
        </Footer>
      </AccountGate>
    </Screen>
  );
};
