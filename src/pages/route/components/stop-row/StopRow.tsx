import type { ComponentProps } from "react";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { MuralRow } from "@/shared/cards/mural-row/MuralRow";
import { useArtistName } from "@/shared/cards/mural-text";
import { StopBadge, type StopBadgeProps } from "@/shared/map/stop-badge/StopBadge";

type StopRowProps = Omit<ComponentProps<typeof MuralRow>, "mural" | "leading"> &
  StopBadgeProps & { stop: MuralSummary };

export const StopRow = ({ stop, number, isVisited, detail, ...props }: StopRowProps) => {
  const artistName = useArtistName(stop);

  return (
    <MuralRow
      {...props}
      mural={stop}
      detail={detail ?? artistName}
      leading={<StopBadge number={number} isVisited={isVisited} />}
    />
  );
};
