import {
  Camera,
  type CameraRef,
  type MapRef,
  Map as NativeMap,
} from "@maplibre/maplibre-react-native";
import { useImperativeHandle, useRef } from "react";
import type { RendererMapProps } from "@/services/map-renderer/types";
import { useStyleLoad } from "@/services/map-renderer/useStyleLoad";

export const PhoneMap = ({
  ref,
  mapStyle,
  initialCamera,
  maxZoom,
  isInteractive,
  onStyleLoad,
  onStyleError,
  onRegionChange,
  onPress,
  children,
}: RendererMapProps) => {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const { isStyleLoaded, handleStyleLoad, handleStyleError } = useStyleLoad({
    mapStyle,
    onStyleLoad,
    onStyleError,
  });

  // The call rejects if the native view has unmounted in the meantime.
  const reportRegion = () => mapRef.current?.getViewState().then(onRegionChange, () => undefined);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, duration) => {
      cameraRef.current?.setStop({ ...camera, duration, easing: duration ? "ease" : undefined });
    },
  }));

  return (
    <NativeMap
      ref={mapRef}
      testID="map"
      mapStyle={mapStyle}
      // A surface view ignores the clipping and transitions of a scrolling parent.
      androidView={isInteractive ? "surface" : "texture"}
      attribution={false}
      logo={false}
      compass={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={handleStyleLoad}
      onDidFailLoadingMap={handleStyleError}
      // The initial camera does not always emit a region event.
      onDidFinishLoadingMap={reportRegion}
      onRegionDidChange={({ nativeEvent }) => onRegionChange(nativeEvent)}
      onPress={({ nativeEvent }) => onPress(nativeEvent.lngLat)}
    >
      <Camera ref={cameraRef} initialViewState={initialCamera} maxZoom={maxZoom} />
      {/* On Android, a change of style discards pending layers and the bitmaps of annotations. */}
      {isStyleLoaded && children}
    </NativeMap>
  );
};
