import type { TFunction } from "i18next";
import type { AccountChanges } from "@/lib/api/account";
import type { Me } from "@/lib/api/generated/types.gen";
import type { HomeCity } from "@/pages/settings/form/home-city";

export type ProfileValues = Pick<Me, "display_name" | "handle" | "bio" | "is_artist"> & {
  /** The server's URL, the URI of a chosen file, or null for no avatar. */
  avatarUri: string | null;
  homeCity: HomeCity;
};

export const MAXIMUM_LENGTHS = { display_name: 40, handle: 30, bio: 300 };
const MINIMUM_NAME_LENGTH = 2;
// The server removes the spaces and the @, and converts to lower case.
const HANDLE_PATTERN = /^\s*@?\w[\w.]{1,28}\w\s*$/;

export const toProfileValues = (me: Me): ProfileValues => ({
  display_name: me.display_name,
  handle: me.handle,
  bio: me.bio,
  is_artist: me.is_artist,
  avatarUri: me.avatar_url,
  homeCity: { home_city: me.home_city, home_lat: me.home_lat, home_lng: me.home_lng },
});

export const toAccountChanges = ({
  avatarUri: _avatarUri,
  homeCity,
  ...fields
}: ProfileValues): AccountChanges => ({ ...fields, ...homeCity });

export const createProfileRules = (t: TFunction) => ({
  display_name: {
    validate: (name: string) =>
      name.trim().length >= MINIMUM_NAME_LENGTH || t("settings.profile.nameTooShort"),
  },
  handle: {
    validate: (handle: string) =>
      HANDLE_PATTERN.test(handle) || t("settings.errors.handle_invalid"),
  },
});
