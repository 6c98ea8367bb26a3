import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { calculateDistance } from "@/lib/geo/coordinates";
import { useLastAreaStore } from "@/lib/geo/last-area-store";
import { requestUserPosition, useLocationStore } from "@/lib/geo/user-location";
import { findOpeningCamera } from "@/pages/map/opening-camera";
import { clearLinkParams } from "@/shared/filters/clear-link-params";
import { type MapCamera, type MapRegion, ZOOM } from "@/shared/map/camera";
import type { MapHandle } from "@/shared/map/map-view/MapView";

const isSameView = (first: MapRegion, second: MapRegion) =>
  calculateDistance(first.center, second.center) < 1 && Math.abs(first.zoom - second.zoom) < 0.01;

/**
 * Chooses where the map opens, follows `requestedCamera`, and remembers the last area.
 * `openingCamera` stays undefined until the tab is first shown, so a deep link loads no map.
 */
export const useMapCamera = (requestedCamera: MapCamera | undefined) => {
  const isFocused = useIsFocused();
  const mapRef = useRef<MapHandle>(null);
  const firstRegionRef = useRef<MapRegion>(null);
  const hasMovedRef = useRef(false);
  const [openingCamera, setOpeningCamera] = useState<MapCamera>();
  const [region, setRegion] = useState<MapRegion>();

  const moveCamera = (camera: MapCamera) => mapRef.current?.moveCamera(camera);

  const openMap = useEffectEvent(async (camera: MapCamera) => {
    setOpeningCamera(camera);
    const { permission, position } = useLocationStore.getState();
    if (position || permission === "denied") return;
    // The first launch asks for the permission here. A late fix never interrupts the user's pan.
    const center = await requestUserPosition();
    if (center && !hasMovedRef.current) moveCamera({ center, zoom: ZOOM.neighbourhood });
  });

  const shouldOpen = isFocused && !openingCamera && !requestedCamera;
  useEffect(() => {
    if (!shouldOpen) return;
    let isCurrent = true;
    findOpeningCamera().then((camera) => {
      if (isCurrent) openMap(camera);
    });
    return () => {
      isCurrent = false;
    };
  }, [shouldOpen]);

  const applyRequestedCamera = useEffectEvent(() => {
    if (!requestedCamera) return;
    hasMovedRef.current = true;
    if (openingCamera) moveCamera(requestedCamera);
    else setOpeningCamera(requestedCamera);
    clearLinkParams(["lat", "lng", "zoom", "bbox"]);
  });

  const hasRequest = isFocused && !!requestedCamera;
  useEffect(() => {
    if (hasRequest) applyRequestedCamera();
  }, [hasRequest]);

  const handleRegionChange = (nextRegion: MapRegion) => {
    firstRegionRef.current ??= nextRegion;
    hasMovedRef.current ||= !isSameView(firstRegionRef.current, nextRegion);
    const visibleArea = { center: nextRegion.center, zoom: nextRegion.zoom };
    // An unmoved opening view is not stored, so that a home city chosen later still applies.
    useLastAreaStore.setState({ visibleArea, ...(hasMovedRef.current && { area: visibleArea }) });
    setRegion(nextRegion);
  };

  return { mapRef, openingCamera, region, moveCamera, handleRegionChange };
};
