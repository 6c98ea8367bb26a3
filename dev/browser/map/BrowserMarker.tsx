import { MapContext } from "@dev/browser/map/map-context";
import { Marker } from "maplibre-gl";
import { use, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { Pressable, View } from "react-native";
import type { RendererMarkerProps } from "@/services/map-renderer/types";

const createContainer = () => {
  const element = document.createElement("div");
  // Without these, maplibre-gl makes the container a button named "Map marker".
  element.setAttribute("role", "group");
  element.setAttribute("aria-label", "");
  return element;
};

export const BrowserMarker = ({
  lngLat: [lng, lat],
  label,
  anchor,
  zIndex,
  onPress,
  onDragEnd,
  children,
}: RendererMarkerProps) => {
  const { map } = use(MapContext);
  const [element] = useState(createContainer);
  const isDraggable = !!onDragEnd;
  const isPressable = !!onPress;
  const handleDragEnd = useEffectEvent((marker: Marker) =>
    onDragEnd?.(marker.getLngLat().toArray()),
  );

  useEffect(() => {
    if (!map) return;
    const marker = new Marker({ element, anchor, draggable: isDraggable })
      .setLngLat([lng, lat])
      .addTo(map);
    marker.on("dragend", () => handleDragEnd(marker));
    marker.getElement().style.zIndex = String(zIndex);
    marker.getElement().style.pointerEvents = isPressable || isDraggable ? "auto" : "none";
    const subscription = map.on("click", (event) => {
      if (event.originalEvent.composedPath().includes(element)) event.preventDefault();
    });
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [map, element, anchor, zIndex, isDraggable, isPressable, lng, lat]);

  return createPortal(
    onPress ? (
      <Pressable role="button" aria-label={label} onPress={onPress}>
        {children}
      </Pressable>
    ) : (
      <View role="img" aria-label={label}>
        {children}
      </View>
    ),
    element,
  );
};
