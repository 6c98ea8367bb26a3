import { StyleSheet, View } from "react-native";
import { PHOTO_ASPECT_RATIO } from "@/pages/feed/components/mural-post/MuralPost";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { screenMargin, spacing } from "@/theme/scales";

export const FeedSkeleton = () => (
  <View>
    <Row style={styles.line}>
      <Skeleton width={32} height={32} isRound />
      <Skeleton width="45%" height={14} />
    </Row>
    <Skeleton aspectRatio={PHOTO_ASPECT_RATIO} />
    <Column gap="sm" style={styles.line}>
      <Skeleton width="50%" height={18} />
      <Skeleton width="35%" height={12} />
    </Column>
  </View>
);

const styles = StyleSheet.create({
  line: { paddingHorizontal: screenMargin, paddingVertical: spacing.sm + 2 },
});
