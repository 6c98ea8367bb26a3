import { useTranslation } from "react-i18next";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import type { MapRegion } from "@/shared/map/camera";
import { omitOverlapping } from "@/shared/map/overlap";
import { StopDot } from "@/shared/map/stop-dot/StopDot";
import { StopMarker } from "@/shared/map/stop-marker/StopMarker";

type StopMarkersProps = {
  stops: MuralSummary[];
  visitedStops?: MuralSummary[];
  isCompact?: boolean;
  /** With it, a stop that would cover an earlier one is a dot until the user zooms in. */
  region?: MapRegion;
  /** Keeps its number whichever stop it covers. */
  priorityStop?: MuralSummary;
  onPress?: (stop: MuralSummary) => void;
};

/** Badges closer than this cover each other's number. */
const BADGE_SPACING_POINTS = { regular: 24, compact: 20 };

export const StopMarkers = ({
  stops,
  visitedStops = [],
  isCompact,
  region,
  priorityStop,
  onPress,
}: StopMarkersProps) => {
  const { t } = useTranslation();
  const rankedStops = priorityStop ? [priorityStop, ...stops] : stops;
  const spacing = BADGE_SPACING_POINTS[isCompact ? "compact" : "regular"];
  const numberedStops = region ? omitOverlapping(rankedStops, region, spacing) : stops;

  return stops.map((stop, index) => {
    const label = t("route.stop", { number: index + 1, title: stop.title });
    const isVisited = visitedStops.includes(stop);
    if (!numberedStops.includes(stop))
      return <StopDot key={stop.id} position={stop} label={label} isVisited={isVisited} />;
    return (
      <StopMarker
        key={stop.id}
        position={stop}
        number={index + 1}
        isCompact={isCompact}
        isVisited={isVisited}
        label={label}
        onPress={onPress && (() => onPress(stop))}
      />
    );
  });
};
