import type {
  CircleLayerSpecification,
  FilterSpecification,
} from "@maplibre/maplibre-react-native";
import type { MapLayer } from "@/services/map-renderer/types";
import {
  CLUSTER_MAX_ZOOM,
  CLUSTER_MIN_POINTS,
  CLUSTER_RADIUS,
} from "@/shared/map/mural-pins/select-photo-pins";
import type { Colors } from "@/theme/colors";

type CircleRadius = NonNullable<CircleLayerSpecification["paint"]>["circle-radius"];

const IS_DOT: FilterSpecification = ["==", ["get", "mural_count"], 1];
const IS_CLUSTER: FilterSpecification = [">", ["get", "mural_count"], 1];

const createClusterRadius = (padding: number): CircleRadius => [
  "interpolate",
  ["linear"],
  ["get", "mural_count"],
  2,
  14 + padding,
  25,
  21 + padding,
  100,
  26 + padding,
  10_000,
  30 + padding,
];

export const createClusterOptions = (hasServerCells: boolean) => ({
  clusterRadius: CLUSTER_RADIUS,
  clusterMaxZoom: CLUSTER_MAX_ZOOM,
  // Server cells are drawn as large circles, so even two neighbours must merge.
  clusterMinPoints: hasServerCells ? 2 : CLUSTER_MIN_POINTS,
  // iOS accepts only the long form of a reducer.
  clusterProperties: {
    mural_count: [
      ["+", ["accumulated"], ["get", "mural_count"]],
      ["get", "mural_count"],
    ],
  },
});

export const createPinLayers = (colors: Colors): MapLayer[] => [
  {
    id: "mural-dots",
    type: "circle",
    filter: IS_DOT,
    paint: {
      "circle-radius": 5,
      "circle-color": [
        "match",
        ["get", "state"],
        "seen",
        colors.routeText,
        "gone",
        colors.inputBorder,
        colors.accent,
      ],
      "circle-stroke-width": 2,
      "circle-stroke-color": colors.background,
    },
  },
  {
    id: "mural-cluster-halos",
    type: "circle",
    filter: IS_CLUSTER,
    paint: {
      "circle-radius": createClusterRadius(5),
      "circle-color": colors.accent,
      "circle-opacity": 0.25,
    },
  },
  {
    id: "mural-clusters",
    type: "circle",
    filter: IS_CLUSTER,
    paint: { "circle-radius": createClusterRadius(0), "circle-color": colors.accent },
  },
  {
    id: "mural-cluster-counts",
    type: "symbol",
    filter: IS_CLUSTER,
    layout: {
      "text-field": [
        "case",
        ["<", ["get", "mural_count"], 10_000],
        ["to-string", ["get", "mural_count"]],
        ["concat", ["to-string", ["round", ["/", ["get", "mural_count"], 1000]]], "k"],
      ],
      "text-font": ["Archivo ExtraBold"],
      "text-size": 14,
      "text-allow-overlap": true,
    },
    paint: { "text-color": colors.onFill },
  },
];
