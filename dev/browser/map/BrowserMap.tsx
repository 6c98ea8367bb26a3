import { MapContext } from "@dev/browser/map/map-context";
import { Map as GlMap, type StyleSpecification } from "maplibre-gl";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import type { RendererCamera, RendererMapProps } from "@/services/map-renderer/types";

const moveCamera = (map: GlMap, camera: RendererCamera, duration: number) => {
  const { top, right, bottom, left } = camera.padding;
  if ("bounds" in camera) {
    // The resize observer has not run yet for a screen that has just been uncovered.
    map.resize();
    map.fitBounds(camera.bounds, { padding: camera.padding, duration, linear: true });
  } else {
    const offset: [number, number] = [(left - right) / 2, (top - bottom) / 2];
    map.easeTo({ center: camera.center, zoom: camera.zoom ?? map.getZoom(), offset, duration });
  }
};

const readRegion = (map: GlMap) => {
  const [southWest, northEast] = map.getBounds().toArray();
  const bounds: [number, number, number, number] = [...southWest, ...northEast];
  return { center: map.getCenter().toArray(), zoom: map.getZoom(), bounds };
};

export const BrowserMap = ({ ref, children, ...props }: RendererMapProps) => {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap | null>(null);
  const [styleVersion, setStyleVersion] = useState(0);
  const getProps = useEffectEvent(() => props);
  const { mapStyle } = props;

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, duration) => map && moveCamera(map, camera, duration),
  }));

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const { label, initialCamera, maxZoom, isInteractive } = getProps();
    const glMap = new GlMap({
      container,
      maxZoom,
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      locale: { "Map.Title": label },
    });
    glMap.touchZoomRotate.disableRotation();
    glMap.on("moveend", () => {
      // A screen under another one has no size.
      if (container.clientWidth > 0) getProps().onRegionChange(readRegion(glMap));
    });
    glMap.on("click", (event) => {
      // Deferred, so that a pressable source can claim the click first.
      queueMicrotask(() => event.defaultPrevented || getProps().onPress(event.lngLat.toArray()));
    });
    glMap.on("style.load", () => {
      setStyleVersion((version) => version + 1);
      getProps().onStyleLoad();
    });
    glMap.on("error", ({ error }) => {
      if ("url" in error && error.url === getProps().mapStyle) getProps().onStyleError();
    });
    moveCamera(glMap, initialCamera, 0);
    setMap(glMap);
    return () => glMap.remove();
  }, []);

  useEffect(() => {
    // The two MapLibre packages bundle different versions of the style specification's types.
    map?.setStyle(mapStyle as StyleSpecification | string, { diff: false });
  }, [map, mapStyle]);

  return (
    <div ref={containerRef} data-testid="map" style={{ position: "absolute", inset: 0, zIndex: 0 }}>
      <MapContext value={{ map, styleVersion }}>{children}</MapContext>
    </div>
  );
};
