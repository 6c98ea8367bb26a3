import { FormProvider, useForm } from "react-hook-form";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { createValuesFromMural } from "@/pages/upload/form/mural-form";
import { AppStack } from "@/shared/ui/app-stack/AppStack";

/** Reads `mural` once, so that a refetch never overwrites what the user has typed. */
export const EditForm = ({ mural }: { mural: MuralDetail }) => {
  const form = useForm({ defaultValues: createValuesFromMural(mural), mode: "onChange" });
  return (
    <FormProvider {...form}>
      <AppStack />
    </FormProvider>
  );
};
