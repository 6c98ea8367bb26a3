import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi } from "@dev/testing/data-layer";
import { buildPinFeature, loadMaps, moveMap } from "@dev/testing/map";
import { renderApp } from "@dev/testing/render";
import type { PinFeature } from "@/lib/api/generated/types.gen";
import type { Coordinates } from "@/lib/geo/coordinates";
import type { MapRegion } from "@/shared/map/camera";

export const CENTER = { lat: 41.4, lng: 2.19 };
export const NEARBY = { lat: 41.402, lng: 2.19 };
export const MADRID = { lat: 40.42, lng: -3.7 };

export const buildRegion = ({ lat, lng }: Coordinates): MapRegion => ({
  center: { lat, lng },
  zoom: 16,
  bounds: [lng - 0.002, lat - 0.004, lng + 0.002, lat + 0.004],
});

export const koi = buildPinFeature(CENTER, { title: "Koi", address: "Carrer de Pallars, 122" });
export const fox = buildPinFeature(NEARBY, { title: "Fox" });

export const servePins = (features: PinFeature[]) =>
  fakeApi.on("GET /murals/pins", { type: "FeatureCollection", features });

export const showRegion = async (center: Coordinates) => {
  await moveMap(buildRegion(center));
  await flushTasks();
};

export const openMap = async (url = "/") => {
  const app = await renderApp(url);
  await loadMaps();
  await showRegion(CENTER);
  return app;
};
