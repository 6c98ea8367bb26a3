import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { i18n } from "@/lib/i18n/i18n";
import { getServices } from "@/services/provider";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";

const UPLOAD_WIDTH_PX = 800;
const JPEG_QUALITY = 0.85;
const pickerOptions: ImagePickerOptions = { allowsEditing: true, aspect: [1, 1] };

const requestCamera = async (): Promise<boolean> => {
  if ((await requestCameraPermissionsAsync()).granted) return true;
  const shouldOpenSettings = await confirmAction({
    title: i18n.t("settings.profile.cameraDeniedTitle"),
    message: i18n.t("settings.profile.cameraDeniedMessage"),
    confirmLabel: i18n.t("common.openSettings"),
    cancelLabel: i18n.t("common.notNow"),
  });
  if (shouldOpenSettings) getServices().systemSettings.openAppSettings();
  return false;
};

/** Resolves to the URI of a small JPEG, or to null if the user cancels or denies the camera. */
export const pickAvatar = async (source: "camera" | "library"): Promise<string | null> => {
  if (source === "camera" && !(await requestCamera())) return null;
  const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker(pickerOptions)).assets?.[0];
  if (!asset) return null;
  const context = ImageManipulator.manipulate(asset.uri);
  if (asset.width > UPLOAD_WIDTH_PX) context.resize({ width: UPLOAD_WIDTH_PX });
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
};
