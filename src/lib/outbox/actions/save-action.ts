import { setSave } from "@/lib/api/generated/sdk.gen";
import type { ContentKind, SaveState } from "@/lib/api/generated/types.gen";
import { invalidateOperations, patchCachedEntity } from "@/lib/cache/update-cache";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

type SavePayload = { targetType: ContentKind; targetId: string; title: string; isSaved: boolean };

export const saveAction: OutboxAction<SavePayload, SaveState> = {
  name: "save",
  kind: "toggle",
  getEntityKey: ({ targetId }) => `save:${targetId}`,
  getDependencyKeys: ({ targetType, targetId }) => [`${targetType}:${targetId}`],
  send: async ({ targetType, targetId, isSaved }, { id }) => {
    const body = { id, target_type: targetType, target_id: targetId, is_saved: isSaved };
    return (await setSave({ body })).data;
  },
  onSuccess: (state, { targetType, targetId }) => {
    patchCachedEntity(targetId, state);
    invalidateOperations(targetType === "mural" ? "listSavedMurals" : "listSavedRoutes");
  },
  describe: ({ title, isSaved }, t) => ({
    label: t(isSaved ? "common.save" : "offline.actions.unsave"),
    subject: title,
  }),
};
