import { GeoJSONSource, Layer } from "@maplibre/maplibre-react-native";
import type { RendererSourceProps } from "@/services/map-renderer/types";

export const PhoneSource = ({ id, data, layers, clustering, onPress }: RendererSourceProps) => (
  <GeoJSONSource
    id={id}
    testID={`source-${id}`}
    data={data}
    cluster={!!clustering}
    {...clustering}
    onPress={
      onPress &&
      ((event) => {
        // The event would otherwise bubble to the map's onPress.
        event.stopPropagation();
        onPress(event.nativeEvent.features, event.nativeEvent.lngLat);
      })
    }
  >
    {layers.map((layer) => (
      <Layer key={layer.id} {...layer} />
    ))}
  </GeoJSONSource>
);
