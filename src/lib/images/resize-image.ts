import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.85;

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

/** Saves a JPEG that fits in `maxEdgePx`, without upscaling or EXIF. */
export const saveResizedJpeg = async (source: ImageRef, maxEdgePx: number) => {
  const scale = Math.min(1, maxEdgePx / Math.max(source.width, source.height));
  const scaleEdge = (edgePx: number) => Math.max(1, Math.round(edgePx * scale));
  const size = { width: scaleEdge(source.width), height: scaleEdge(source.height) };
  const image = await renderImage(source, size);
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image.release();
  }
};
