import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.85;
const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;
const MIME_TYPES_WITH_ALPHA = ["image/gif", "image/png", "image/webp"];

/** Decodes `source`, HEIC included. The caller must release the result. */
export const renderImage = async (
  source: string | ImageRef,
  size?: { width: number; height: number },
) => {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
};

const saveImage = async (image: ImageRef, sourceMimeType = "") => {
  // Android's JPEG encoder turns transparent pixels black. The server puts them on white.
  if (MIME_TYPES_WITH_ALPHA.includes(sourceMimeType)) {
    const { base64 = "", ...png } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
    if (base64.length * BYTES_PER_BASE64_CHARACTER <= MAX_UPLOAD_BYTES) return png;
  }
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
};

/**
 * Saves an image that fits in `maxEdgePx`, without upscaling or EXIF. It is a JPEG, or a PNG
 * within the upload limit if `sourceMimeType` allows transparency.
 */
export const saveResizedImage = async (
  source: ImageRef,
  maxEdgePx: number,
  sourceMimeType?: string,
) => {
  const scale = Math.min(1, maxEdgePx / Math.max(source.width, source.height));
  const scaleEdge = (edgePx: number) => Math.max(1, Math.round(edgePx * scale));
  const size = { width: scaleEdge(source.width), height: scaleEdge(source.height) };
  const image = await renderImage(source, size);
  try {
    return await saveImage(image, sourceMimeType);
  } finally {
    image.release();
  }
};
