import SprayCan from "lucide-react-native/icons/spray-can";
import { useState } from "react";
import { Image, StyleSheet } from "react-native";
import { usePhotoUri } from "@/lib/cache/usePhotoUri";
import type { Coordinates } from "@/lib/geo/coordinates";
import { MapMarker } from "@/shared/map/map-marker/MapMarker";
import { PIN_SIZE, PinFrame } from "@/shared/map/pin-frame/PinFrame";
import { Icon } from "@/shared/ui/icon/Icon";

type DraggablePinProps = {
  position: Coordinates;
  label: string;
  photoUrl?: string | null;
  /** On a phone the drag starts with a long press, so also handle the map's `onPress`. */
  onDragEnd: (position: Coordinates) => void;
};

export const DraggablePin = ({ photoUrl, ...markerProps }: DraggablePinProps) => {
  const uri = usePhotoUri(photoUrl);
  const [loadedUri, setLoadedUri] = useState<string>();

  // Android copies this view to a software bitmap, which expo-image's hardware bitmaps cannot
  // be drawn on. Removing the icon after the load renews that copy.
  return (
    <MapMarker {...markerProps} anchor="bottom" zIndex={5}>
      <PinFrame size={PIN_SIZE.large} color="accent">
        {(!uri || loadedUri !== uri) && <Icon icon={SprayCan} color="accentText" />}
        {uri ? (
          <Image
            source={{ uri }}
            fadeDuration={0}
            onLoad={() => setLoadedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </PinFrame>
    </MapMarker>
  );
};
