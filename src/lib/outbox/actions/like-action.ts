import { setLike } from "@/lib/api/generated/sdk.gen";
import type { LikeState } from "@/lib/api/generated/types.gen";
import { patchCachedEntity } from "@/lib/cache/update-cache";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

type LikePayload = { muralId: string; title: string; isLiked: boolean };

export const likeAction: OutboxAction<LikePayload, LikeState> = {
  name: "like",
  kind: "toggle",
  getEntityKey: ({ muralId }) => `like:${muralId}`,
  getDependencyKeys: ({ muralId }) => [`mural:${muralId}`],
  send: async ({ muralId, isLiked }, { id }) =>
    (await setLike({ body: { id, mural_id: muralId, is_liked: isLiked } })).data,
  onSuccess: (state, { muralId }) => patchCachedEntity(muralId, state),
  describe: ({ title, isLiked }, t) => ({
    label: t(isLiked ? "offline.actions.like" : "offline.actions.unlike"),
    subject: title,
  }),
};
