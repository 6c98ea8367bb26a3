import { type Coordinates, fromLngLat, toLngLat } from "@/lib/geo/coordinates";
import { type MapCamera, type MapRegion, ZOOM } from "@/shared/map/camera";
import { MapSource } from "@/shared/map/map-source/MapSource";
import { MuralPhotoPin } from "@/shared/map/mural-pins/MuralPhotoPin";
import { type MuralCell, type MuralPin, sortByDistance } from "@/shared/map/mural-pins/mural-pin";
import { createPinLayers } from "@/shared/map/mural-pins/pin-layers";
import {
  CLUSTER_MAX_ZOOM,
  CLUSTER_MIN_POINTS,
  CLUSTER_RADIUS,
  selectPhotoPins,
} from "@/shared/map/mural-pins/select-photo-pins";
import { useTheme } from "@/theme/useTheme";

type MuralPinsProps = {
  pins: MuralPin[];
  cells?: MuralCell[];
  region: MapRegion | undefined;
  selectedId?: string;
  /** `listPinsAt(pins, pin)` gives the other murals at its point. */
  onPressPin: (pin: MuralPin) => void;
  /** Receives a camera that zooms into the cluster. */
  onPressCluster: (camera: MapCamera) => void;
};

const CLUSTER_ZOOM_STEP = 2;

const createFeature = (
  position: Coordinates,
  properties: GeoJSON.GeoJsonProperties,
): GeoJSON.Feature => ({
  type: "Feature",
  geometry: { type: "Point", coordinates: toLngLat(position) },
  properties,
});

const createDot = (pin: MuralPin) => {
  const presentState = pin.is_seen ? "seen" : "unseen";
  return createFeature(pin, {
    id: pin.id,
    mural_count: 1,
    state: pin.is_gone ? "gone" : presentState,
  });
};

/** Murals on a `MapView`: photos where there is room, then dots, then clusters. */
export const MuralPins = ({
  pins,
  cells = [],
  region,
  selectedId,
  onPressPin,
  onPressCluster,
}: MuralPinsProps) => {
  const { colors } = useTheme();
  const photoPins = region ? selectPhotoPins(pins, region, selectedId) : [];
  // An order that survives a pan: each reordered native marker is removed and drawn again.
  const northToSouthPins = [...photoPins].sort((first, second) => second.pin.lat - first.pin.lat);
  const photoIds = new Set(photoPins.flatMap(({ group }) => group.map(({ id }) => id)));
  const features = [
    ...pins.filter(({ id }) => !photoIds.has(id)).map(createDot),
    ...cells.map((cell) => createFeature(cell, { mural_count: cell.muralCount })),
  ];
  // Server cells are drawn as large circles, so even two neighbours must merge.
  const clusterMinPoints = cells.length > 0 ? 2 : CLUSTER_MIN_POINTS;

  const pressNearestFeature = (hits: GeoJSON.Feature[], lngLat: number[]) => {
    const points = hits.flatMap(({ geometry, properties }) =>
      geometry.type === "Point" ? { ...fromLngLat(geometry.coordinates), id: properties?.id } : [],
    );
    const [nearest] = sortByDistance(points, fromLngLat(lngLat));
    if (!nearest || !region) return;
    const pin = pins.find(({ id }) => id === nearest.id);
    if (pin) onPressPin(pin);
    else
      onPressCluster({
        center: nearest,
        zoom: Math.min(ZOOM.maximum, region.zoom + CLUSTER_ZOOM_STEP),
      });
  };

  return (
    <>
      <MapSource
        key={clusterMinPoints}
        id="murals"
        data={{ type: "FeatureCollection", features }}
        layers={createPinLayers(colors)}
        clustering={{
          clusterRadius: CLUSTER_RADIUS,
          clusterMaxZoom: CLUSTER_MAX_ZOOM,
          clusterMinPoints,
          // iOS accepts only the long form of a reducer.
          clusterProperties: {
            mural_count: [
              ["+", ["accumulated"], ["get", "mural_count"]],
              ["get", "mural_count"],
            ],
          },
        }}
        onPress={pressNearestFeature}
      />
      {northToSouthPins.map(({ pin, group }) => (
        <MuralPhotoPin
          key={pin.id}
          pin={pin}
          muralCount={group.length}
          isSelected={pin.id === selectedId}
          onPress={onPressPin}
        />
      ))}
    </>
  );
};
