import { MapContext } from "@dev/browser/map/map-context";
import type { AddLayerObject, GeoJSONSource, MapMouseEvent } from "maplibre-gl";
import { use, useEffect, useEffectEvent } from "react";
import type { RendererSourceProps } from "@/services/map-renderer/types";

/** Half of the phone renderer's 44 pt hitbox. */
const HIT_RADIUS = 22;

export const BrowserSource = ({ id, data, layers, clustering, onPress }: RendererSourceProps) => {
  const { map, styleVersion } = use(MapContext);
  const getSourceOptions = useEffectEvent(() => ({ data, cluster: !!clustering, ...clustering }));
  const serializedLayers = JSON.stringify(layers);

  const handleClick = useEffectEvent((event: MapMouseEvent) => {
    const { x, y } = event.point;
    const features = event.target
      .queryRenderedFeatures([
        [x - HIT_RADIUS, y - HIT_RADIUS],
        [x + HIT_RADIUS, y + HIT_RADIUS],
      ])
      .filter((feature) => feature.source === id);
    if (!onPress || features.length === 0) return;
    event.preventDefault();
    onPress(features, event.lngLat.toArray());
  });

  useEffect(() => {
    // getStyle() is undefined while a style loads, and after the map's removal.
    if (!styleVersion || !map?.getStyle()) return;
    const glLayers: AddLayerObject[] = JSON.parse(serializedLayers);
    map.addSource(id, { type: "geojson", ...getSourceOptions() });
    for (const layer of glLayers) map.addLayer({ ...layer, source: id } as AddLayerObject);
    const subscription = map.on("click", (event) => handleClick(event));

    return () => {
      subscription.unsubscribe();
      if (!map.getStyle() || !map.getSource(id)) return;
      for (const layer of glLayers) map.removeLayer(layer.id);
      map.removeSource(id);
    };
  }, [map, styleVersion, id, serializedLayers]);

  useEffect(() => {
    if (styleVersion) map?.getSource<GeoJSONSource>(id)?.setData(data);
  }, [map, styleVersion, id, data]);

  return null;
};
