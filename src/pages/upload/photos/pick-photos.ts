import * as ImagePicker from "expo-image-picker";

export type PhotoSource = "camera" | "gallery";

type PickResult = ImagePicker.ImagePickerAsset[] | "denied" | "failed";

// Quality 1 skips the picker's own compression: preparePhoto encodes each photo once.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: "images",
  exif: true,
  quality: 1,
};

const takePhoto = async (): Promise<PickResult> => {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return "denied";
  return (await ImagePicker.launchCameraAsync(PICKER_OPTIONS)).assets ?? [];
};

// The system picker needs no permission, so the app asks for none until a pick has failed.
const choosePhotos = async (selectionLimit: number): Promise<PickResult> => {
  try {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });
    return assets ?? [];
  } catch {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    return granted ? "failed" : "denied";
  }
};

/** Resolves to no assets if the user cancels. Some pickers ignore `selectionLimit`. */
export const pickPhotos = (source: PhotoSource, selectionLimit: number): Promise<PickResult> =>
  (source === "camera" ? takePhoto() : choosePhotos(selectionLimit)).catch(() => "failed");

/** Android may destroy the app while the camera is open, and then holds its photo for this call. */
export const recoverPickedPhotos = async (): Promise<ImagePicker.ImagePickerAsset[]> => {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  return (result && "assets" in result && result.assets) || [];
};
