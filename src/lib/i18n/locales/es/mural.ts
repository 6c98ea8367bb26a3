import type { mural as english } from "@/lib/i18n/locales/en/mural";

export const mural: typeof english = {
  errors: {},
};
