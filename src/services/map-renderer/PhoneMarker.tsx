import { Marker, ViewAnnotation, type ViewAnnotationRef } from "@maplibre/maplibre-react-native";
import { useEffect, useRef } from "react";
import { Platform, View } from "react-native";
import type { RendererMarkerProps } from "@/services/map-renderer/types";
import { useTransientSelection } from "@/services/map-renderer/useTransientSelection";

export const PhoneMarker = ({
  label,
  zIndex,
  onPress,
  onDragEnd,
  children,
  ...placement
}: RendererMarkerProps) => {
  const annotationRef = useRef<ViewAnnotationRef>(null);
  const { isSelected, selectMarker } = useTransientSelection();

  useEffect(() => annotationRef.current?.refresh());

  const content = (
    <View
      accessible
      role={onPress ? "button" : "img"}
      aria-label={label}
      onAccessibilityTap={onPress}
      collapsable={false}
    >
      {children}
    </View>
  );

  // Only ViewAnnotation can be dragged; only Marker keeps live views on Android.
  return onDragEnd ? (
    <ViewAnnotation
      {...placement}
      ref={annotationRef}
      draggable
      style={{ zIndex }}
      onDragEnd={({ nativeEvent }) => onDragEnd(nativeEvent.lngLat)}
    >
      {content}
    </ViewAnnotation>
  ) : (
    <Marker
      // A new zIndex reinserts the native view, and Android then stops tracking its size.
      key={Platform.OS === "android" ? zIndex : undefined}
      {...placement}
      style={{ zIndex }}
      selected={isSelected}
      onPress={(event) => {
        // The event would otherwise bubble to the map's onPress.
        event?.stopPropagation();
        selectMarker();
        onPress?.();
      }}
    >
      {content}
    </Marker>
  );
};
