import { randomUUID } from "node:crypto";
import type {
  Me,
  MuralDetail,
  MuralSummary,
  Photo,
  RouteDetail,
  RouteSummary,
  UserSummary,
} from "@/lib/api/generated/types.gen";
import type { LocalPhoto } from "@/lib/outbox/actions/mural-photos";

export const API_URL = "https://api.test";

/** The user that `signIn()` signs in by default. */
export const USER_ID = "00000000-0000-4000-8000-000000000001";

export const buildTokens = (userId = USER_ID) => {
  const claims = JSON.stringify({ user_id: userId, jti: randomUUID() });
  const access = `header.${Buffer.from(claims).toString("base64url")}.signature`;
  return { access, refresh: randomUUID() };
};

export const buildPage = <Row>(results: Row[], nextCursor: string | null = null) => ({
  results,
  next_cursor: nextCursor,
});

export const buildUserSummary = (overrides: Partial<UserSummary> = {}): UserSummary => ({
  id: randomUUID(),
  handle: "kobalt",
  display_name: "Kobalt",
  avatar_url: null,
  is_artist: false,
  ...overrides,
});

export const buildPhoto = ({ id = randomUUID(), ...overrides }: Partial<Photo> = {}): Photo => ({
  id,
  url: `${API_URL}/photos/${id}.jpg`,
  thumbnail_url: `${API_URL}/photos/${id}/thumbnail.jpg`,
  width: 2048,
  height: 1536,
  blurhash: "L6PZfSi_.AyE_3t7t7R**0o#DgR4",
  upload_state: "uploaded",
  ...overrides,
});

export const buildMuralSummary = (overrides: Partial<MuralSummary> = {}): MuralSummary => ({
  id: randomUUID(),
  title: "La veïna",
  owner: buildUserSummary(),
  artist: null,
  artist_name: "",
  style: "realism",
  theme: "portrait",
  lat: 41.3993,
  lng: 2.1953,
  address: "Carrer de Pallars, 122",
  neighbourhood: "el Poblenou",
  distance_m: null,
  cover_photo: buildPhoto(),
  visibility: "public",
  status: "active",
  published_at: "2026-05-01T10:00:00Z",
  photo_count: 1,
  like_count: 0,
  comment_count: 0,
  save_count: 0,
  is_gone: false,
  is_liked: false,
  is_saved: false,
  is_seen: false,
  ...overrides,
});

export const buildMural = (overrides: Partial<MuralDetail> = {}): MuralDetail => {
  const photos = overrides.photos ?? [buildPhoto()];
  return {
    ...buildMuralSummary({ cover_photo: photos[0], photo_count: photos.length }),
    photos,
    description: "",
    created_date: null,
    created_at: "2026-05-01T10:00:00Z",
    updated_at: "2026-05-01T10:00:00Z",
    gone_at: null,
    confirmed_at: null,
    sighting_state: null,
    is_location_hidden: false,
    artist_follow_status: "none",
    tags: [],
    latest_comments: [],
    nearby: [],
    more_by_artist: [],
    can_edit: false,
    can_delete: false,
    can_remove_credit: false,
    can_report: true,
    ...overrides,
  };
};

export const buildRouteSummary = (overrides: Partial<RouteSummary> = {}): RouteSummary => ({
  id: randomUUID(),
  title: "Poblenou walls",
  owner: buildUserSummary(),
  theme: "neighbourhood",
  distance_m: 1200,
  duration_s: 920,
  stop_count: 2,
  cover_photos: [buildPhoto()],
  lat: 41.3993,
  lng: 2.1953,
  start_distance_m: null,
  follower_count: 0,
  is_following: false,
  is_saved: false,
  has_changed: false,
  is_approximate: false,
  is_incomplete: false,
  visibility: "public",
  status: "active",
  published_at: "2026-05-01T10:00:00Z",
  updated_at: "2026-05-01T10:00:00Z",
  ...overrides,
});

export const buildMe = (overrides: Partial<Me> = {}): Me => ({
  ...buildUserSummary({ id: USER_ID, handle: "walker", display_name: "Walker" }),
  email: "walker@example.com",
  bio: "",
  locale: "en",
  home_city: "",
  home_lat: null,
  home_lng: null,
  profile_public: true,
  show_location: true,
  disabled_notification_types: [],
  is_moderator: false,
  has_generated_handle: false,
  follower_count: 0,
  following_count: 0,
  created_at: "2026-05-01T10:00:00Z",
  ...overrides,
});

export const buildRoute = (overrides: Partial<RouteDetail> = {}): RouteDetail => {
  const stops = overrides.stops ?? [
    buildMuralSummary({ title: "La veïna" }),
    buildMuralSummary({ title: "Koi", lat: 41.401, lng: 2.198 }),
  ];
  const leg = { geometry: "sxt{FswkLsI{O", distance_m: 300, duration_s: 230 };
  return {
    ...buildRouteSummary({ stop_count: stops.length }),
    stops,
    geometry: leg.geometry,
    legs: stops.slice(1).map(() => leg),
    description: "",
    tags: [],
    can_edit: false,
    can_follow: true,
    can_report: true,
    ...overrides,
  };
};

export const buildLocalPhotos = (count: number): LocalPhoto[] =>
  Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    uri: `file:///picked/${index}.jpg`,
    thumbnailUri: `file:///picked/${index}-thumbnail.jpg`,
    width: 2048,
    height: 1536,
  }));
