import { useCardStyles } from "@/pages/moderation/components/queue-card/useCardStyles";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { controlHeight } from "@/theme/scales";

const TITLE_WIDTHS = ["70%", "50%"] as const;

export const QueueSkeleton = () => {
  const styles = useCardStyles();

  return TITLE_WIDTHS.map((width) => (
    <Column key={width} gap="md" style={[styles.card, styles.margins]}>
      <Skeleton width="40%" height={12} />
      <Row gap="md" align="flex-start">
        <Skeleton width={104} height={104} />
        <Column gap="md" isFlexible>
          <Skeleton width={width} height={18} />
          <Skeleton width="80%" height={12} />
        </Column>
      </Row>
      <Skeleton width="35%" height={controlHeight.chip} />
      <Skeleton height={controlHeight.regular} />
    </Column>
  ));
};
