import type { settings as english } from "@/lib/i18n/locales/en/settings";

export const settings: typeof english = {
  errors: {},
};
