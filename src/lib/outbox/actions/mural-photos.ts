import { getMural, uploadPhoto } from "@/lib/api/generated/sdk.gen";
import type { MuralDetail, Photo } from "@/lib/api/generated/types.gen";
import { getUploadOptions } from "@/lib/api/upload-options";
import { addLocalPhoto } from "@/lib/cache/photo-cache";
import { getDocumentUrl } from "@/lib/cache/usePhotoUri";
import { getItemFilePath } from "@/lib/outbox/outbox-storage";
import type { OutboxItem, SendContext } from "@/lib/outbox/outbox-types";

const PROCESSING_POLL_INTERVAL_MS = 700;
const MAX_PROCESSING_POLLS = 15;

export type QueuedPhoto = { id: string; width: number; height: number };

/** A resized JPEG and its thumbnail, as local files. */
export type LocalPhoto = QueuedPhoto & { uri: string; thumbnailUri: string };

const getPhotoFileName = (photoId: string) => `${photoId}.jpg`;

export const getThumbnailFileName = (photoId: string): string => `${photoId}-thumbnail.jpg`;

/** Splits photos into the part for a payload and the `files` of `enqueueWrite`. */
export const preparePhotos = (localPhotos: LocalPhoto[]) => ({
  photos: localPhotos.map(({ id, width, height }): QueuedPhoto => ({ id, width, height })),
  files: Object.fromEntries(
    localPhotos.flatMap(({ id, uri, thumbnailUri }) => [
      [getPhotoFileName(id), uri],
      [getThumbnailFileName(id), thumbnailUri],
    ]),
  ),
});

/** Shows a photo that waits in the outbox as if the API had returned it. */
export const toPendingPhoto = (item: OutboxItem, photo: QueuedPhoto): Photo => ({
  ...photo,
  url: getDocumentUrl(getItemFilePath(item, getPhotoFileName(photo.id))),
  thumbnail_url: getDocumentUrl(getItemFilePath(item, getThumbnailFileName(photo.id))),
  blurhash: "",
  upload_state: "pending",
});

/** Uploads each photo that no earlier attempt has delivered. */
export const uploadMuralPhotos = async (
  muralId: string,
  photos: QueuedPhoto[],
  { runStep, getFile, setProgress }: SendContext,
): Promise<void> => {
  for (const [index, { id }] of photos.entries()) {
    await runStep(`photo:${id}`, async () =>
      uploadPhoto({
        path: { mural_id: muralId },
        body: { id, file: await getFile(getPhotoFileName(id)) },
        ...getUploadOptions((fraction) => setProgress((index + fraction) / photos.length)),
      }),
    );
    setProgress((index + 1) / photos.length);
  }
};

const getIsProcessing = ({ photos, published_at }: MuralDetail): boolean => {
  const states = photos.map(({ upload_state }) => upload_state);
  // The server publishes a mural in the transaction after the one that completes its last photo.
  return states.includes("pending") || (published_at === null && !states.includes("failed"));
};

/** Fetches a mural once its photos are processed, or after about 10 s if the server is behind. */
export const fetchProcessedMural = async (muralId: string): Promise<MuralDetail> => {
  for (let pollCount = 1; ; pollCount += 1) {
    const { data } = await getMural({ path: { mural_id: muralId } });
    if (!getIsProcessing(data) || pollCount === MAX_PROCESSING_POLLS) return data;
    await new Promise((resolve) => setTimeout(resolve, PROCESSING_POLL_INTERVAL_MS));
  }
};

/** Caches the uploaded files under their URLs, which answer only once the server has processed them. */
export const cacheUploadedPhotos = async (
  photos: Photo[],
  { getFileUri }: SendContext,
): Promise<void> => {
  for (const { id, url, thumbnail_url } of photos) {
    const uri = await getFileUri(getPhotoFileName(id));
    const thumbnailUri = await getFileUri(getThumbnailFileName(id));
    if (uri) await addLocalPhoto(url, uri, "full");
    if (thumbnailUri) await addLocalPhoto(thumbnail_url, thumbnailUri, "thumbnail");
  }
};
