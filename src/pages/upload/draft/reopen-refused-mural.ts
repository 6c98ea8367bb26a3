import { createId } from "@/lib/api/create-id";
import { resolvePhotoUri } from "@/lib/cache/usePhotoUri";
import { i18n } from "@/lib/i18n/i18n";
import { discardWrite } from "@/lib/outbox/outbox";
import { findRefusedMural } from "@/lib/outbox/pending-murals";
import { replaceDraft, storeDraftPhoto } from "@/pages/upload/draft/draft-storage";
import {
  createValuesFromMural,
  type FormPhoto,
  hasUserContent,
  type MuralFormValues,
} from "@/pages/upload/form/mural-form";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";

const copyToDraft = async (userId: string, muralId: string, photo: FormPhoto) =>
  storeDraftPhoto(userId, muralId, {
    ...photo,
    id: createId(),
    url: (await resolvePhotoUri(photo.url)) ?? photo.url,
    thumbnail_url: (await resolvePhotoUri(photo.thumbnail_url)) ?? photo.thumbnail_url,
  });

const confirmReplacement = () =>
  confirmAction({
    title: i18n.t("offline.replaceDraft.title"),
    message: i18n.t("offline.replaceDraft.message"),
    confirmLabel: i18n.t("offline.replaceDraft.confirm"),
    isDestructive: true,
  });

/** Moves a refused mural from the outbox into the draft, and resolves to the draft to show. */
export const reopenRefusedMural = async (
  userId: string,
  muralId: string,
  draft: MuralFormValues,
): Promise<MuralFormValues> => {
  const refused = findRefusedMural(muralId);
  if (!refused || (hasUserContent(draft) && !(await confirmReplacement()))) return draft;

  // The ids are new, because the server would treat the earlier ones as a replay.
  const id = createId();
  const photos = await Promise.all(
    refused.mural.photos.map((photo) => copyToDraft(userId, id, photo)),
  );
  const values = await replaceDraft(userId, draft, {
    ...createValuesFromMural(refused.mural),
    id,
    photos,
    recentTags: draft.recentTags,
  });
  await discardWrite(refused.write.id);
  return values;
};
