import type { ContentKind, FollowState } from "@/lib/api/generated/types.gen";
import { requireAccount } from "@/lib/auth/guest-prompt";
import { followAction } from "@/lib/outbox/actions/follow-action";
import { likeAction } from "@/lib/outbox/actions/like-action";
import { saveAction } from "@/lib/outbox/actions/save-action";
import { enqueueAndReport } from "@/lib/outbox/outbox";
import { usePendingPayload } from "@/lib/outbox/usePendingWrites";

type Target = { id: string; title: string };

export type SaveTarget = Target & { is_saved: boolean };

/** Corrects a fetched count for the viewer's own pending change. */
const adjustCount = (count: number, wasOn: boolean, isOn: boolean) =>
  Math.max(0, count + Number(isOn) - Number(wasOn));

export const useLike = (mural: Target & { is_liked: boolean; like_count: number }) => {
  const { id, title } = mural;
  const pending = usePendingPayload(likeAction, ({ muralId }) => muralId === id);
  const isLiked = pending?.isLiked ?? mural.is_liked;
  const payload = { muralId: id, title, isLiked: !isLiked };

  return {
    isLiked,
    likeCount: adjustCount(mural.like_count, mural.is_liked, isLiked),
    isPending: pending !== undefined,
    toggle: () => requireAccount(() => enqueueAndReport(likeAction, payload), "like"),
  };
};

export const useSave = (targetType: ContentKind, target: SaveTarget) => {
  const { id, title } = target;
  const pending = usePendingPayload(saveAction, ({ targetId }) => targetId === id);
  const isSaved = pending?.isSaved ?? target.is_saved;
  const payload = { targetType, targetId: id, title, isSaved: !isSaved };

  return {
    isSaved,
    toggle: () => requireAccount(() => enqueueAndReport(saveAction, payload), "save"),
  };
};

const useFollow = (targetType: "user" | "route", { id, title }: Target, wasFollowing: boolean) => {
  const pending = usePendingPayload(followAction, ({ targetId }) => targetId === id);
  const isFollowing = pending?.isFollowing ?? wasFollowing;
  const payload = { targetType, targetId: id, title, isFollowing: !isFollowing };

  return {
    isFollowing,
    toggle: () => requireAccount(() => enqueueAndReport(followAction, payload), "follow"),
  };
};

export const useRouteFollow = (
  route: Target & { is_following: boolean; follower_count: number },
) => {
  const follow = useFollow("route", route, route.is_following);
  const followerCount = adjustCount(route.follower_count, route.is_following, follow.isFollowing);
  return { ...follow, followerCount };
};

type FollowableUser = {
  id: string;
  display_name: string;
  follow_status: FollowState;
  follower_count?: number;
  profile_public?: boolean;
};

/** `status` is "pending" while a private profile's owner has not approved. */
export const useUserFollow = (user: FollowableUser) => {
  const wasFollowing = user.follow_status !== "none";
  const target = { id: user.id, title: user.display_name };
  const { isFollowing, toggle } = useFollow("user", target, wasFollowing);

  const expectedStatus = user.profile_public === false ? "pending" : "accepted";
  const followedStatus = wasFollowing ? user.follow_status : expectedStatus;
  const status: FollowState = isFollowing ? followedStatus : "none";
  const followerCount = adjustCount(
    user.follower_count ?? 0,
    user.follow_status === "accepted",
    status === "accepted",
  );
  return { status, followerCount, toggle };
};
