import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { i18n } from "@/lib/i18n/i18n";
import { renderImage, saveResizedImage } from "@/lib/images/resize-image";
import { getServices } from "@/services/provider";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";

const UPLOAD_EDGE_PX = 800;
const pickerOptions: ImagePickerOptions = { allowsEditing: true, aspect: [1, 1] };

const requestCamera = async (): Promise<boolean> => {
  if ((await requestCameraPermissionsAsync()).granted) return true;
  const shouldOpenSettings = await confirmAction({
    title: i18n.t("upload.sources.camera.deniedTitle"),
    message: i18n.t("settings.profile.cameraDeniedMessage"),
    confirmLabel: i18n.t("common.openSettings"),
    cancelLabel: i18n.t("common.notNow"),
  });
  if (shouldOpenSettings) getServices().systemSettings.openAppSettings();
  return false;
};

/** Resolves to the URI of a small image, or to null if the user cancels or denies the camera. */
export const pickAvatar = async (source: "camera" | "library"): Promise<string | null> => {
  if (source === "camera" && !(await requestCamera())) return null;
  const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker(pickerOptions)).assets?.[0];
  if (!asset) return null;
  const image = await renderImage(asset.uri);
  try {
    return (await saveResizedImage(image, UPLOAD_EDGE_PX, asset.mimeType)).uri;
  } finally {
    image.release();
  }
};
