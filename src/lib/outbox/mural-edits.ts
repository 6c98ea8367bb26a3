import { useShallow } from "zustand/react/shallow";
import type { MuralDetail, Photo } from "@/lib/api/generated/types.gen";
import { removeFromCachedLists } from "@/lib/cache/update-cache";
import { deleteMuralAction } from "@/lib/outbox/actions/delete-mural-action";
import { type LocalPhoto, preparePhotos, toPendingPhoto } from "@/lib/outbox/actions/mural-photos";
import {
  type UpdateMuralPayload,
  updateMuralAction,
  updateMuralWithPhotosAction,
} from "@/lib/outbox/actions/update-mural-action";
import { discardWrite, enqueueWrite } from "@/lib/outbox/outbox";
import { getWrites, type PendingWrite, useOutboxStore } from "@/lib/outbox/outbox-store";
import { usePendingPayload } from "@/lib/outbox/usePendingWrites";

type PendingEdit = PendingWrite<UpdateMuralPayload>;

const EDIT_ACTION_NAMES = [updateMuralAction.name, updateMuralWithPhotosAction.name];

const selectEdits = (writes: PendingWrite[], muralId: string): PendingEdit[] =>
  writes
    .filter((write): write is PendingEdit => EDIT_ACTION_NAMES.includes(write.action))
    .filter(({ payload }) => payload.muralId === muralId);

export const enqueueMuralEdit = (
  edit: Omit<UpdateMuralPayload, "photos">,
  addedPhotos: LocalPhoto[],
): Promise<string> => {
  const { photos, files } = preparePhotos(addedPhotos);
  const action = photos.length > 0 ? updateMuralWithPhotosAction : updateMuralAction;
  return enqueueWrite(action, { ...edit, photos }, files);
};

/** Discards the mural's unsent edits, because a failed one would block the deletion. */
export const enqueueMuralDeletion = async ({
  id,
  title,
}: Pick<MuralDetail, "id" | "title">): Promise<void> => {
  await enqueueWrite(deleteMuralAction, { muralId: id, title });
  const unsentEdits = selectEdits(getWrites(), id).filter(({ state }) => state !== "sending");
  await Promise.all(unsentEdits.map((edit) => discardWrite(edit.id)));
  removeFromCachedLists(id);
};

export const useIsMuralDeleted = (muralId: string): boolean =>
  usePendingPayload(deleteMuralAction, (payload) => payload.muralId === muralId) !== undefined;

/** The unsent and failed edits of a mural, oldest first. */
export const usePendingMuralEdits = (muralId: string): PendingEdit[] =>
  useOutboxStore(useShallow(({ writes }) => selectEdits(writes, muralId)));

const listEditedPhotos = (mural: MuralDetail, edit: PendingEdit): Photo[] => {
  const addedPhotos = edit.payload.photos.map((photo) => toPendingPhoto(edit, photo));
  const photosById = new Map([...mural.photos, ...addedPhotos].map((photo) => [photo.id, photo]));
  return edit.payload.changes.photo_ids?.flatMap((id) => photosById.get(id) ?? []) ?? mural.photos;
};

const applyEdit = (mural: MuralDetail, edit: PendingEdit): MuralDetail => {
  const { photo_ids: _photoIds, artist_id, tags, ...plainChanges } = edit.payload.changes;
  const photos = listEditedPhotos(mural, edit);
  return {
    ...mural,
    ...plainChanges,
    // The server derives the address of a new position.
    ...(plainChanges.lat !== undefined && { address: "", neighbourhood: "" }),
    ...(artist_id !== undefined && { artist: edit.payload.artist }),
    ...(tags && {
      tags: [
        ...mural.tags.filter((tag) => tag.is_neighbourhood),
        ...tags.map((tag) => ({ kind: "theme" as const, is_neighbourhood: false, ...tag })),
      ],
    }),
    photos,
    cover_photo: photos[0] ?? mural.cover_photo,
    photo_count: photos.length,
  };
};

/** Returns `mural` as it will be once `edits` are sent. A refused edit changes nothing. */
export const applyMuralEdits = (mural: MuralDetail, edits: PendingEdit[]): MuralDetail =>
  edits.filter(({ failure }) => !failure?.isRefusal).reduce(applyEdit, mural);
