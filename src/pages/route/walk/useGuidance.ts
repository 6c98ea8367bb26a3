import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { calculateBearing, calculateDistance } from "@/lib/geo/coordinates";
import { useLocationStore } from "@/lib/geo/user-location";
import { playHaptic } from "@/shared/ui/haptics/haptics";

/** A street's width, plus the error of a GPS fix between buildings. */
const ARRIVAL_RADIUS_METERS = 30;

export type Guidance = { distanceM: number; bearing: number; hasArrived: boolean };

/** Where `stop` lies from the user, or null without a position. It announces each arrival once. */
export const useGuidance = (stop: MuralSummary): Guidance | null => {
  const { t } = useTranslation();
  const position = useLocationStore((state) => state.position);
  const distanceM = position ? calculateDistance(position, stop) : Number.POSITIVE_INFINITY;
  const hasArrived = distanceM <= ARRIVAL_RADIUS_METERS;
  const announcedStopIdRef = useRef<string>(null);

  const announceArrival = useEffectEvent(() => {
    playHaptic("success");
    AccessibilityInfo.announceForAccessibility(t("walk.arrivedAt", { title: stop.title }));
  });
  useEffect(() => {
    if (!hasArrived || announcedStopIdRef.current === stop.id) return;
    announcedStopIdRef.current = stop.id;
    announceArrival();
  }, [hasArrived, stop.id]);

  return position && { distanceM, bearing: calculateBearing(position, stop), hasArrived };
};
