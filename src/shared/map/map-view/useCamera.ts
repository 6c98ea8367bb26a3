import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import type { RendererHandle } from "@/services/map-renderer/types";
import { type MapCamera, toRendererCamera } from "@/shared/map/camera";

const MOVE_DURATION_MS = 500;

/** Follows changes in the value of `camera`, and holds a move until the renderer accepts it. */
export const useCamera = (camera: MapCamera) => {
  const rendererRef = useRef<RendererHandle>(null);
  const [initialCamera] = useState(() => toRendererCamera(camera));
  const isLoadedRef = useRef(false);
  const pendingCameraRef = useRef<MapCamera>(null);
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;

  const moveCamera = (target: MapCamera) => {
    if (isLoadedRef.current) rendererRef.current?.moveCamera(toRendererCamera(target), durationMs);
    else pendingCameraRef.current = target;
  };

  const handleStyleLoad = () => {
    isLoadedRef.current = true;
    if (pendingCameraRef.current)
      rendererRef.current?.moveCamera(toRendererCamera(pendingCameraRef.current), 0);
    pendingCameraRef.current = null;
  };

  const cameraKey = JSON.stringify(camera);
  const appliedKeyRef = useRef(cameraKey);
  const applyCamera = useEffectEvent(() => moveCamera(camera));
  useEffect(() => {
    if (appliedKeyRef.current !== cameraKey) applyCamera();
    appliedKeyRef.current = cameraKey;
  }, [cameraKey]);

  return { rendererRef, initialCamera, moveCamera, handleStyleLoad };
};
