import { View } from "react-native";
import { COVER_HEIGHT } from "@/pages/profile/components/profile-cover/ProfileCover";
import { MuralGridSkeleton } from "@/shared/cards/mural-grid/MuralGridSkeleton";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { controlHeight, radius, screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

export const ProfileSkeleton = () => {
  const styles = useStyles();

  return (
    <View>
      <Skeleton height={COVER_HEIGHT} />
      <Column gap="lg" style={styles.body}>
        <Row align="flex-end" justify="space-between">
          <View style={styles.avatar}>
            <Skeleton width={80} height={80} isRound />
          </View>
          <Skeleton width={158} height={controlHeight.compact} />
        </Row>
        <Skeleton width="50%" height={28} />
        <Skeleton width="25%" height={12} />
        <Skeleton width="85%" height={14} />
        <Skeleton width="70%" height={40} />
        <Skeleton height={36} />
      </Column>
      <MuralGridSkeleton isPhotoOnly />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  body: { paddingHorizontal: screenMargin, paddingBottom: spacing.md },
  avatar: {
    marginTop: -spacing.xxl - spacing.xs,
    marginLeft: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
}));
