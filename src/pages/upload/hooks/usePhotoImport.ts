import type { ImagePickerAsset } from "expo-image-picker";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { getErrorMessage } from "@/lib/api/error-messages";
import { type FormPhoto, MURAL_LIMITS } from "@/pages/upload/form/mural-form";
import { useMuralForm } from "@/pages/upload/hooks/useMuralForm";
import { explainDenial } from "@/pages/upload/photos/explain-denial";
import { type PhotoSource, pickPhotos } from "@/pages/upload/photos/pick-photos";
import { preparePhoto } from "@/pages/upload/photos/prepare-photo";
import { playHaptic } from "@/shared/ui/haptics/haptics";

type StorePhoto = (photo: FormPhoto) => Promise<FormPhoto>;

export type PhotoImport = ReturnType<typeof usePhotoImport>;

/** Adds photos to the form. `storePhoto` moves a photo's temporary files to lasting storage. */
export const usePhotoImport = (storePhoto: StorePhoto = async (photo) => photo) => {
  const { t } = useTranslation();
  const { getValues, setValue } = useMuralForm();
  const [pendingCount, setPendingCount] = useState(0);
  // A pick outlasts its render, whose pendingCount is stale by the time the picker closes.
  const pendingCountRef = useRef(0);
  const [errorMessage, setErrorMessage] = useState<string>();
  const limitMessage = t("upload.photos.limit", { count: MURAL_LIMITS.photoCount });

  const countRemainingPhotos = () =>
    MURAL_LIMITS.photoCount - getValues("photos").length - pendingCountRef.current;

  const changePendingCount = (difference: number) => {
    pendingCountRef.current += difference;
    setPendingCount(pendingCountRef.current);
  };

  const reportError = (message: string) => {
    setErrorMessage(message);
    playHaptic("error");
    AccessibilityInfo.announceForAccessibility(message);
  };

  const appendPhoto = (photo: FormPhoto) =>
    storePhoto(photo).then(
      (stored) => setValue("photos", [...getValues("photos"), stored], { shouldValidate: true }),
      (error) => reportError(getErrorMessage(error)),
    );

  const importAssets = async (assets: ImagePickerAsset[]) => {
    const acceptedAssets = assets.slice(0, countRemainingPhotos());
    if (acceptedAssets.length < assets.length) reportError(limitMessage);
    changePendingCount(acceptedAssets.length);
    let unreadableCount = 0;
    // One at a time, because each decoded photo takes a large share of a phone's memory.
    for (const asset of acceptedAssets) {
      const photo = await preparePhoto(asset).catch(() => null);
      if (photo) await appendPhoto(photo);
      else unreadableCount += 1;
      changePendingCount(-1);
    }
    if (unreadableCount > 0) reportError(t("upload.photos.unreadable", { count: unreadableCount }));
  };

  const addPhotos = async (source: PhotoSource): Promise<void> => {
    if (countRemainingPhotos() <= 0) return reportError(limitMessage);
    setErrorMessage(undefined);
    const result = await pickPhotos(source, countRemainingPhotos());
    if (result === "failed") return reportError(t(`upload.sources.${source}.failed`));
    if (result !== "denied") return importAssets(result);
    const otherSource = await explainDenial(source);
    if (otherSource) await addPhotos(otherSource);
  };

  const clearError = () => setErrorMessage(undefined);

  return { pendingCount, errorMessage, addPhotos, importAssets, clearError };
};
