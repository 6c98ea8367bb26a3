import { useTranslation } from "react-i18next";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { Photo } from "@/shared/ui/photo/Photo";
import { Row } from "@/shared/ui/row/Row";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { controlHeight, radius } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type ThumbnailStripProps = {
  photos: MuralDetail["photos"];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

export const ThumbnailStrip = ({ photos, selectedIndex, onSelect }: ThumbnailStripProps) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row justify="center">
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t("mural.photos.position", { current: index + 1, total: photos.length })}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.frame, index === selectedIndex && styles.selected]}
        >
          <Photo photo={photo} style={styles.photo} />
        </Touchable>
      ))}
    </Row>
  );
};

const useStyles = createThemedStyles((colors) => ({
  frame: { borderWidth: 2, borderRadius: radius.control, borderColor: colors.scrim },
  selected: { borderColor: colors.accent },
  photo: { width: controlHeight.regular, height: controlHeight.regular },
}));
