import {
  approveFollowRequest,
  createBlock,
  declineFollowRequest,
  deleteBlock,
  removeFollower,
} from "@/lib/api/generated/sdk.gen";
import { queryClient } from "@/lib/cache/query-client";
import { refetchOperations } from "@/lib/cache/update-cache";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

type UserPayload = { userId: string; name: string };

export const blockAction: OutboxAction<UserPayload & { isBlocked: boolean }> = {
  name: "block",
  kind: "toggle",
  getEntityKey: ({ userId }) => `block:${userId}`,
  send: ({ userId, isBlocked }) =>
    (isBlocked ? createBlock : deleteBlock)({ path: { user_id: userId } }),
  // A block changes every list that can hold the user's murals, routes or comments.
  onSuccess: () => queryClient.invalidateQueries(),
  describe: ({ name, isBlocked }, t) => ({
    label: t(isBlocked ? "profile.block.label" : "profile.block.undoLabel"),
    subject: name,
  }),
};

export const removeFollowerAction: OutboxAction<UserPayload> = {
  name: "remove_follower",
  kind: "toggle",
  getEntityKey: ({ userId }) => `follower:${userId}`,
  send: ({ userId }) => removeFollower({ path: { user_id: userId } }),
  onSuccess: () => refetchOperations("listFollowers", "getProfile", "getMe"),
  describe: ({ name }, t) => ({ label: t("profile.removeFollower.label"), subject: name }),
};

export const answerRequestAction: OutboxAction<UserPayload & { isApproved: boolean }> = {
  name: "answer_follow_request",
  kind: "toggle",
  getEntityKey: ({ userId }) => `followRequest:${userId}`,
  send: ({ userId, isApproved }) =>
    (isApproved ? approveFollowRequest : declineFollowRequest)({ path: { user_id: userId } }),
  onSuccess: () =>
    refetchOperations(
      "listNotifications",
      "getUnreadCount",
      "listFollowRequests",
      "listFollowers",
      "getProfile",
      "getMe",
    ),
  describe: ({ name, isApproved }, t) => ({
    label: t(isApproved ? "notification.requests.approve" : "notification.requests.decline"),
    subject: name,
  }),
};
