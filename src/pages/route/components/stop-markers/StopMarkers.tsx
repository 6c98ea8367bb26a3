import { useTranslation } from "react-i18next";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { selectNumberedStops } from "@/pages/route/components/stop-markers/select-numbered-stops";
import type { MapRegion } from "@/shared/map/camera";
import { StopDot } from "@/shared/map/stop-dot/StopDot";
import { StopMarker } from "@/shared/map/stop-marker/StopMarker";

type StopMarkersProps = {
  stops: MuralSummary[];
  visitedStops?: MuralSummary[];
  isCompact?: boolean;
  /** With it, a stop that would cover an earlier one is a dot until the user zooms in. */
  region?: MapRegion;
  onPress?: (stop: MuralSummary) => void;
};

export const StopMarkers = ({
  stops,
  visitedStops = [],
  isCompact,
  region,
  onPress,
}: StopMarkersProps) => {
  const { t } = useTranslation();
  const numberedStops = region ? selectNumberedStops(stops, region) : stops;

  return stops.map((stop, index) => {
    const label = t("route.stop", { number: index + 1, title: stop.title });
    if (!numberedStops.includes(stop))
      return <StopDot key={stop.id} position={stop} label={label} />;
    return (
      <StopMarker
        key={stop.id}
        position={stop}
        number={index + 1}
        isCompact={isCompact}
        isVisited={visitedStops.includes(stop)}
        label={label}
        onPress={onPress && (() => onPress(stop))}
      />
    );
  });
};
