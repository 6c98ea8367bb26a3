import { useTranslation } from "react-i18next";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { StopMarker } from "@/shared/map/stop-marker/StopMarker";

type StopMarkersProps = {
  stops: MuralSummary[];
  visitedStops?: MuralSummary[];
  isCompact?: boolean;
  onPress?: (stop: MuralSummary) => void;
};

export const StopMarkers = ({ stops, visitedStops = [], isCompact, onPress }: StopMarkersProps) => {
  const { t } = useTranslation();

  return stops.map((stop, index) => (
    <StopMarker
      key={stop.id}
      position={stop}
      number={index + 1}
      isCompact={isCompact}
      isVisited={visitedStops.includes(stop)}
      label={t("route.stop", { number: index + 1, title: stop.title })}
      onPress={onPress && (() => onPress(stop))}
    />
  ));
};
