import { pressButton } from "@dev/testing/interactions";
import { ImageManipulator, type SaveOptions } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

type Size = { width: number; height: number };

type FakeImage = Size & { isTransparent: boolean };

/** The start of a WebP file's extended header, whose last byte holds the alpha flag. */
const encodeWebpHeader = (isTransparent: boolean) =>
  btoa(`RIFF....WEBPVP8X....${isTransparent ? "\x30" : "\x20"}`);

/** Decodes a URI with `<width>x<height>`, and `transparent` if it is. Fails on any other URI. */
const decodeUri = (uri: string): FakeImage => {
  const [, width, height] = /(\d+)x(\d+)/.exec(uri) ?? [];
  if (!width) throw new Error(`Source ${uri} is not an image.`);
  return { width: Number(width), height: Number(height), isTransparent: /transparent/.test(uri) };
};

/** A saved file is named `<width>x<height>-<quality>.<format>`. */
const createContext = (source: string | FakeImage) => {
  const sizes: Size[] = [];
  const renderAsync = async () => {
    const image = { ...(typeof source === "string" ? decodeUri(source) : source), ...sizes.at(-1) };
    const { width, height, isTransparent } = image;
    const saveAsync = async ({ format, compress, base64 }: SaveOptions) => ({
      width,
      height,
      uri: `file:///cache/ImageManipulator/${width}x${height}-${compress}.${format}`,
      ...(base64 && { base64: encodeWebpHeader(isTransparent) }),
    });
    return { ...image, release: () => {}, saveAsync };
  };
  return { resize: (size: Size) => sizes.push(size), release: () => {}, renderAsync };
};

export const buildAsset = (
  overrides: Partial<ImagePicker.ImagePickerAsset> = {},
): ImagePicker.ImagePickerAsset => ({
  uri: "file:///cache/ImagePicker/4000x3000.heic",
  width: 0,
  height: 0,
  ...overrides,
});

/** Makes the gallery return `assets`. The test must `jest.mock` both Expo modules. */
export const setPickedAssets = (assets: ImagePicker.ImagePickerAsset[]): void => {
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(createContext);
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(null);
};

export const addPhotos = async (assets = [buildAsset()]) => {
  setPickedAssets(assets);
  await pressButton("Gallery");
};
