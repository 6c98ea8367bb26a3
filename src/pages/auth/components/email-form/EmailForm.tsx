import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/lib/api/error-messages";
import { toFailure } from "@/lib/api/errors";
import { useSignInLinkRequest } from "@/pages/auth/hooks/useSignInLinkRequest";
import { Button } from "@/shared/ui/button/Button";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";

// Rejects obvious typos without a request. The server validates the address.
const EMAIL_PATTERN = /^\s*\S+@\S+\.\S+\s*$/;

export const EmailForm = () => {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: "" } });
  const linkRequest = useSignInLinkRequest();
  const invalidMessage = t("auth.signIn.emailInvalid");

  const submit = handleSubmit((values) => {
    if (linkRequest.isPending) return;
    const email = values.email.trim().toLowerCase();
    linkRequest.mutate(email, {
      onSuccess: () => router.push({ pathname: "/sign-in/code", params: { email } }),
      onError: (error) => {
        const isInvalid = "email" in toFailure(error).fields;
        setError("email", { message: isInvalid ? invalidMessage : getErrorMessage(error) });
      },
    });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        rules={{
          required: t("auth.signIn.emailRequired"),
          pattern: { value: EMAIL_PATTERN, message: invalidMessage },
        }}
        label={t("auth.signIn.email")}
        isLabelHidden
        icon={Mail}
        placeholder={t("auth.signIn.emailPlaceholder")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Button
        variant="primary"
        label={t("auth.signIn.sendLink")}
        isLoading={linkRequest.isPending}
        onPress={submit}
      />
    </>
  );
};
