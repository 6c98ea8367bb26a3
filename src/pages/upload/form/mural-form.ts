import type {
  MuralDetail,
  Style,
  Theme,
  UserSummary,
  Visibility,
} from "@/lib/api/generated/types.gen";
import type { Coordinates } from "@/lib/geo/coordinates";

/** The server's limits. */
export const MURAL_LIMITS = {
  photoCount: 5,
  tagCount: 10,
  titleLength: 80,
  artistNameLength: 80,
  descriptionLength: 1000,
  tagLength: 60,
};

export type FormPhoto = {
  id: string;
  url: string;
  thumbnail_url: string;
  width: number;
  height: number;
  /** Where the camera was, if the file said so. */
  position?: Coordinates | null;
};

export type LocationSource = "photo" | "device" | "previous" | "manual";

export type FormLocation = Coordinates & { source: LocationSource };

export type MuralFormValues = {
  id: string;
  photos: FormPhoto[];
  location: FormLocation | null;
  title: string;
  description: string;
  artist: UserSummary | null;
  artistName: string;
  style: Style | null;
  theme: Theme | null;
  createdDate: string | null;
  tags: string[];
  /** Typed and not yet confirmed. It is saved with `tags`. */
  tagText: string;
  /** The tags of the user's previous murals, offered as suggestions. */
  recentTags: string[];
  /** The position of the mural before this one in a series. */
  previousPosition: Coordinates | null;
  visibility: Visibility;
};

export const createEmptyValues = (id: string): MuralFormValues => ({
  id,
  photos: [],
  location: null,
  title: "",
  description: "",
  artist: null,
  artistName: "",
  style: null,
  theme: null,
  createdDate: null,
  tags: [],
  tagText: "",
  recentTags: [],
  previousPosition: null,
  visibility: "public",
});

export const createValuesFromMural = (mural: MuralDetail): MuralFormValues => ({
  ...createEmptyValues(mural.id),
  photos: mural.photos,
  location: { lat: mural.lat, lng: mural.lng, source: "manual" },
  title: mural.title,
  description: mural.description,
  artist: mural.artist,
  artistName: mural.artist_name,
  style: mural.style,
  theme: mural.theme,
  createdDate: mural.created_date,
  tags: mural.tags.filter((tag) => !tag.is_neighbourhood).map((tag) => tag.name),
  visibility: mural.visibility,
});

export const hasUserContent = ({ photos, title, description }: MuralFormValues): boolean =>
  photos.length > 0 || title !== "" || description !== "";

export const findPhotoPosition = (photos: FormPhoto[]): Coordinates | null =>
  photos.find((photo) => photo.position)?.position ?? null;
