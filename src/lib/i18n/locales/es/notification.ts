import type { notification as english } from "@/lib/i18n/locales/en/notification";

export const notification: typeof english = {
  errors: {},
};
