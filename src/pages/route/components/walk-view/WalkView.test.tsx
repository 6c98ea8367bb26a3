import { advanceTime, flushTasks } from "@dev/testing/async-utils";
import { fakeApi, restartDataLayer, setConnection, signIn } from "@dev/testing/data-layer";
import { buildRoute } from "@dev/testing/factories";
import { pressButton } from "@dev/testing/interactions";
import { setDeviceHeading, setDevicePosition } from "@dev/testing/location";
import { loadMaps, moveMap } from "@dev/testing/map";
import { openPath } from "@dev/testing/render";
import { buildStops } from "@dev/testing/routes";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, within } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { getAnimatedStyle } from "react-native-reanimated";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { useGuestPromptStore } from "@/lib/auth/guest-prompt";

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

const listSentStates = ({ id }: MuralSummary) =>
  fakeApi.getRequests(`PUT /murals/${id}/sighting`).map(({ body }) => body.state);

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
  it("gives the distance and direction to the next stop", async () => {
    setDevicePosition(FOX);

    await openWalk();

    expect(screen.getByLabelText("500 m to the south")).toBeOnTheScreen();
  });

  it("numbers the next stop when it overlaps an earlier one", async () => {
    await openWalk();
    await pressButton("Skip");
    await loadMaps();

    await moveMap({ center: FOX, zoom: 9, bounds: [2.1, 41.3, 2.3, 41.5] });

    expect(within(screen.getByTestId("map")).getByText(/^\d$/)).toHaveTextContent("2");
  });

  it("keeps the screen awake", async () => {
    await openWalk();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it.each([
    { trueHeading: 90, magHeading: 88, expected: "90deg" },
    { trueHeading: -1, magHeading: 170, expected: "10deg" },
  ])(
    "points the arrow at a southern stop for heading $trueHeading",
    async ({ trueHeading, magHeading, expected }) => {
      setDevicePosition(FOX);
      await openWalk();

      act(() => setDeviceHeading(trueHeading, magHeading));
      await advanceTime(1000);

      expect(getAnimatedStyle(screen.getByTestId("compass-arrow"))).toMatchObject({
        transform: [{ rotate: expected }],
      });
    },
  );

  it("announces an arrival once, although the position drifts out and back", async () => {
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
  });

  it("offers to turn on a denied location", async () => {
    await openWalk();

    expect(screen.getByRole("button", { name: /^Turn on location/ })).toBeOnTheScreen();
  });
});

describe("progress", () => {
  it("survives a restart offline", async () => {
    await signIn();
    await openWalk();
    await setConnection({ isOnline: false });
    await pressButton("Mark as visited");

    await restartApp();
    await openPath(`/r/${ROUTE_ID}`);
    await pressButton("Continue walk · 1 of 3");
    expectNextStop("Fox");
  });

  it("sends a visit made offline on reconnection", async () => {
    await signIn();
    await openWalk();
    await setConnection({ isOnline: false });
    await pressButton("Mark as visited");

    await setConnection({ isOnline: true });
    await flushTasks();

    expect(listSentStates(KOI)).toEqual(["seen"]);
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

  it("finishes with the visited count", async () => {
    await openWalk([KOI, FOX]);

    for (const name of ["Skip", "Mark as visited"]) await pressButton(name);

    expect(screen.getByText("1/2")).toBeOnTheScreen();
  });

  it("returns from the finish to a skipped stop", async () => {
    await openWalk([KOI, FOX]);
    for (const name of ["Skip", "Mark as visited"]) await pressButton(name);

    await pressButton("Visit the stop you skipped");

    expectNextStop("Koi");
  });
});

describe("a guest who signs in", () => {
  it("keeps the progress", async () => {
    await openWalk();
    await pressButton("Mark as visited");

    await signIn();
    await flushTasks();

    expectNextStop("Fox");
  });

  it("sends the visits of a walk that ended before a restart", async () => {
    await openWalk([KOI, FOX]);
    for (const name of ["Mark as visited", "Skip", "Done"]) await pressButton(name);
    await restartApp();

    await signIn();
    await flushTasks();

    expect([KOI, FOX].map(listSentStates)).toEqual([["seen"], []]);
  });

  it("sends no visit that was undone", async () => {
    await openWalk();
    for (const name of ["Mark as visited", "Undo"]) await pressButton(name);

    await signIn();
    await flushTasks();

    expect(listSentStates(KOI)).toEqual([]);
  });

  it("is invited to by the finish screen", async () => {
    await openWalk([KOI, FOX]);
    for (const name of ["Mark as visited", "Skip"]) await pressButton(name);

    await pressButton(/^Sign in to remember/);

    expect(useGuestPromptStore.getState().intent).not.toBeNull();
  });
});
