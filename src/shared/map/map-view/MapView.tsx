import { type ReactNode, type Ref, useImperativeHandle } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type Coordinates, fromLngLat } from "@/lib/geo/coordinates";
import { getServices } from "@/services/provider";
import { type MapCamera, type MapRegion, ZOOM } from "@/shared/map/camera";
import { MapAttribution } from "@/shared/map/map-attribution/MapAttribution";
import { HasBasemapContext, useBasemapStyle } from "@/shared/map/map-view/useBasemapStyle";
import { useCamera } from "@/shared/map/map-view/useCamera";
import { useTheme } from "@/theme/useTheme";

export type MapHandle = { moveCamera: (camera: MapCamera) => void };

type MapViewProps = {
  /** The first view. The map also moves whenever its value changes. */
  camera: MapCamera;
  /** `false` makes a picture of the map, which lets touches through to its parent. */
  isInteractive?: boolean;
  /** The height of whatever covers the bottom of the map. */
  attributionOffset?: number;
  onRegionChange?: (region: MapRegion) => void;
  onPress?: (position: Coordinates) => void;
  /** Replaces the default `flex: 1`. */
  style?: StyleProp<ViewStyle>;
  ref?: Ref<MapHandle>;
  /** Sources and markers only. */
  children?: ReactNode;
};

export const MapView = ({
  camera,
  isInteractive = true,
  attributionOffset = 0,
  onRegionChange,
  onPress,
  style,
  ref,
  children,
}: MapViewProps) => {
  const { mapRenderer } = getServices();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mapStyle, hasBasemap, handleStyleError } = useBasemapStyle();
  const { rendererRef, initialCamera, moveCamera, handleStyleLoad } = useCamera(camera);

  useImperativeHandle(ref, () => ({ moveCamera }));

  return (
    <View
      style={[
        { overflow: "hidden", backgroundColor: colors.mapLand },
        style ?? { flex: 1 },
        !isInteractive && styles.nonInteractive,
      ]}
    >
      <HasBasemapContext value={hasBasemap}>
        <mapRenderer.Map
          ref={rendererRef}
          label={t("common.tabs.index")}
          mapStyle={mapStyle}
          initialCamera={initialCamera}
          maxZoom={ZOOM.maximum}
          isInteractive={isInteractive}
          onStyleLoad={handleStyleLoad}
          onStyleError={handleStyleError}
          onRegionChange={({ center, zoom, bounds }) =>
            onRegionChange?.({ center: fromLngLat(center), zoom, bounds })
          }
          onPress={(lngLat) => onPress?.(fromLngLat(lngLat))}
        >
          {children}
        </mapRenderer.Map>
      </HasBasemapContext>
      <MapAttribution bottom={attributionOffset} isLink={isInteractive} />
    </View>
  );
};

const styles = StyleSheet.create({ nonInteractive: { pointerEvents: "none" } });
