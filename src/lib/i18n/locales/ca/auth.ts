import type { auth as english } from "@/lib/i18n/locales/en/auth";

export const auth: typeof english = {
  errors: {},
};
