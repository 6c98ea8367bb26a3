import SprayCan from "lucide-react-native/icons/spray-can";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MapMarker, type MapMarkerProps } from "@/shared/map/map-marker/MapMarker";
import { PIN_SIZE, PinFrame } from "@/shared/map/pin-frame/PinFrame";
import { Icon } from "@/shared/ui/icon/Icon";
import { Photo, type PhotoSource } from "@/shared/ui/photo/Photo";

const toneColors = {
  plain: "textPrimary",
  accent: "accent",
  route: "routeText",
  muted: "inputBorder",
} as const;

type PhotoPinProps = Pick<MapMarkerProps, "position" | "label" | "onPress"> & {
  photo: PhotoSource | null | undefined;
  tone?: keyof typeof toneColors;
  isLarge?: boolean;
  badge?: ReactNode;
  /** Raises the pin by this many points, to clear a marker at the same position. */
  bottomOffset?: number;
};

export const PhotoPin = ({
  photo,
  tone = "plain",
  isLarge,
  badge,
  bottomOffset = 0,
  ...markerProps
}: PhotoPinProps) => (
  <MapMarker {...markerProps} anchor="bottom" zIndex={isLarge ? 4 : 2}>
    <View style={{ paddingBottom: bottomOffset }}>
      <PinFrame
        size={isLarge ? PIN_SIZE.large : PIN_SIZE.regular}
        color={toneColors[tone]}
        badge={badge}
      >
        <Icon icon={SprayCan} size="sm" color="textTertiary" />
        <Photo
          photo={photo}
          style={[StyleSheet.absoluteFill, tone === "muted" && { opacity: 0.45 }]}
        />
      </PinFrame>
    </View>
  </MapMarker>
);
