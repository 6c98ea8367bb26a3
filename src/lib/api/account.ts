import { removeAvatar, updateMe, uploadAvatar } from "@/lib/api/generated/sdk.gen";
import type { Me, PatchedMeUpdateRequest } from "@/lib/api/generated/types.gen";
import { getUploadOptions } from "@/lib/api/upload-options";
import { invalidateOperations, patchCachedEntity } from "@/lib/cache/update-cache";
import { getServices } from "@/services/provider";

export type AccountChanges = PatchedMeUpdateRequest;

const AVATAR_UPLOAD_PATH = "avatar-upload.jpg";

/** Updates the user wherever the cache shows them: /me, their profile, murals and comments. */
const cacheAccount = ({ data }: { data: Me }): void => {
  patchCachedEntity(data.id, data);
  invalidateOperations("getProfile");
};

export const saveAccount = async (body: AccountChanges): Promise<void> =>
  cacheAccount(await updateMe({ body }));

/** Uploads the JPEG at `localUri`, or removes the avatar if it is null. */
export const saveAvatar = async (localUri: string | null): Promise<void> => {
  if (!localUri) return cacheAccount(await removeAvatar());
  const { cacheFiles } = getServices();
  await cacheFiles.copy(localUri, AVATAR_UPLOAD_PATH);
  const body = { file: await cacheFiles.getFormPart(AVATAR_UPLOAD_PATH) };
  try {
    cacheAccount(await uploadAvatar({ body, ...getUploadOptions() }));
  } finally {
    await cacheFiles.remove(AVATAR_UPLOAD_PATH);
  }
};
