import type { upload as english } from "@/lib/i18n/locales/en/upload";

export const upload: typeof english = {
  errors: {},
};
