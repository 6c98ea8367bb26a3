import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, restartDataLayer, setConnection, signIn } from "@dev/testing/data-layer";
import { buildRoute } from "@dev/testing/factories";
import { dropConnection } from "@dev/testing/fake-api";
import { pressButton } from "@dev/testing/interactions";
import { setDevicePosition } from "@dev/testing/location";
import { loadMaps } from "@dev/testing/map";
import { openPath } from "@dev/testing/render";
import { buildStops } from "@dev/testing/routes";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { useLocationStore } from "@/lib/geo/user-location";
import { estimateLine } from "@/lib/geo/walking-line";

jest.mock("expo-keep-awake");
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));

const STOPS = buildStops("Koi", "Fox", "Owl");
const [KOI, FOX, OWL] = STOPS;
const ROUTE_ID = "route";
const SIGHTING = "/murals/:id/sighting";

const openWalk = (stops: MuralSummary[] = STOPS) => {
  fakeApi.on("GET /routes/:id", buildRoute({ id: ROUTE_ID, stops }));
  return openPath(`/r/${ROUTE_ID}/walk`);
};

const restartApp = async () => {
  screen.unmount();
  await restartDataLayer();
};

const expectNextStop = (title: string) =>
  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();

beforeEach(() => {
  jest.mocked(notificationAsync).mockClear();
  fakeApi.on(`PUT ${SIGHTING}`, { is_seen: true });
  fakeApi.on(`DELETE ${SIGHTING}`, { is_seen: false });
});

describe("guidance", () => {
  it("gives the distance and direction to the next stop, with the screen kept awake", async () => {
    setDevicePosition(FOX);

    await openWalk();

    expect(screen.getByLabelText("500 m to the south")).toBeOnTheScreen();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it("cues an arrival once, although the position drifts out and back", async () => {
    setDevicePosition(FOX);
    await openWalk();

    for (const position of [KOI, FOX, KOI]) await act(async () => setDevicePosition(position));

    expect(screen.getByText("You’re here")).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it("gives the length of the leg without the location permission", async () => {
    await openWalk();

    await pressButton("Mark as visited");

    expect(screen.getByText("300 m")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Turn on location/ })).toBeOnTheScreen();
  });
});

describe("progress", () => {
  it("survives a restart offline, and sends the visit on reconnection", async () => {
    await signIn();
    await openWalk();
    await setConnection({ isOnline: false });
    await pressButton("Mark as visited");

    await restartApp();
    await openPath(`/r/${ROUTE_ID}`);
    await pressButton("Continue walk · 1 of 3");
    expectNextStop("Fox");
    await setConnection({ isOnline: true });
    await flushTasks();

    const requests = fakeApi.getRequests(`PUT /murals/${KOI.id}/sighting`);
    expect(requests.map(({ body }) => body.state)).toEqual(["seen"]);
  });

  it("stays on the phone for a guest, who keeps it on signing in", async () => {
    await openWalk();
    await pressButton("Mark as visited");

    await signIn();
    await flushTasks();

    expectNextStop("Fox");
    expect(fakeApi.getRequests(`PUT ${SIGHTING}`)).toEqual([]);
  });

  it("ignores a visited stop that has left the route", async () => {
    await openWalk();
    await pressButton("Mark as visited");

    await restartApp();
    await openWalk([FOX, OWL]);

    expect(screen.getByRole("progressbar", { name: "0 of 2" })).toBeOnTheScreen();
  });

  it.each(["{", '{"version":99,"value":{"stops":1}}'])(
    "starts over from record %s",
    async (text) => {
      await AsyncStorage.setItem(`user:guest:walk-progress:${ROUTE_ID}`, text);

      await openWalk();

      expectNextStop("Koi");
    },
  );

  it.each([
    { isSeen: false, deletionCount: 1 },
    { isSeen: true, deletionCount: 0 },
  ])(
    "undoes a visit, keeping a sighting from before: $isSeen",
    async ({ isSeen, deletionCount }) => {
      await signIn();
      await openWalk([{ ...KOI, is_seen: isSeen }, FOX]);
      await pressButton("Mark as visited");

      await pressButton("Undo");

      expectNextStop("Koi");
      expect(fakeApi.getRequests(`DELETE ${SIGHTING}`)).toHaveLength(deletionCount);
    },
  );

  it("reports a gone mural and moves on", async () => {
    await signIn();
    await openWalk();

    await pressButton("It’s gone");
    await pressButton("Mark as gone");

    expectNextStop("Fox");
    expect(fakeApi.getRequests(`PUT ${SIGHTING}`)[0]?.body.state).toBe("gone");
  });

  it("continues after a chosen stop, and then returns to the earlier ones", async () => {
    await openWalk();
    await pressButton("All stops");
    await pressButton(/^Fox/);

    await pressButton("Mark as visited");
    expectNextStop("Owl");
    await pressButton("Mark as visited");
    expectNextStop("Koi");
  });

  it("finishes with the visited count, and offers the skipped stop again", async () => {
    await openWalk([KOI, FOX]);
    await pressButton("Skip");
    await pressButton("Mark as visited");
    expect(screen.getByText("1/2")).toBeOnTheScreen();

    await pressButton("Visit the stop you skipped");

    expectNextStop("Koi");
  });
});

describe("walk from here", () => {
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

  it("routes only the gap that a dropped stop leaves", async () => {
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

    await restartApp();
    await openPlanner();
    await pressButton(/^Continue walk · 1 of 3/);

    expectNextStop("Fox");
  });

  it("points to the nearest area when there are too few murals", async () => {
    const area = { lat: 41.38, lng: 2.17, name: "el Raval", distance_m: 2700, mural_count: 9 };
    fakeApi.on("POST /routes/generate", { ...walk, stops: [], nearest_area: area });
    await openPlanner();
    await pressButton("Find my walk");
    expect(screen.getByText(/el Raval, 2.7 km away/)).toBeOnTheScreen();

    await pressButton("Plan a walk there");

    expect(getLastRequestBody()).toMatchObject({ lat: area.lat, lng: area.lng });
  });

  it("keeps the options when the server cannot be reached", async () => {
    fakeApi.on("POST /routes/generate", dropConnection());
    await openPlanner();
    await pressButton("30 minutes");

    await pressButton("Find my walk");

    expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "30 minutes" })).toBeSelected();
  });
});
