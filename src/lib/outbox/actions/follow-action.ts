import { createFollow, deleteFollow } from "@/lib/api/generated/sdk.gen";
import type { FollowState, FollowTargetType } from "@/lib/api/generated/types.gen";
import {
  invalidateOperations,
  type JsonObject,
  transformCachedObjects,
} from "@/lib/cache/update-cache";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

type FollowPayload = {
  targetType: FollowTargetType;
  targetId: string;
  title: string;
  isFollowing: boolean;
};

const getHasId = (value: unknown, id: string) => (value as JsonObject | null)?.id === id;

/** The API reports a follow on users, on routes, and on the murals that credit an artist. */
const applyStatus = (object: JsonObject, targetId: string, status: FollowState): JsonObject => {
  if ("artist_follow_status" in object && getHasId(object.artist, targetId)) {
    return { ...object, artist_follow_status: status };
  }
  if (object.id !== targetId) return object;

  const wasAccepted = object.is_following === true || object.follow_status === "accepted";
  const isAccepted = status === "accepted";
  const patched = { ...object };
  if ("follow_status" in object) patched.follow_status = status;
  if ("is_following" in object) patched.is_following = isAccepted;
  if (typeof object.follower_count === "number") {
    patched.follower_count = object.follower_count + Number(isAccepted) - Number(wasAccepted);
  }
  return patched;
};

export const followAction: OutboxAction<FollowPayload, FollowState> = {
  name: "follow",
  kind: "toggle",
  getEntityKey: ({ targetId }) => `follow:${targetId}`,
  getDependencyKeys: ({ targetType, targetId }) => [`${targetType}:${targetId}`],
  send: async ({ targetType, targetId, isFollowing }, { id }) => {
    const target = { target_type: targetType, target_id: targetId };
    if (isFollowing) return (await createFollow({ body: { id, ...target } })).data.status;
    await deleteFollow({ path: target });
    return "none";
  },
  onSuccess: (status, { targetType, targetId }) => {
    transformCachedObjects(targetId, (object) => applyStatus(object, targetId, status));
    if (targetType === "route") return;
    // A follow changes what the viewer may see of that user.
    invalidateOperations(
      "getMe",
      "getProfile",
      "listFeed",
      "listProfileMurals",
      "listProfileRoutes",
      "listFollowers",
      "listFollowing",
    );
  },
  describe: ({ title, isFollowing }, t) => ({
    label: t(isFollowing ? "common.follow" : "offline.actions.unfollow"),
    subject: title,
  }),
};
