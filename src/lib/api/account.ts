import { useMutation, useMutationState } from "@tanstack/react-query";
import { removeAvatar, updateMe, uploadAvatar } from "@/lib/api/generated/sdk.gen";
import type { Me, PatchedMeUpdateRequest } from "@/lib/api/generated/types.gen";
import { getUploadOptions } from "@/lib/api/upload-options";
import { getUserId } from "@/lib/auth/session-store";
import { useMe } from "@/lib/auth/useMe";
import { invalidateOperations, patchCachedEntity } from "@/lib/cache/update-cache";
import { getLanguage } from "@/lib/i18n/language-store";
import { getServices } from "@/services/provider";

export type AccountChanges = PatchedMeUpdateRequest;

const SETTINGS_MUTATION_KEY = ["accountSettings"];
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

/** Tells the server the app's language. A failure is ignored: the app's own texts do not need it. */
export const saveAccountLanguage = (): void => {
  if (getUserId()) saveAccount({ locale: getLanguage() }).catch(() => undefined);
};

/**
 * The account with its in-flight changes applied, so that a switch moves at once and moves back
 * on failure. Changes bypass the outbox: a privacy setting must not look applied while it waits.
 */
export const useAccountSettings = (onError: (error: Error) => void) => {
  const query = useMe();
  const { mutate } = useMutation({
    mutationKey: SETTINGS_MUTATION_KEY,
    // Mutations of one scope run in order.
    scope: { id: "accountSettings" },
    mutationFn: saveAccount,
    onError,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: SETTINGS_MUTATION_KEY, status: "pending" },
    select: ({ state }) => state.variables as AccountChanges,
  });
  const me: Me | undefined = query.data && Object.assign({}, query.data, ...pendingChanges);

  return { query, me, changeSettings: (changes: AccountChanges) => mutate(changes) };
};
