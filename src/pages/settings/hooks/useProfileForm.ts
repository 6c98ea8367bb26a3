import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { saveAccount, saveAvatar } from "@/lib/api/account";
import { getErrorMessage, setFormErrors } from "@/lib/api/error-messages";
import { toFailure } from "@/lib/api/errors";
import type { Me } from "@/lib/api/generated/types.gen";
import { toAccountChanges, toProfileValues } from "@/pages/settings/form/profile-form";
import { useDiscardGuard } from "@/shared/hooks/useDiscardGuard";
import { goBack } from "@/shared/ui/header/go-back";
import { showToast } from "@/shared/ui/toast/toast-store";

export const useProfileForm = (me: Me) => {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: toProfileValues(me),
  });
  const { defaultValues, errors, isDirty, isSubmitting, isSubmitSuccessful } = formState;

  useDiscardGuard(isDirty && !isSubmitSuccessful);

  // In an effect, so that the guard is off before the screen closes.
  useEffect(() => {
    if (isSubmitSuccessful) goBack();
  }, [isSubmitSuccessful]);

  const submit = handleSubmit(async (values) => {
    if (!isDirty) return;
    const hasNewAvatar = values.avatarUri !== defaultValues?.avatarUri;
    try {
      await saveAccount(toAccountChanges(values));
      if (hasNewAvatar) await saveAvatar(values.avatarUri);
      showToast(t("settings.profile.saved"), { tone: "success" });
    } catch (error) {
      if (toFailure(error).fields.file) setError("avatarUri", { message: getErrorMessage(error) });
      else setFormErrors(error, setError, ["display_name", "handle", "bio"]);
    }
  });

  return { control, submit, isSubmitting, formError: errors.root?.message };
};
