import type { search as english } from "@/lib/i18n/locales/en/search";

export const search: typeof english = {
  errors: {},
};
