import { auth } from "@/lib/i18n/locales/en/auth";
import { common } from "@/lib/i18n/locales/en/common";
import { feed } from "@/lib/i18n/locales/en/feed";
import { map } from "@/lib/i18n/locales/en/map";
import { moderation } from "@/lib/i18n/locales/en/moderation";
import { mural } from "@/lib/i18n/locales/en/mural";
import { notification } from "@/lib/i18n/locales/en/notification";
import { offline } from "@/lib/i18n/locales/en/offline";
import { profile } from "@/lib/i18n/locales/en/profile";
import { route } from "@/lib/i18n/locales/en/route";
import { search } from "@/lib/i18n/locales/en/search";
import { settings } from "@/lib/i18n/locales/en/settings";
import { upload } from "@/lib/i18n/locales/en/upload";
import { walk } from "@/lib/i18n/locales/en/walk";

export const en = {
  auth,
  common,
  feed,
  map,
  moderation,
  mural,
  notification,
  offline,
  profile,
  route,
  search,
  settings,
  upload,
  walk,
};
