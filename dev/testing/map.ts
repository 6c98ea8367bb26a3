import { act, fireEvent, screen } from "@testing-library/react-native";
import { NativeModules } from "react-native";
import { createId } from "@/lib/api/create-id";
import type { PinFeature } from "@/lib/api/generated/types.gen";
import { type Coordinates, toLngLat } from "@/lib/geo/coordinates";
import type { MapRegion } from "@/shared/map/camera";

/** Lays out every map on screen, which mounts its native view. */
export const layOutMaps = async (): Promise<void> => {
  for (const view of await screen.findAllByTestId("map-view")) fireEvent(view, "layout");
};

/** Lays out every map on screen and loads its style. A map renders no child before that. */
export const loadMaps = async (): Promise<void> => {
  await layOutMaps();
  for (const map of screen.getAllByTestId("map")) fireEvent(map, "didFinishLoadingStyle");
};

/** Reports the end of a pan or zoom, as the native map does. */
export const moveMap = ({ center, ...region }: MapRegion): Promise<void> =>
  act(async () => {
    fireEvent(screen.getByTestId("map"), "regionDidChange", {
      nativeEvent: { ...region, center: toLngLat(center) },
    });
  });

/** The last camera move that reached the native module. */
export const getLastCameraMove = (): unknown =>
  jest.mocked(NativeModules.MLRNCameraModule.setStop).mock.lastCall?.[1];

/** The GeoJSON that the native source with `id` has received. */
export const getSourceData = <Data = GeoJSON.FeatureCollection>(id: string): Data =>
  JSON.parse(screen.getByTestId(`source-${id}`).props.data);

export const buildPinFeature = (
  position: Coordinates,
  properties: Partial<PinFeature["properties"]> = {},
): PinFeature => ({
  type: "Feature",
  geometry: { type: "Point", coordinates: toLngLat(position) },
  properties: { mural_count: 1, id: createId(), title: "Mural", is_saved: false, ...properties },
});
