import { useEffect, useState } from "react";
import { type FieldErrors, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { enqueueMuralEdit } from "@/lib/outbox/mural-edits";
import type { MuralFormValues } from "@/pages/upload/form/mural-form";
import { toMuralChanges } from "@/pages/upload/form/mural-request";
import { useMuralForm } from "@/pages/upload/hooks/useMuralForm";
import { toLocalPhoto } from "@/pages/upload/photos/prepare-photo";
import { useDiscardGuard } from "@/shared/hooks/useDiscardGuard";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { goBack } from "@/shared/ui/header/go-back";
import { showErrorToast, showValidationError } from "@/shared/ui/toast/error-toast";

const getHasChanges = (initial: MuralFormValues, edited: MuralFormValues) =>
  Object.keys(toMuralChanges(initial, edited)).length > 0;

const enqueueEdit = async (initial: MuralFormValues, edited: MuralFormValues) => {
  const addedPhotos = edited.photos.filter(
    ({ id }) => !initial.photos.some((photo) => photo.id === id),
  );
  const { id: muralId, title, artist } = edited;
  await enqueueMuralEdit(
    { muralId, title, artist, changes: toMuralChanges(initial, edited) },
    await Promise.all(addedPhotos.map(toLocalPhoto)),
  );
};

/** Saves the edit, and asks before any other way of leaving would lose it. */
export const useEditSubmission = () => {
  const { t } = useTranslation();
  const { control, getValues, handleSubmit } = useMuralForm();
  const [initialValues] = useState(() => ({ ...getValues() }));
  const hasChanges = useWatch({
    control,
    compute: (values) => getHasChanges(initialValues, values),
  });
  const { isSubmitSuccessful } = useFormState({ control });

  useDiscardGuard(hasChanges && !isSubmitSuccessful);
  useEffect(() => {
    if (isSubmitSuccessful) goBack();
  }, [isSubmitSuccessful]);

  const saveEdit = async (values: MuralFormValues) => {
    if (getHasChanges(initialValues, values)) await enqueueEdit(initialValues, values);
  };

  const reportInvalidField = (errors: FieldErrors<MuralFormValues>) => {
    // The photos have no input that could take the focus and scroll into view.
    if (errors.photos) showValidationError(t("upload.photos.required"));
    else playHaptic("error");
  };

  return () => handleSubmit(saveEdit, reportInvalidField)().catch(showErrorToast);
};
