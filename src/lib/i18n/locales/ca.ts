import { auth } from "@/lib/i18n/locales/ca/auth";
import { common } from "@/lib/i18n/locales/ca/common";
import { feed } from "@/lib/i18n/locales/ca/feed";
import { map } from "@/lib/i18n/locales/ca/map";
import { moderation } from "@/lib/i18n/locales/ca/moderation";
import { mural } from "@/lib/i18n/locales/ca/mural";
import { notification } from "@/lib/i18n/locales/ca/notification";
import { offline } from "@/lib/i18n/locales/ca/offline";
import { profile } from "@/lib/i18n/locales/ca/profile";
import { route } from "@/lib/i18n/locales/ca/route";
import { search } from "@/lib/i18n/locales/ca/search";
import { settings } from "@/lib/i18n/locales/ca/settings";
import { upload } from "@/lib/i18n/locales/ca/upload";
import { walk } from "@/lib/i18n/locales/ca/walk";

export const ca = {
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
