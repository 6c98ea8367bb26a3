import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { FormPhoto } from "@/pages/upload/form/mural-form";
import { Photo } from "@/shared/ui/photo/Photo";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { radius } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type PhotoThumbnailProps = {
  photo: FormPhoto;
  index: number;
  photoCount: number;
  isSelected: boolean;
  onSelect: () => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
};

/** A draggable photo. Screen readers reorder and remove it through its actions. */
export const PhotoThumbnail = ({
  photo,
  index,
  photoCount,
  isSelected,
  onSelect,
  onMove,
  onRemove,
}: PhotoThumbnailProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const actions = (
    [
      { name: "moveEarlier", isAvailable: index > 0, onActivate: () => onMove(index - 1) },
      {
        name: "moveLater",
        isAvailable: index < photoCount - 1,
        onActivate: () => onMove(index + 1),
      },
      { name: "remove", isAvailable: true, onActivate: onRemove },
    ] as const
  ).filter(({ isAvailable }) => isAvailable);

  return (
    <Touchable
      aria-label={t("upload.photos.photo", { number: index + 1, total: photoCount })}
      isSelected={isSelected}
      onPress={onSelect}
      accessibilityActions={actions.map(({ name }) => ({
        name,
        label: t(`upload.photos.${name}`),
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.onActivate()
      }
      style={styles.thumbnail}
    >
      <Photo photo={photo} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, isSelected && styles.selection]} />
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    aspectRatio: 1,
    borderRadius: radius.control,
    overflow: "hidden",
    backgroundColor: colors.surfaceRaised,
  },
  selection: { borderWidth: 2, borderColor: colors.accent },
}));
