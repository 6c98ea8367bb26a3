import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  LngLat,
  LngLatBounds,
  StyleSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-react-native";
import type { ComponentType, ReactElement, ReactNode, Ref } from "react";

export type MapPadding = { top: number; right: number; bottom: number; left: number };

export type RendererCamera = { padding: MapPadding } & (
  | { center: LngLat; zoom?: number }
  | { bounds: LngLatBounds }
);

export type RendererHandle = { moveCamera: (camera: RendererCamera, durationMs: number) => void };

export type RendererMapProps = {
  ref: Ref<RendererHandle>;
  label: string;
  mapStyle: string | StyleSpecification;
  initialCamera: RendererCamera;
  maxZoom: number;
  isInteractive: boolean;
  /** The style has loaded, and the camera accepts moves. */
  onStyleLoad: () => void;
  onStyleError: () => void;
  /** Reports the first view and the end of every move. */
  onRegionChange: (region: { center: LngLat; zoom: number; bounds: LngLatBounds }) => void;
  /** A press that hit no marker and no pressable source. */
  onPress: (lngLat: LngLat) => void;
  children: ReactNode;
};

export type MapLayer =
  | Omit<CircleLayerSpecification, "source">
  | Omit<LineLayerSpecification, "source">
  | Omit<SymbolLayerSpecification, "source">;

export type RendererSourceProps = {
  id: string;
  data: GeoJSON.GeoJSON;
  layers: MapLayer[];
  /** Read once: change the source's `key` to apply other values. */
  clustering?: {
    clusterRadius: number;
    clusterMaxZoom: number;
    clusterMinPoints: number;
    clusterProperties: Record<string, unknown>;
  };
  onPress?: (features: GeoJSON.Feature[], lngLat: LngLat) => void;
};

export type RendererMarkerProps = {
  lngLat: LngLat;
  label: string;
  anchor: "center" | "bottom";
  zIndex: number;
  onPress?: () => void;
  /** Makes the marker draggable. Android then draws it as a bitmap, renewed on each render. */
  onDragEnd?: (lngLat: LngLat) => void;
  children: ReactElement;
};

/** The primitives that `src/shared/map` draws with. `Source` and `Marker` are children of `Map`. */
export type MapRenderer = {
  Map: ComponentType<RendererMapProps>;
  Source: ComponentType<RendererSourceProps>;
  Marker: ComponentType<RendererMarkerProps>;
};
