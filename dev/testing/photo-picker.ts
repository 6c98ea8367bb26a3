import { pressButton } from "@dev/testing/interactions";
import { ImageManipulator, type SaveOptions } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

type Size = { width: number; height: number };

/** Decodes the `<width>x<height>` of a URI as that size, and fails on any other URI. */
const createContext = (source: string | Size) => {
  const [, width, height] = /(\d+)x(\d+)/.exec(String(source)) ?? [];
  let size = typeof source === "string" ? { width: Number(width), height: Number(height) } : source;
  return {
    resize: (newSize: Size) => {
      size = newSize;
    },
    release: () => {},
    renderAsync: async () => {
      if (!size.width) throw new Error(`Source ${source} is not an image.`);
      const saveAsync = async ({ format, base64 }: SaveOptions) => ({
        ...size,
        uri: `file:///cache/${size.width}x${size.height}.${format === "png" ? "png" : "jpg"}`,
        // An incompressible RGB pixel takes four base64 characters.
        ...(base64 && { base64: "AAAA".repeat(size.width * size.height) }),
      });
      return { ...size, release: () => {}, saveAsync };
    },
  };
};

export const buildAsset = (
  overrides: Partial<ImagePicker.ImagePickerAsset> = {},
): ImagePicker.ImagePickerAsset => ({
  uri: "file:///picked/4000x3000.heic",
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
