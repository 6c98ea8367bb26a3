import { type ReactNode, useEffect, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { reportStorageFull } from "@/lib/storage/storage-errors";
import { type Draft, DraftContext } from "@/pages/upload/draft/draft-context";
import { replaceDraft, saveDraft, storeDraftPhoto } from "@/pages/upload/draft/draft-storage";
import { hasUserContent, type MuralFormValues } from "@/pages/upload/form/mural-form";

type DraftProviderProps = { userId: string; initialValues: MuralFormValues; children: ReactNode };

/** Holds the wizard's form, and stores it on every change. */
export const DraftProvider = ({ userId, initialValues, children }: DraftProviderProps) => {
  const form = useForm({ defaultValues: initialValues, mode: "onChange" });
  const { subscribe, getValues, reset } = form;
  const [isRestored, setIsRestored] = useState(hasUserContent(initialValues));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          saveDraft(userId, values).catch(reportStorageFull);
        },
      }),
    [subscribe, userId],
  );

  const draft: Draft = {
    isRestored,
    storePhoto: (photo) => storeDraftPhoto(userId, getValues("id"), photo),
    resetDraft: async (carriedValues) => {
      reset(await replaceDraft(userId, getValues(), carriedValues));
      setIsRestored(false);
    },
  };

  return (
    <FormProvider {...form}>
      <DraftContext value={draft}>{children}</DraftContext>
    </FormProvider>
  );
};
