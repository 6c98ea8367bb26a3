import { getMuralQueryKey } from "@/lib/api/generated/@tanstack/react-query.gen";
import { updateMural } from "@/lib/api/generated/sdk.gen";
import type {
  MuralDetail,
  PatchedUpdateMuralRequest,
  UserSummary,
} from "@/lib/api/generated/types.gen";
import { queryClient } from "@/lib/cache/query-client";
import { invalidateOperations, patchCachedEntity } from "@/lib/cache/update-cache";
import {
  cacheUploadedPhotos,
  fetchProcessedMural,
  getThumbnailFileName,
  type QueuedPhoto,
  uploadMuralPhotos,
} from "@/lib/outbox/actions/mural-photos";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

export type MuralChanges = PatchedUpdateMuralRequest;

export type UpdateMuralPayload = {
  muralId: string;
  title: string;
  changes: MuralChanges;
  /** The photos of `changes.photo_ids` that the server does not have yet. */
  photos: QueuedPhoto[];
  /** Shown while the edit is pending, because `changes` holds only the artist's id. */
  artist: UserSummary | null;
};

export const updateMuralAction: OutboxAction<UpdateMuralPayload, MuralDetail> = {
  name: "update_mural",
  kind: "update",
  getEntityKey: ({ muralId }) => `mural:${muralId}`,
  send: async ({ muralId, changes, photos }, context) => {
    const { data } = await updateMural({ path: { mural_id: muralId }, body: changes });
    if (photos.length === 0) return data;
    await uploadMuralPhotos(muralId, photos, context);
    const processedMural = await fetchProcessedMural(muralId);
    await cacheUploadedPhotos(processedMural.photos, context);
    return processedMural;
  },
  onSuccess: (mural) => {
    queryClient.setQueryData(getMuralQueryKey({ path: { mural_id: mural.id } }), mural);
    // A list's distance_m is relative to that list's origin.
    const { distance_m: _distance, ...sharedFields } = mural;
    patchCachedEntity(mural.id, sharedFields);
    invalidateOperations("getRoute", "listMuralPins", "listMurals");
  },
  describe: ({ title, changes, photos }, t) => ({
    label: t("upload.edit.title"),
    subject: title,
    text: changes.description,
    fileNames: photos.map(({ id }) => getThumbnailFileName(id)),
  }),
};

/** An edit that adds photos. Only these wait for other uploads, so a privacy change never does. */
export const updateMuralWithPhotosAction: typeof updateMuralAction = {
  ...updateMuralAction,
  name: "update_mural_with_photos",
  isUpload: true,
};
