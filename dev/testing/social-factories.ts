import { randomUUID } from "node:crypto";
import { buildPhoto, buildUserSummary } from "@dev/testing/factories";
import type { Notification, Profile, RelatedUser } from "@/lib/api/generated/types.gen";

export const buildRelatedUser = (overrides: Partial<RelatedUser> = {}): RelatedUser => ({
  ...buildUserSummary(),
  profile_public: true,
  follow_status: "none",
  ...overrides,
});

export const buildProfile = (
  user: Partial<Profile["user"]> = {},
  overrides: Partial<Profile> = {},
): Profile => ({
  user: { ...buildRelatedUser(), bio: "", follower_count: 4, following_count: 2, ...user },
  is_own: false,
  can_view_content: true,
  follows_viewer: false,
  cover_photo: null,
  mural_count: 0,
  credited_count: 0,
  seen_credited_count: 0,
  follow_request_count: 0,
  ...overrides,
});

export const buildNotification = (overrides: Partial<Notification> = {}): Notification => ({
  id: randomUUID(),
  type: "like",
  actor: buildRelatedUser(),
  target_type: "mural",
  target_id: randomUUID(),
  target_title: "La veïna",
  photo: buildPhoto(),
  comment_body: null,
  is_actor_artist: false,
  read: false,
  created_at: "2026-05-01T10:00:00Z",
  ...overrides,
});
