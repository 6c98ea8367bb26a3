/** One draft a user: its values in AsyncStorage and its photos in the document directory. */

import AsyncStorage from "@react-native-async-storage/async-storage";
import { createId } from "@/lib/api/create-id";
import { StorageFullError } from "@/lib/api/errors";
import { getUserFilePath, getUserStorageKey } from "@/lib/auth/user-data";
import { getDocumentUrl, resolvePhotoUri } from "@/lib/cache/usePhotoUri";
import { removeTemporaryImage } from "@/lib/images/remove-temporary-image";
import {
  createEmptyValues,
  type FormPhoto,
  type MuralFormValues,
} from "@/pages/upload/form/mural-form";
import { getServices } from "@/services/provider";

const DRAFT_NAME = "mural-draft";

const getPhotoDirectory = (userId: string, muralId: string) =>
  getUserFilePath(userId, `${DRAFT_NAME}/${muralId}`);

export const saveDraft = (userId: string, values: MuralFormValues): Promise<void> =>
  AsyncStorage.setItem(getUserStorageKey(userId, DRAFT_NAME), JSON.stringify(values));

const readDraft = async (userId: string): Promise<MuralFormValues> => {
  const json = await AsyncStorage.getItem(getUserStorageKey(userId, DRAFT_NAME));
  const values: MuralFormValues = { ...createEmptyValues(createId()), ...JSON.parse(json ?? "{}") };
  const uris = await Promise.all(values.photos.map(({ url }) => resolvePhotoUri(url)));
  return { ...values, photos: values.photos.filter((_photo, index) => uris[index]) };
};

/** Resolves to empty values if there is no readable draft. */
export const loadDraft = (userId: string): Promise<MuralFormValues> =>
  readDraft(userId).catch(() => createEmptyValues(createId()));

/** Replaces `draft` with an empty one that keeps `carriedValues`, and resolves to it. */
export const replaceDraft = async (
  userId: string,
  draft: MuralFormValues,
  carriedValues: Partial<MuralFormValues> = {},
): Promise<MuralFormValues> => {
  const values = {
    ...createEmptyValues(createId()),
    recentTags: draft.recentTags,
    ...carriedValues,
  };
  await saveDraft(userId, values);
  await getServices().documentFiles.removeDirectory(getPhotoDirectory(userId, draft.id));
  return values;
};

/** Copies a photo out of the cache, which the system may clear at any time. */
export const storeDraftPhoto = async (
  userId: string,
  muralId: string,
  photo: FormPhoto,
): Promise<FormPhoto> => {
  const copyFile = async (uri: string, fileName: string) => {
    const path = `${getPhotoDirectory(userId, muralId)}/${fileName}`;
    await getServices().documentFiles.copy(uri, path);
    await removeTemporaryImage(uri);
    return getDocumentUrl(path);
  };
  try {
    return {
      ...photo,
      url: await copyFile(photo.url, `${photo.id}.jpg`),
      thumbnail_url: await copyFile(photo.thumbnail_url, `${photo.id}-thumbnail.jpg`),
    };
  } catch (cause) {
    throw new StorageFullError(`Could not store photo ${photo.id}.`, { cause });
  }
};
