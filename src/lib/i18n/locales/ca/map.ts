import type { map as english } from "@/lib/i18n/locales/en/map";

export const map: typeof english = {
  errors: {},
};
