import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import SprayCan from "lucide-react-native/icons/spray-can";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { PhotoPreview } from "@/pages/upload/components/photo-preview/PhotoPreview";
import { PhotoSlot } from "@/pages/upload/components/photo-slot/PhotoSlot";
import { PhotoStrip } from "@/pages/upload/components/photo-strip/PhotoStrip";
import { PhotoThumbnail } from "@/pages/upload/components/photo-thumbnail/PhotoThumbnail";
import { usePhotoList } from "@/pages/upload/components/photos-field/usePhotoList";
import type { FormPhoto } from "@/pages/upload/form/mural-form";
import type { PhotoImport } from "@/pages/upload/hooks/usePhotoImport";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Field } from "@/shared/ui/field/Field";
import { Row } from "@/shared/ui/row/Row";
import { StateIllustration } from "@/shared/ui/states/StateIllustration";
import { Text } from "@/shared/ui/text/Text";
import { radius } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

/** Leaves the buttons in view on a short screen. */
const PREVIEW_HEIGHT_FRACTION = 0.32;

export const PhotosField = ({ photoImport }: { photoImport: PhotoImport }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const previewHeight = Math.round(useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION);
  const { pendingCount, errorMessage, addPhotos, clearError } = photoImport;
  const { photos, selectedPhoto, error, setPhotos, setSelectedId, movePhoto, removePhoto } =
    usePhotoList();
  const emptyText = t(pendingCount > 0 ? "upload.photos.preparing" : "upload.photos.empty");

  const handleRemove = (photo: FormPhoto) => {
    removePhoto(photo);
    clearError();
  };

  const renderPhoto = (photo: FormPhoto, index: number) => (
    <PhotoThumbnail
      photo={photo}
      index={index}
      photoCount={photos.length}
      isSelected={photo.id === selectedPhoto?.id}
      onSelect={() => setSelectedId(photo.id)}
      onMove={(toIndex) => movePhoto(photo, toIndex)}
      onRemove={() => handleRemove(photo)}
    />
  );

  return (
    <Column gap="md">
      <View style={[styles.preview, { height: previewHeight }]}>
        {selectedPhoto ? (
          <PhotoPreview
            photo={selectedPhoto}
            isCover={selectedPhoto === photos[0]}
            onMakeCover={() => movePhoto(selectedPhoto, 0)}
            onRemove={() => handleRemove(selectedPhoto)}
          />
        ) : (
          <PhotoSlot action={{ label: emptyText, onPress: () => addPhotos("camera") }}>
            <StateIllustration icon={SprayCan} />
            <Text variant="mono" color="textSecondary" isCentered>
              {emptyText}
            </Text>
          </PhotoSlot>
        )}
      </View>
      <Field error={errorMessage ?? error}>
        <PhotoStrip
          photos={photos}
          pendingCount={pendingCount}
          renderPhoto={renderPhoto}
          onReorder={setPhotos}
          onAdd={() => addPhotos("gallery")}
        />
      </Field>
      <Row align="stretch" shouldWrap>
        <Button
          isFlexible
          icon={Camera}
          label={t("upload.photos.camera")}
          onPress={() => addPhotos("camera")}
        />
        <Button
          isFlexible
          icon={Images}
          label={t("upload.photos.gallery")}
          onPress={() => addPhotos("gallery")}
        />
      </Row>
    </Column>
  );
};

const useStyles = createThemedStyles((colors) => ({
  preview: {
    borderRadius: radius.control,
    overflow: "hidden",
    backgroundColor: colors.surface,
  },
}));
