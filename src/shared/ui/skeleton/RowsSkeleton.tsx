import { StyleSheet } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { screenMargin, spacing } from "@/theme/scales";

const TITLE_WIDTHS = ["62%", "44%", "70%", "52%", "38%", "58%"] as const;

/** Loading rows that start with a thumbnail, or with an avatar. */
export const RowsSkeleton = ({ hasAvatar }: { hasAvatar?: boolean }) => {
  const imageSize = hasAvatar ? 40 : 56;

  return (
    <Column gap="lg" style={styles.rows}>
      {TITLE_WIDTHS.map((width) => (
        <Row key={width} gap="md">
          <Skeleton width={imageSize} height={imageSize} isRound={hasAvatar} />
          <Column gap="sm" isFlexible>
            <Skeleton width={width} height={14} />
            <Skeleton width="30%" height={10} />
          </Column>
        </Row>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  rows: { paddingHorizontal: screenMargin, paddingVertical: spacing.sm },
});
