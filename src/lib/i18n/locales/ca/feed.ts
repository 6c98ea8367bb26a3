import type { feed as english } from "@/lib/i18n/locales/en/feed";

export const feed: typeof english = {
  errors: {},
};
