import { fakeApi, restartDataLayer } from "@dev/testing/data-layer";
import { buildRoute } from "@dev/testing/factories";
import { dropConnection } from "@dev/testing/fake-api";
import { pressButton } from "@dev/testing/interactions";
import { loadMaps } from "@dev/testing/map";
import { openPath } from "@dev/testing/render";
import { buildStops } from "@dev/testing/routes";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { storeRouteOffline } from "@/lib/cache/offline-routes";
import { useLocationStore } from "@/lib/geo/user-location";
import { estimateLine } from "@/lib/geo/walking-line";
import { getServices } from "@/services/provider";

jest.mock("expo-keep-awake");

const STOPS = buildStops("Koi", "Fox", "Owl");
const [KOI, , OWL] = STOPS;
const origin = { lat: 41.399, lng: 2.19 };
const walk = {
  ...estimateLine([origin, ...STOPS]),
  is_approximate: false,
  stops: STOPS,
  total_duration_s: 1215,
  nearest_area: null,
};
const openPlanner = () => openPath(`/walk-from-here?lat=${origin.lat}&lng=${origin.lng}`);
const getLastRequestBody = () => fakeApi.getRequests("POST /routes/generate").at(-1)?.body;

const listPackRouteIds = async () =>
  (await getServices().offlineMaps.list()).map(({ name }) => name.split(" ")[0]);

beforeEach(() => fakeApi.on("POST /routes/generate", walk));

it("asks for a walk with the chosen options", async () => {
  await openPlanner();
  for (const name of ["90 minutes", "Stencil", "Animals"]) await pressButton(name);
  fireEvent.press(screen.getByRole("switch", { name: "End where I start" }));

  await pressButton("Find my walk");

  expect(getLastRequestBody()).toEqual({
    ...origin,
    duration_s: 5400,
    styles: ["stencil"],
    themes: ["animals"],
    only_unseen: false,
    is_loop: true,
  });
});

it.each([
  { position: origin, expectedCount: 0 },
  { position: OWL, expectedCount: 1 },
])(
  "draws $expectedCount origin markers for a user at $position.lat",
  async ({ position, expectedCount }) => {
    await openPlanner();
    await pressButton("Find my walk");
    await loadMaps();

    act(() => useLocationStore.setState({ position }));

    expect(screen.queryAllByLabelText("Starting point")).toHaveLength(expectedCount);
  },
);

it("routes only the gap that a removed stop leaves", async () => {
  const leg = { ...estimateLine([KOI, OWL]).legs[0], distance_m: 1889 };
  fakeApi.on("POST /routes/preview", { legs: [leg], is_approximate: false });
  await openPlanner();
  await pressButton("Find my walk");

  await pressButton("Remove Fox");

  const points = [KOI, OWL].map(({ lat, lng }) => ({ lat, lng }));
  expect(fakeApi.getRequests("POST /routes/preview")[0]?.body).toEqual({ points });
  expect(screen.getByText("2.0 km")).toBeOnTheScreen();
});

it("lets a guest resume a started walk after a restart", async () => {
  await openPlanner();
  for (const name of ["Find my walk", "Start walk", "Mark as visited"]) await pressButton(name);

  screen.unmount();
  await restartDataLayer();
  await openPlanner();
  await pressButton(/^Continue walk · 1 of 3/);

  expect(screen.getByRole("heading", { name: "Fox" })).toBeOnTheScreen();
});

it("keeps the progress when the same plan is started again", async () => {
  await openPlanner();
  for (const name of ["Find my walk", "Start walk", "Mark as visited", "Close"])
    await pressButton(name);

  await pressButton("Start walk");

  expect(screen.getByRole("heading", { name: "Fox" })).toBeOnTheScreen();
});

it("stores the basemap of a started walk", async () => {
  await openPlanner();

  for (const name of ["Find my walk", "Start walk"]) await pressButton(name);

  expect(await listPackRouteIds()).toContain("generated");
});

it("keeps the walk's basemap when a route stores its own", async () => {
  await openPlanner();
  for (const name of ["Find my walk", "Start walk"]) await pressButton(name);

  await act(() => storeRouteOffline(buildRoute({ stops: STOPS }), ["style.json"]));

  expect(await listPackRouteIds()).toContain("generated");
});

describe("with too few murals", () => {
  const area = { lat: 41.38, lng: 2.17, name: "el Raval", distance_m: 2700, mural_count: 9 };

  beforeEach(async () => {
    fakeApi.on("POST /routes/generate", { ...walk, stops: [], nearest_area: area });
    await openPlanner();
    await pressButton("Find my walk");
  });

  it("names the nearest area", () => {
    expect(screen.getByText(/el Raval, 2.7 km away/)).toBeOnTheScreen();
  });

  it("plans a walk in the nearest area", async () => {
    await pressButton("Plan a walk there");

    expect(getLastRequestBody()).toMatchObject({ lat: area.lat, lng: area.lng });
  });
});

it("keeps the options when the server cannot be reached", async () => {
  fakeApi.on("POST /routes/generate", dropConnection());
  await openPlanner();
  await pressButton("30 minutes");

  await pressButton("Find my walk");

  expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "30 minutes" })).toBeSelected();
});
