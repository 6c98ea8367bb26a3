import { use } from "react";
import type { RendererSourceProps } from "@/services/map-renderer/types";
import { getServices } from "@/services/provider";
import { HasBasemapContext } from "@/shared/map/map-view/useBasemapStyle";

/** GeoJSON data, drawn by layers in the MapLibre style specification. */
export const MapSource = ({ layers, ...props }: RendererSourceProps) => {
  const { mapRenderer } = getServices();
  // Glyphs come with the basemap, and a text layer without them stops its whole source drawing.
  const drawableLayers = use(HasBasemapContext)
    ? layers
    : layers.filter(({ type }) => type !== "symbol");

  return <mapRenderer.Source {...props} layers={drawableLayers} />;
};
