import type { walk as english } from "@/lib/i18n/locales/en/walk";

export const walk: typeof english = {
  errors: {},
};
