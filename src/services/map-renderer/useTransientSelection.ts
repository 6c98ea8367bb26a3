import { useEffect, useState } from "react";
import { Platform } from "react-native";

/** Long enough for both values of `selected` to be mounted, and shorter than a second tap. */
const SELECTION_DURATION_MS = 100;

/**
 * iOS selects a pressed marker, and replays its later deselection or removal as a press on the
 * map (`didDeselectAnnotation` in MLRNMapView.m). Deselecting through the `selected` prop does not.
 */
export const useTransientSelection = () => {
  const [isSelected, setIsSelected] = useState(false);

  useEffect(() => {
    if (!isSelected) return;
    const timer = setTimeout(() => setIsSelected(false), SELECTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSelected]);

  return { isSelected, selectMarker: () => setIsSelected(Platform.OS === "ios") };
};
