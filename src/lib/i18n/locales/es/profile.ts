import type { profile as english } from "@/lib/i18n/locales/en/profile";

export const profile: typeof english = {
  errors: {},
};
