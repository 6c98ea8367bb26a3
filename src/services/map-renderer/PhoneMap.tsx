import {
  Camera,
  type CameraRef,
  type MapRef,
  Map as NativeMap,
} from "@maplibre/maplibre-react-native";
import { useImperativeHandle, useRef } from "react";
import type { RendererMapProps } from "@/services/map-renderer/types";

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
      onDidFinishLoadingStyle={onStyleLoad}
      onDidFailLoadingMap={onStyleError}
      // The initial camera does not always emit a region event.
      onDidFinishLoadingMap={() => mapRef.current?.getViewState().then(onRegionChange)}
      onRegionDidChange={({ nativeEvent }) => onRegionChange(nativeEvent)}
      onPress={({ nativeEvent }) => onPress(nativeEvent.lngLat)}
    >
      <Camera ref={cameraRef} initialViewState={initialCamera} maxZoom={maxZoom} />
      {children}
    </NativeMap>
  );
};
