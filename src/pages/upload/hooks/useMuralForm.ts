import { type FieldPath, useFormContext, useWatch } from "react-hook-form";
import type { MuralFormValues } from "@/pages/upload/form/mural-form";

/** The form of the enclosing upload wizard or edit flow. */
export const useMuralForm = () => useFormContext<MuralFormValues>();

export const useMuralValue = <Name extends FieldPath<MuralFormValues>>(name: Name) =>
  useWatch<MuralFormValues, Name>({ name });
