import { auth } from "@/lib/i18n/locales/es/auth";
import { common } from "@/lib/i18n/locales/es/common";
import { feed } from "@/lib/i18n/locales/es/feed";
import { map } from "@/lib/i18n/locales/es/map";
import { moderation } from "@/lib/i18n/locales/es/moderation";
import { mural } from "@/lib/i18n/locales/es/mural";
import { notification } from "@/lib/i18n/locales/es/notification";
import { offline } from "@/lib/i18n/locales/es/offline";
import { profile } from "@/lib/i18n/locales/es/profile";
import { route } from "@/lib/i18n/locales/es/route";
import { search } from "@/lib/i18n/locales/es/search";
import { settings } from "@/lib/i18n/locales/es/settings";
import { upload } from "@/lib/i18n/locales/es/upload";
import { walk } from "@/lib/i18n/locales/es/walk";

export const es = {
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
