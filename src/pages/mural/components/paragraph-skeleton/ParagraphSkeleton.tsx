import { Column } from "@/shared/ui/column/Column";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";

export const ParagraphSkeleton = () => (
  <Column gap="sm">
    <Skeleton height={14} />
    <Skeleton width="92%" height={14} />
    <Skeleton width="54%" height={14} />
  </Column>
);
