import { getLastCameraMove, getSourceData, layOutMaps, loadMaps } from "@dev/testing/map";
import { renderWithProviders } from "@dev/testing/render";
import { fireEvent, screen } from "@testing-library/react-native";
import { fitCamera } from "@/shared/map/camera";
import { DraggablePin } from "@/shared/map/draggable-pin/DraggablePin";
import { MapView } from "@/shared/map/map-view/MapView";
import { RouteLine } from "@/shared/map/route-line/RouteLine";
import { StopMarker } from "@/shared/map/stop-marker/StopMarker";

const start = { lat: 41.4, lng: 2.19 };
const end = { lat: 41.41, lng: 2.2 };
const camera = { center: start, zoom: 15 };

it("requests the basemap in the app's language", async () => {
  await renderWithProviders(<MapView camera={camera} />);

  await loadMaps();

  expect(screen.getByTestId("map").props.mapStyle).toMatch(/\/map\/styles\/\w+\.json\?lang=en$/);
});

const renderRouteMap = () =>
  renderWithProviders(
    <MapView camera={camera}>
      <RouteLine id="route" points={[start, end]} />
    </MapView>,
  );

it("draws overlays on a blank style when the basemap fails", async () => {
  await renderRouteMap();
  await layOutMaps();

  fireEvent(screen.getByTestId("map"), "didFailLoadingMap");
  await loadMaps();

  expect(JSON.parse(screen.getByTestId("map").props.mapStyle).sources).toEqual({});
  expect(getSourceData<GeoJSON.LineString>("route").coordinates).toHaveLength(2);
});

it("keeps a cached basemap whose revalidation fails", async () => {
  await renderRouteMap();
  await loadMaps();

  fireEvent(screen.getByTestId("map"), "didFailLoadingMap");

  expect(screen.getByTestId("map").props.mapStyle).toContain("/map/styles/");
});

it("mounts no source before the style has loaded", async () => {
  await renderRouteMap();

  await layOutMaps();

  expect(screen.queryByTestId("source-route")).toBeNull();
});

it("applies a camera change made before the style loaded", async () => {
  await renderWithProviders(<MapView camera={camera} />);
  screen.rerender(<MapView camera={fitCamera([start, end])} />);

  await loadMaps();

  expect(getLastCameraMove()).toMatchObject({ bounds: [2.19, 41.4, 2.2, 41.41] });
});

it("keeps the user's view when it renders again with an equal camera", async () => {
  await renderWithProviders(<MapView camera={camera} />);
  await loadMaps();

  screen.rerender(<MapView camera={{ ...camera }} />);

  expect(getLastCameraMove()).toBeUndefined();
});

it("fits a single point at street zoom", () => {
  expect(fitCamera([start])).toMatchObject({ center: start, zoom: 16 });
});

it("reports a press on a marker", async () => {
  const onPress = jest.fn();
  await renderWithProviders(
    <MapView camera={camera}>
      <StopMarker position={start} number={1} label="Koi" onPress={onPress} />
    </MapView>,
  );
  await loadMaps();

  fireEvent.press(screen.getByRole("button", { name: "Koi" }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("reports where a pin was dropped", async () => {
  const onDragEnd = jest.fn();
  await renderWithProviders(
    <MapView camera={camera}>
      <DraggablePin position={start} label="Pin" onDragEnd={onDragEnd} />
    </MapView>,
  );
  await loadMaps();

  fireEvent(screen.getByLabelText("Pin"), "dragEnd", { nativeEvent: { lngLat: [2.2, 41.41] } });

  expect(onDragEnd).toHaveBeenCalledWith(end);
});
