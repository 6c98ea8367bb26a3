import type { moderation as english } from "@/lib/i18n/locales/en/moderation";

export const moderation: typeof english = {
  errors: {},
};
