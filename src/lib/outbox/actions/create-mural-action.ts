import { getMuralQueryKey } from "@/lib/api/generated/@tanstack/react-query.gen";
import { createMural } from "@/lib/api/generated/sdk.gen";
import type { CreateMuralRequest, MuralDetail } from "@/lib/api/generated/types.gen";
import { queryClient } from "@/lib/cache/query-client";
import { invalidateOperations, refetchOperations } from "@/lib/cache/update-cache";
import { deleteMuralAction } from "@/lib/outbox/actions/delete-mural-action";
import {
  cacheUploadedPhotos,
  fetchProcessedMural,
  getThumbnailFileName,
  type QueuedPhoto,
  uploadMuralPhotos,
} from "@/lib/outbox/actions/mural-photos";
import { enqueueAndReport } from "@/lib/outbox/outbox";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

export type NewMural = Omit<CreateMuralRequest, "photo_ids">;

export type CreateMuralPayload = {
  mural: NewMural;
  photos: QueuedPhoto[];
  /** Shown while the mural is pending, because `mural` holds only the artist's id. */
  artist: MuralDetail["artist"];
};

export const createMuralAction: OutboxAction<CreateMuralPayload, MuralDetail> = {
  name: "create_mural",
  kind: "create",
  isUpload: true,
  getEntityKey: ({ mural }) => `mural:${mural.id}`,
  send: async ({ mural, photos }, context) => {
    const body = { ...mural, photo_ids: photos.map(({ id }) => id) };
    await context.runStep("mural", () => createMural({ body }));
    await uploadMuralPhotos(mural.id, photos, context);
    const processedMural = await fetchProcessedMural(mural.id);
    await cacheUploadedPhotos(processedMural.photos, context);
    return processedMural;
  },
  onSuccess: async (mural) => {
    queryClient.setQueryData(getMuralQueryKey({ path: { mural_id: mural.id } }), mural);
    invalidateOperations("listProfileMurals", "getProfile", "listMurals");
    // These lists show the pending mural until they hold the real one.
    await refetchOperations("listOwnMurals", "listMuralPins");
  },
  onDiscard: ({ completedSteps, payload: { mural } }) => {
    if (completedSteps.length === 0) return;
    enqueueAndReport(deleteMuralAction, { muralId: mural.id, title: mural.title });
  },
  describe: ({ mural, photos }, t) => ({
    label: t("offline.actions.createMural"),
    subject: mural.title,
    text: mural.description,
    editPath: `/upload?refused_id=${mural.id}`,
    fileNames: photos.map(({ id }) => getThumbnailFileName(id)),
  }),
};
