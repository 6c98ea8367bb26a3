import { use } from "react";
import { type Coordinates, fromLngLat, toLngLat } from "@/lib/geo/coordinates";
import { type MapCamera, type MapRegion, ZOOM } from "@/shared/map/camera";
import { MapSource } from "@/shared/map/map-source/MapSource";
import { HasBasemapContext } from "@/shared/map/map-view/useBasemapStyle";
import { ClusterMarker } from "@/shared/map/mural-pins/ClusterMarker";
import { clusterPoints } from "@/shared/map/mural-pins/cluster-points";
import { MuralPhotoPin } from "@/shared/map/mural-pins/MuralPhotoPin";
import { type MuralCell, type MuralPin, sortByDistance } from "@/shared/map/mural-pins/mural-pin";
import { createClusterOptions, createPinLayers } from "@/shared/map/mural-pins/pin-layers";
import { selectPhotoPins } from "@/shared/map/mural-pins/select-photo-pins";
import { useTheme } from "@/theme/useTheme";

type MuralPinsProps = {
  pins: MuralPin[];
  cells?: MuralCell[];
  region: MapRegion | undefined;
  selectedId?: string;
  /** The positions of markers that no photo may cover. */
  otherMarkers?: Coordinates[];
  /** `listPinsAt(pins, pin)` gives the other murals at its point. */
  onPressPin: (pin: MuralPin) => void;
  /** Receives a camera that zooms into the cluster. */
  onPressCluster: (camera: MapCamera) => void;
};

const CLUSTER_ZOOM_STEP = 2;

/** A mural without a photo pin, or a cell of the server. */
type LayerPoint = MuralCell & { pin?: MuralPin };

const getDotState = ({ is_gone, is_seen }: MuralPin) => {
  if (is_gone) return "gone";
  return is_seen ? "seen" : "unseen";
};

const createFeature = ({ pin, muralCount, ...position }: LayerPoint): GeoJSON.Feature => ({
  type: "Feature",
  geometry: { type: "Point", coordinates: toLngLat(position) },
  properties: { mural_count: muralCount, ...(pin && { id: pin.id, state: getDotState(pin) }) },
});

/** Murals on a `MapView`: photos where there is room, then dots, then clusters. */
export const MuralPins = ({
  pins,
  cells = [],
  region,
  selectedId,
  otherMarkers,
  onPressPin,
  onPressCluster,
}: MuralPinsProps) => {
  const { colors } = useTheme();
  const hasBasemap = use(HasBasemapContext);
  const photoPins = region ? selectPhotoPins(pins, region, selectedId, otherMarkers) : [];
  // An order that survives a pan: each reordered native marker is removed and drawn again.
  const northToSouthPins = [...photoPins].sort((first, second) => second.pin.lat - first.pin.lat);
  const photoIds = new Set(photoPins.flatMap(({ group }) => group.map(({ id }) => id)));
  const points: LayerPoint[] = [
    ...pins
      .filter(({ id }) => !photoIds.has(id))
      .map((pin) => ({ lat: pin.lat, lng: pin.lng, muralCount: 1, pin })),
    ...cells,
  ];
  // A layer cannot draw a count without the basemap's glyphs, so those clusters are markers.
  const markerClustering = !hasBasemap && region ? clusterPoints(points, region) : undefined;
  const clustering = hasBasemap ? createClusterOptions(cells.length > 0) : undefined;

  const zoomInto = ({ lat, lng }: Coordinates) =>
    region &&
    onPressCluster({
      center: { lat, lng },
      zoom: Math.min(ZOOM.maximum, region.zoom + CLUSTER_ZOOM_STEP),
    });

  const pressNearestFeature = (hits: GeoJSON.Feature[], lngLat: number[]) => {
    const hitPoints = hits.flatMap(({ geometry, properties }) =>
      geometry.type === "Point" ? { ...fromLngLat(geometry.coordinates), id: properties?.id } : [],
    );
    const [nearest] = sortByDistance(hitPoints, fromLngLat(lngLat));
    if (!nearest) return;
    const pin = pins.find(({ id }) => id === nearest.id);
    if (pin) onPressPin(pin);
    else zoomInto(nearest);
  };

  return (
    <>
      <MapSource
        key={clustering?.clusterMinPoints}
        id="murals"
        data={{
          type: "FeatureCollection",
          features: (markerClustering?.singlePoints ?? points).map(createFeature),
        }}
        layers={createPinLayers(colors)}
        clustering={clustering}
        onPress={pressNearestFeature}
      />
      {markerClustering?.clusters.map((cell) => (
        <ClusterMarker key={`${cell.lat},${cell.lng}`} cell={cell} onPress={() => zoomInto(cell)} />
      ))}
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
