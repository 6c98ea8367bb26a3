import type { route as english } from "@/lib/i18n/locales/en/route";

export const route: typeof english = {
  errors: {},
};
