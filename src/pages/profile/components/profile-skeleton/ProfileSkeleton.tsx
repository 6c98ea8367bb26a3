import { StyleSheet, View } from "react-native";
import { COVER_HEIGHT } from "@/pages/profile/components/profile-cover/ProfileCover";
import { MuralGridSkeleton } from "@/shared/cards/mural-grid/MuralGridSkeleton";
import { Column } from "@/shared/ui/column/Column";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { screenMargin, spacing } from "@/theme/scales";

export const ProfileSkeleton = () => (
  <View>
    <Skeleton height={COVER_HEIGHT} />
    <Column gap="lg" style={styles.body}>
      <Skeleton width={80} height={80} isRound />
      <Skeleton width="50%" height={28} />
      <Skeleton width="25%" height={12} />
      <Skeleton width="85%" height={14} />
      <Skeleton width="70%" height={40} />
    </Column>
    <MuralGridSkeleton isPhotoOnly />
  </View>
);

const styles = StyleSheet.create({
  body: { marginTop: -spacing.xxl, paddingHorizontal: screenMargin, paddingBottom: 72 },
});
