import { advanceTime, flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildPage, buildRoute } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { pressButton } from "@dev/testing/interactions";
import { setDevicePosition } from "@dev/testing/location";
import {
  buildPinFeature,
  getLastCameraMove,
  getSourceData,
  layOutMaps,
  loadMaps,
  moveMap,
} from "@dev/testing/map";
import {
  buildRegion,
  CENTER,
  fox,
  koi,
  MADRID,
  openMap,
  servePins,
  showRegion,
} from "@dev/testing/map-screen";
import { renderApp } from "@dev/testing/render";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";
import { toLngLat } from "@/lib/geo/coordinates";
import { getDistanceOrigin } from "@/lib/geo/distance-origin";
import { useLastAreaStore } from "@/lib/geo/last-area-store";
import { getServices } from "@/services/provider";
import { resetFilters, setMapSubject } from "@/shared/filters/filter-store";

beforeEach(() => {
  servePins([koi, fox]);
  resetFilters();
  setMapSubject(null);
});

it("selects no mural by default when the whole city is in view", async () => {
  await openMap();

  await moveMap({ ...buildRegion(CENTER), zoom: 10 });
  await flushTasks();

  expect(screen.getByRole("button", { name: /^Koi/ })).not.toBeSelected();
});

it("stores the area that the user pans to", async () => {
  await openMap();

  await showRegion(MADRID);

  expect(useLastAreaStore.getState().area).toEqual({ center: MADRID, zoom: 16 });
});

it("measures distances from an opening view that the user has not moved", async () => {
  await renderApp("/");
  await loadMaps();

  await showRegion(MADRID);

  expect(getDistanceOrigin()).toEqual(MADRID);
});

describe("pins", () => {
  it("open a card with the mural's address", async () => {
    await openMap();

    await pressButton("Pin: Koi");

    expect(
      within(screen.getByLabelText("Koi")).getByText("Carrer de Pallars, 122"),
    ).toBeOnTheScreen();
  });

  it("list every mural at one point", async () => {
    servePins([koi, buildPinFeature(CENTER, { title: "Fox" })]);
    await openMap();

    await pressButton("Pin: 2 murals here");

    expect(
      within(screen.getByLabelText("2 murals here")).getAllByRole("button", {
        name: /^(Koi|Fox),/,
      }),
    ).toHaveLength(2);
  });

  it("name a seen mural", async () => {
    servePins([buildPinFeature(CENTER, { title: "Koi", is_seen: true })]);

    await openMap();

    expect(screen.getByRole("button", { name: "Pin: Koi, Seen" })).toBeOnTheScreen();
  });

  it("zoom in when a cluster is pressed", async () => {
    servePins([{ ...koi, properties: { mural_count: 700 } }]);
    await openMap();

    fireEvent.press(screen.getByTestId("source-murals"), {
      stopPropagation: jest.fn(),
      nativeEvent: { features: getSourceData("murals").features, lngLat: toLngLat(CENTER) },
    });

    expect(getLastCameraMove()).toMatchObject({ center: toLngLat(CENTER), zoom: 18 });
  });

  it("show the count of a cluster without the basemap", async () => {
    servePins(
      [1, 2, 3, 4].map((index) => buildPinFeature({ ...CENTER, lng: CENTER.lng + index / 10_000 })),
    );
    await renderApp("/");
    await layOutMaps();
    fireEvent(screen.getByTestId("map"), "didFailLoadingMap");
    await loadMaps();

    await moveMap({ ...buildRegion(CENTER), zoom: 12 });
    await flushTasks();

    expect(screen.getByRole("button", { name: "4 murals here" })).toHaveTextContent("4");
  });

  it("stay on the map offline, under the banner", async () => {
    await openMap();

    await setConnection({ isOnline: false });
    await showRegion({ ...CENTER, lng: CENTER.lng + 0.0019 });

    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Pin: Koi" })).toBeOnTheScreen();
  });
});

describe("card", () => {
  it("leads to the mural", async () => {
    const app = await openMap();
    await pressButton("Pin: Koi");

    await pressButton("View mural");

    expect(app.getPathname()).toBe(`/m/${koi.properties.id}`);
  });

  it("saves the mural", async () => {
    await signIn();
    fakeApi.on("PUT /saves", { is_saved: true, save_count: 1 });
    await openMap();
    await pressButton("Pin: Koi");

    await pressButton("Save");

    expect(screen.getByRole("button", { name: "Save" })).toBeSelected();
  });

  it("closes on a press on the map, with the strip at its mural", async () => {
    await openMap();
    await pressButton("Pin: Fox");

    fireEvent.press(screen.getByTestId("map"), { nativeEvent: { lngLat: toLngLat(CENTER) } });

    expect(screen.getByRole("button", { name: /^Fox,/ })).toBeSelected();
  });
});

describe("strip", () => {
  it("selects the card that a swipe rests on", async () => {
    await openMap();

    fireEvent.scroll(screen.getByTestId("strip"), {
      nativeEvent: { contentOffset: { x: 268, y: 0 } },
    });
    await advanceTime(500);

    expect(screen.getByRole("button", { name: /^Fox,/ })).toBeSelected();
  });

  it("invites the first mural in an empty area", async () => {
    servePins([]);

    await openMap();

    expect(screen.getByText("No murals here yet")).toBeOnTheScreen();
  });

  it("loads the murals on Retry after a failure", async () => {
    fakeApi.on("GET /murals/pins", replyWithError(400, "invalid"));
    await openMap();
    servePins([koi]);

    await pressButton("Retry");

    expect(screen.getByRole("button", { name: "Pin: Koi" })).toBeOnTheScreen();
  });
});

describe("controls", () => {
  it("filter the pins by a style chip", async () => {
    await openMap();

    await pressButton("#stencil");

    expect(JSON.stringify(fakeApi.getRequests("GET /murals/pins").at(-1)?.query)).toContain(
      "stencil",
    );
  });

  it("list the routes in view with the Routes chip", async () => {
    const route = buildRoute({ title: "Faces", ...CENTER });
    fakeApi.on("GET /routes", buildPage([route]));
    fakeApi.on("GET /routes/:id", route);
    await openMap();

    await pressButton("Routes");

    expect(screen.getByRole("button", { name: /^Faces,/ })).toBeSelected();
  });

  it.each([
    ["a search", () => setMapSubject({ kind: "text", value: "koi", tab: "murals" })],
    ["a link to a position", () => router.setParams({ lat: "41.4", lng: "2.19" })],
  ])("leave the routes for the murals of %s", async (_name, showMurals) => {
    fakeApi.on("GET /routes", buildPage([]));
    await openMap();
    await pressButton("Routes");

    await act(async () => showMurals());
    await flushTasks();

    expect(screen.getByRole("button", { name: "Pin: Koi" })).toBeOnTheScreen();
  });

  it("centre the map on the user", async () => {
    await openMap();
    setDevicePosition(MADRID);

    await pressButton("Show my position");

    expect(getLastCameraMove()).toMatchObject({ center: toLngLat(MADRID) });
  });

  it("offer the settings when the location is denied", async () => {
    await openMap();
    await pressButton("Show my position");

    await pressButton("Open settings");

    expect(getServices().systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it("plan a walk from the map's centre when the user is elsewhere", async () => {
    setDevicePosition(MADRID);
    const app = await openMap();

    await pressButton("Walk from here");

    expect(app.getSearchParams()).toMatchObject({ lat: "41.400000", lng: "2.190000" });
  });
});
