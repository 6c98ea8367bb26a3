import MailOpen from "lucide-react-native/icons/mail-open";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getErrorMessage } from "@/lib/api/error-messages";
import { ResendButton } from "@/pages/auth/components/resend-button/ResendButton";
import { useEmailVerification } from "@/pages/auth/hooks/useSignIn";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { Header } from "@/shared/ui/header/Header";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { StateIllustration } from "@/shared/ui/states/StateIllustration";
import { Text } from "@/shared/ui/text/Text";
import { fontFamilies } from "@/theme/fonts";
import { spacing } from "@/theme/scales";

const CODE_LENGTH = 6;

const extractDigits = (text: string) => text.replace(/\D/g, "");
const getIsComplete = (text: string) => extractDigits(text).length === CODE_LENGTH;

export const CodeScreen = ({ email }: { email: string }) => {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, reset } = useForm({
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });
  const verification = useEmailVerification();

  const submit = handleSubmit(({ code }) => {
    if (verification.isPending) return;
    verification.mutate(
      { email, code: extractDigits(code) },
      { onError: (error) => setError("code", { message: getErrorMessage(error) }) },
    );
  });

  return (
    <Screen>
      <Header />
      <ScrollBody>
        <Column gap="sm" align="center" style={styles.introduction}>
          <StateIllustration icon={MailOpen} />
          <Text role="heading" variant="title" isCentered>
            {t("auth.code.title")}
          </Text>
          <Text color="textSecondary" isCentered>
            {t("auth.code.message")}
          </Text>
          <Text variant="bodyStrong" isCentered style={styles.email}>
            {email}
          </Text>
        </Column>
        <FormTextField
          control={control}
          name="code"
          rules={{ validate: (code) => getIsComplete(code) || t("auth.code.incomplete") }}
          label={t("auth.code.label")}
          hint={t("auth.code.hint")}
          placeholder="······"
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={(text) => getIsComplete(text) && submit()}
          onSubmitEditing={submit}
          style={styles.code}
        />
        <Column gap="xs">
          <Button
            variant="primary"
            label={t("common.signIn")}
            isLoading={verification.isPending}
            onPress={submit}
          />
          <ResendButton email={email} onResent={() => reset()} />
        </Column>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.lg },
  email: { alignSelf: "stretch" },
  code: {
    minHeight: 60,
    fontFamily: fontFamilies.mono,
    fontSize: 28,
    letterSpacing: spacing.sm,
    textAlign: "center",
  },
});
