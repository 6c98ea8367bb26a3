import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { i18n } from "@/lib/i18n/i18n";
import type { PhotoSource } from "@/pages/upload/photos/pick-photos";
import { showDialog } from "@/shared/ui/dialog/dialog-store";
import { PermissionDeniedState } from "@/shared/ui/states/PermissionDeniedState";

/** Explains a denied permission, and resolves to the other source if the user chooses it. */
export const explainDenial = (source: PhotoSource): Promise<PhotoSource | undefined> =>
  showDialog<PhotoSource>(undefined, (close) => (
    <PermissionDeniedState
      icon={source === "camera" ? Camera : Images}
      title={i18n.t(`upload.sources.${source}.deniedTitle`)}
      message={i18n.t(`upload.sources.${source}.deniedMessage`)}
      alternative={{
        label: i18n.t(`upload.sources.${source}.alternative`),
        onPress: () => close(source === "camera" ? "gallery" : "camera"),
      }}
    />
  ));
