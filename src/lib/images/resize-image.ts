import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

type Size = { width: number; height: number };

const QUALITY = 0.85;
const MIME_TYPES_WITH_ALPHA = ["image/gif", "image/png", "image/webp"];

/** Decodes `source`, HEIC included, and applies `sizes` in order. The caller must release the result. */
export const renderImage = async (
  source: string | ImageRef,
  sizes: Size[] = [],
): Promise<ImageRef> => {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const size of sizes) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
};

/** Android scales bilinearly, which aliases when one step more than halves the image. */
const listResizeSteps = ({ width, height }: Size, maxEdgePx: number): Size[] => {
  const finalScale = Math.min(1, maxEdgePx / Math.max(width, height));
  const scales: number[] = [];
  for (let scale = 1 / 2; scale > finalScale; scale /= 2) scales.push(scale);
  return [...scales, finalScale].map((scale) => ({
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  }));
};

/** Reads the alpha flag of the VP8X chunk, which libwebp sets only if a pixel is not opaque. */
const getHasTransparency = (webpBase64: string): boolean => {
  const header = atob(webpBase64.slice(0, 28));
  return header.slice(12, 16) === "VP8X" && (header.charCodeAt(20) & 0x10) !== 0;
};

const saveImage = async (image: ImageRef, sourceMimeType = "") => {
  // Android's JPEG encoder turns transparent pixels black, and the module cannot fill them.
  // The server puts them on white before it encodes its JPEG.
  if (MIME_TYPES_WITH_ALPHA.includes(sourceMimeType)) {
    const options = { format: SaveFormat.WEBP, compress: QUALITY, base64: true };
    const { base64 = "", ...webp } = await image.saveAsync(options);
    if (getHasTransparency(base64)) return webp;
  }
  return image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
};

/**
 * Saves an image that fits in `maxEdgePx`, without upscaling or EXIF. It is a JPEG, or a WebP if
 * it has transparent pixels.
 */
export const saveResizedImage = async (
  source: ImageRef,
  maxEdgePx: number,
  sourceMimeType?: string,
) => {
  const image = await renderImage(source, listResizeSteps(source, maxEdgePx));
  try {
    return await saveImage(image, sourceMimeType);
  } finally {
    image.release();
  }
};
