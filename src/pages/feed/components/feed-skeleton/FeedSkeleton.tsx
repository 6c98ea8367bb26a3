import { StyleSheet, View } from "react-native";
import { POST_PHOTO_MIN_HEIGHT } from "@/pages/feed/components/post-photo/PostPhoto";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { screenMargin, spacing } from "@/theme/scales";

const PostSkeleton = () => (
  <View>
    <Row style={styles.line}>
      <Skeleton width={32} height={32} isRound />
      <Skeleton width="45%" height={14} />
    </Row>
    <Skeleton height={POST_PHOTO_MIN_HEIGHT} />
    <Column gap="sm" style={styles.line}>
      <Skeleton width="50%" height={18} />
      <Skeleton width="35%" height={12} />
    </Column>
  </View>
);

export const FeedSkeleton = () => (
  <View style={[StyleSheet.absoluteFill, styles.posts]}>
    <PostSkeleton />
    <PostSkeleton />
  </View>
);

const styles = StyleSheet.create({
  posts: { gap: spacing.sm, overflow: "hidden" },
  line: { paddingHorizontal: screenMargin, paddingVertical: spacing.sm + 2 },
});
