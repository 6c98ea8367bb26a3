import type { ImagePickerAsset } from "expo-image-picker";
import { createId } from "@/lib/api/create-id";
import { resolvePhotoUri } from "@/lib/cache/usePhotoUri";
import { removeTemporaryImage } from "@/lib/images/remove-temporary-image";
import { renderImage, saveResizedImage } from "@/lib/images/resize-image";
import type { LocalPhoto } from "@/lib/outbox/actions/mural-photos";
import type { FormPhoto } from "@/pages/upload/form/mural-form";
import { readExifPosition } from "@/pages/upload/photos/exif-position";

const PHOTO_EDGE_PX = 2048;
const THUMBNAIL_EDGE_PX = 400;

/** Converts a picked image, HEIC included, to an upload and a thumbnail. Neither keeps the EXIF. */
export const preparePhoto = async (asset: ImagePickerAsset): Promise<FormPhoto> => {
  // The picker's dimensions can be 0 or ignore the orientation, so the decoded image decides.
  const original = await renderImage(asset.uri);
  try {
    const { uri, width, height } = await saveResizedImage(original, PHOTO_EDGE_PX, asset.mimeType);
    const thumbnail = await saveResizedImage(original, THUMBNAIL_EDGE_PX, asset.mimeType);
    const position = readExifPosition(asset.exif);
    return { id: createId(), url: uri, thumbnail_url: thumbnail.uri, width, height, position };
  } finally {
    // A decoded 48 megapixel photo holds about 190 MB of native memory.
    original.release();
    await removeTemporaryImage(asset.uri);
  }
};

/** Resolves a prepared photo to the files that the outbox copies. */
export const toLocalPhoto = async (photo: FormPhoto): Promise<LocalPhoto> => {
  const { id, width, height } = photo;
  const uri = await resolvePhotoUri(photo.url);
  const thumbnailUri = await resolvePhotoUri(photo.thumbnail_url);
  if (!uri || !thumbnailUri) throw new Error(`The files of photo ${id} do not exist.`);
  return { id, width, height, uri, thumbnailUri };
};
