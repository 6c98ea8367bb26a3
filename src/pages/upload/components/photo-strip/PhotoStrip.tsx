import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";
import { PhotoSlot } from "@/pages/upload/components/photo-slot/PhotoSlot";
import { type FormPhoto, MURAL_LIMITS } from "@/pages/upload/form/mural-form";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { spacing } from "@/theme/scales";
import { useTheme } from "@/theme/useTheme";

type PhotoStripProps = {
  photos: FormPhoto[];
  /** Photos that are being resized. */
  pendingCount: number;
  renderPhoto: (photo: FormPhoto, index: number) => ReactElement;
  onReorder: (photos: FormPhoto[]) => void;
  onAdd: () => void;
};

const SLOT_INDEXES = Array.from({ length: MURAL_LIMITS.photoCount }, (_, index) => index);

/** One row of slots, with the draggable photos laid over the first ones. */
export const PhotoStrip = ({
  photos,
  pendingCount,
  renderPhoto,
  onReorder,
  onAdd,
}: PhotoStripProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const firstFreeIndex = photos.length + pendingCount;

  const renderSlot = (index: number) => {
    if (index < photos.length) return null;
    if (index === firstFreeIndex) {
      return (
        <PhotoSlot action={{ label: t("upload.photos.add"), onPress: onAdd }}>
          <Icon icon={Plus} color="textSecondary" />
        </PhotoSlot>
      );
    }
    return (
      <PhotoSlot>
        {index < firstFreeIndex && (
          <ActivityIndicator aria-label={t("upload.photos.preparing")} color={colors.accent} />
        )}
      </PhotoSlot>
    );
  };

  return (
    <View>
      <View style={StyleSheet.absoluteFill}>
        <Sortable.Grid
          columns={MURAL_LIMITS.photoCount}
          columnGap={spacing.sm}
          data={photos}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => renderPhoto(item, index)}
          overDrag="horizontal"
          onDragStart={() => playHaptic("selection")}
          onOrderChange={() => playHaptic("reorder")}
          onDragEnd={({ data }) => onReorder(data)}
        />
      </View>
      <Row pointerEvents="box-none">
        {SLOT_INDEXES.map((index) => (
          <View key={index} pointerEvents="box-none" style={styles.cell}>
            {renderSlot(index)}
          </View>
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({ cell: { flex: 1, aspectRatio: 1 } });
