import type { offline as english } from "@/lib/i18n/locales/en/offline";

export const offline: typeof english = {
  errors: {},
};
