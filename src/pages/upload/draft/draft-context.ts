import { createContext, use } from "react";
import type { FormPhoto, MuralFormValues } from "@/pages/upload/form/mural-form";

export type Draft = {
  /** True while the form holds what the user entered in an earlier visit. */
  isRestored: boolean;
  storePhoto: (photo: FormPhoto) => Promise<FormPhoto>;
  /** Empties the form and the stored draft, except for `carriedValues`. */
  resetDraft: (carriedValues?: Partial<MuralFormValues>) => Promise<void>;
};

export const DraftContext = createContext<Draft | null>(null);

export const useDraft = (): Draft => {
  const draft = use(DraftContext);
  if (!draft) throw new Error("useDraft needs a DraftProvider ancestor.");
  return draft;
};
