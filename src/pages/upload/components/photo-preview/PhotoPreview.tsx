import Star from "lucide-react-native/icons/star";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { FormPhoto } from "@/pages/upload/form/mural-form";
import { Chip } from "@/shared/ui/chip/Chip";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Photo } from "@/shared/ui/photo/Photo";
import { Text } from "@/shared/ui/text/Text";
import { radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type PhotoPreviewProps = {
  photo: FormPhoto;
  isCover: boolean;
  onMakeCover: () => void;
  onRemove: () => void;
};

/** Fills its parent with the selected photo and its actions. */
export const PhotoPreview = ({ photo, isCover, onMakeCover, onRemove }: PhotoPreviewProps) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <Photo photo={photo} size="large" style={StyleSheet.absoluteFill} />
      <IconButton
        variant="plain"
        isCompact
        icon={X}
        color="onScrim"
        label={t("upload.photos.remove")}
        onPress={onRemove}
        style={styles.remove}
      />
      {isCover ? (
        <View style={[styles.corner, styles.badge]}>
          <Text variant="mono" color="onFill">
            {t("upload.photos.cover")}
          </Text>
        </View>
      ) : (
        <Chip
          icon={Star}
          label={t("upload.photos.makeCover")}
          onPress={onMakeCover}
          style={styles.corner}
        />
      )}
    </>
  );
};

const useStyles = createThemedStyles((colors) => ({
  remove: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.scrim,
  },
  corner: { position: "absolute", bottom: spacing.sm, left: spacing.sm },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
}));
