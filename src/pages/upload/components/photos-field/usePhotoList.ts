import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import type { FormPhoto, MuralFormValues } from "@/pages/upload/form/mural-form";

/** The form's photos, their order, and the one shown large. */
export const usePhotoList = () => {
  const { t } = useTranslation();
  const { field, fieldState } = useController<MuralFormValues, "photos">({
    name: "photos",
    rules: { validate: (photos) => photos.length > 0 || t("upload.photos.required") },
  });
  const { value: photos, onChange: setPhotos } = field;
  const [selectedId, setSelectedId] = useState<string>();
  const listOtherPhotos = (photo: FormPhoto) => photos.filter(({ id }) => id !== photo.id);

  const movePhoto = (photo: FormPhoto, toIndex: number) => {
    const otherPhotos = listOtherPhotos(photo);
    setPhotos([...otherPhotos.slice(0, toIndex), photo, ...otherPhotos.slice(toIndex)]);
    AccessibilityInfo.announceForAccessibility(t("upload.photos.moved", { number: toIndex + 1 }));
  };

  return {
    photos,
    selectedPhoto: photos.find(({ id }) => id === selectedId) ?? photos[0],
    error: fieldState.error?.message,
    setPhotos,
    setSelectedId,
    movePhoto,
    removePhoto: (photo: FormPhoto) => setPhotos(listOtherPhotos(photo)),
  };
};
