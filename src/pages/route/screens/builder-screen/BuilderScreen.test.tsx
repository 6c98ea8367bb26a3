import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, restartDataLayer, setConnection, signIn } from "@dev/testing/data-layer";
import { buildLocalPhotos, buildMural, buildPage, buildRoute } from "@dev/testing/factories";
import { dropConnection, replyWithError } from "@dev/testing/fake-api";
import { pressButton } from "@dev/testing/interactions";
import { buildPinFeature, loadMaps, moveMap } from "@dev/testing/map";
import { openPath } from "@dev/testing/render";
import { buildStops } from "@dev/testing/routes";
import { fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import type { Coordinates } from "@/lib/geo/coordinates";
import { estimateLine } from "@/lib/geo/walking-line";
import { enqueueMural } from "@/lib/outbox/pending-murals";
import { createDraft, draftRecord } from "@/pages/route/draft/route-draft";

const STOPS = buildStops("Koi", "Fox", "Owl");
const [KOI, FOX, OWL] = STOPS;
const THIRTY_STOPS = buildStops(...Array.from({ length: 30 }, (_, index) => `Mural ${index}`));

const openBuilder = async (stops: MuralSummary[] = STOPS) => {
  await draftRecord.write(createDraft(stops));
  return openPath("/route-builder");
};

const listStopTitles = () =>
  screen
    .getAllByRole("button", { name: /^Reorder / })
    .map(({ props }) => props["aria-label"].replace("Reorder ", ""));

const enterText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

const submitRoute = async (title = "Walls", buttonName = "Publish route") => {
  await pressButton("Next");
  enterText("Title", title);
  await pressButton(buttonName);
};

const listCreatedRoutes = () => fakeApi.getRequests("POST /routes").map(({ body }) => body);

beforeEach(async () => {
  await signIn();
  fakeApi.on("GET /me/saved-murals", buildPage(STOPS));
  fakeApi.on("POST /routes", ({ body }) => buildRoute({ id: String(body.id) }));
  fakeApi.on("POST /routes/preview", ({ body }) => ({
    ...estimateLine(body.points as Coordinates[]),
    is_approximate: false,
    order: [0, 2, 1],
  }));
});

it("shows a toast above the footer's buttons", async () => {
  await openBuilder();
  const layout = { height: 200 };
  fireEvent(screen.getByRole("button", { name: "Next" }), "layout", { nativeEvent: { layout } });

  await pressButton("Best order");

  const toast = screen.UNSAFE_getByProps({ role: "alert" });
  expect(StyleSheet.flatten(toast.props.style).bottom).toBeGreaterThan(layout.height);
});

describe("stops", () => {
  it("adds a pressed pin, and loads the rest of its mural", async () => {
    const features = [buildPinFeature(KOI, { id: KOI.id, title: "Koi" })];
    fakeApi.on("GET /murals/pins", { type: "FeatureCollection", features });
    fakeApi.on(`GET /murals/${KOI.id}`, buildMural({ ...KOI, visibility: "private" }));
    await openBuilder([]);
    await pressButton("From map");
    await loadMaps();
    await moveMap({ center: KOI, zoom: 16, bounds: [2.188, 41.396, 2.192, 41.404] });
    await flushTasks();

    await pressButton("Pin: Koi");

    expect((await draftRecord.read())?.stops).toMatchObject([
      { id: KOI.id, visibility: "private" },
    ]);
  });

  it("adds a mural that shares its point with a stop", async () => {
    const features = [KOI, FOX].map(({ id, title }) => buildPinFeature(KOI, { id, title }));
    fakeApi.on("GET /murals/pins", { type: "FeatureCollection", features });
    await openBuilder([]);
    await pressButton("From map");
    await loadMaps();
    await moveMap({ center: KOI, zoom: 16, bounds: [2.188, 41.396, 2.192, 41.404] });
    await flushTasks();

    for (const name of ["Pin: 2 murals here", "Koi", "Stop 1: Koi", "Fox"]) await pressButton(name);

    expect((await draftRecord.read())?.stops).toMatchObject([{ id: KOI.id }, { id: FOX.id }]);
  });

  it("keeps the picked favourites, in order, across a restart", async () => {
    await openBuilder([]);
    for (const name of ["From favourites", /^Owl/, /^Koi/]) await pressButton(name);

    screen.unmount();
    await restartDataLayer();
    await openPath("/route-builder");

    expect(listStopTitles()).toEqual(["Owl", "Koi"]);
  });

  it("drops a draft's stop whose mural has been removed", async () => {
    fakeApi.on(`GET /murals/${FOX.id}`, replyWithError(404, "not_found"));

    await openBuilder();

    expect(listStopTitles()).toEqual(["Koi", "Owl"]);
    expect(screen.getByText(/“Fox” is no longer available/)).toBeOnTheScreen();
  });

  it("moves a stop by a screen reader's action", async () => {
    await openBuilder();

    fireEvent(screen.getByRole("button", { name: "Reorder Koi" }), "accessibilityAction", {
      nativeEvent: { actionName: "moveDown" },
    });
    await flushTasks();

    expect(listStopTitles()).toEqual(["Fox", "Koi", "Owl"]);
  });

  it("applies the best order", async () => {
    await openBuilder();

    await pressButton("Best order");
    expect(listStopTitles()).toEqual(["Koi", "Owl", "Fox"]);
  });

  it("undoes the best order", async () => {
    await openBuilder();
    await pressButton("Best order");

    await pressButton("Undo");

    expect(listStopTitles()).toEqual(["Koi", "Fox", "Owl"]);
  });

  it("estimates straight segments at 1.3 m/s when the API cannot be reached", async () => {
    fakeApi.on("POST /routes/preview", dropConnection());

    await openBuilder();

    for (const text of [/^Approximate/, "1.0 km", "13 min"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe("bad input", () => {
  it("refuses a single stop", async () => {
    await openBuilder([KOI]);

    await pressButton("Next");

    expect(screen.getByText("A route needs at least 2 stops.")).toBeOnTheScreen();
  });

  it("refuses a 31st stop", async () => {
    await openBuilder(THIRTY_STOPS);

    await pressButton("From favourites");
    fireEvent.press(screen.getByText("Koi"));

    expect(screen.getByText("A route can have up to 30 stops.")).toBeOnTheScreen();
  });

  it("refuses a title of spaces", async () => {
    await openBuilder();

    await submitRoute("   ");

    expect(screen.getByText("Give the route a title.")).toBeOnTheScreen();
    expect(listCreatedRoutes()).toEqual([]);
  });

  it("names the stop that the route's audience cannot see", async () => {
    await openBuilder([KOI, { ...FOX, visibility: "followers" }]);

    await submitRoute();

    expect(screen.getAllByText(/audience can’t see “Fox”/)).not.toHaveLength(0);
    expect(listCreatedRoutes()).toEqual([]);
  });
});

describe("saving", () => {
  it("sends trimmed text and the neighbourhood", async () => {
    await openBuilder();
    await pressButton("Next");
    enterText("Title", " Walls ");
    enterText("Neighbourhoods", "#La  Llacuna");
    await pressButton("Animals");

    await pressButton("Publish route");

    expect(listCreatedRoutes()[0]).toMatchObject({
      title: "Walls",
      theme: "animals",
      mural_ids: [KOI.id, FOX.id, OWL.id],
      tags: [{ name: "el poblenou" }, { name: "la llacuna" }],
    });
  });

  it("opens the published route", async () => {
    const app = await openBuilder();

    await submitRoute();

    expect(app.getPathname()).toBe(`/r/${listCreatedRoutes()[0]?.id}`);
  });

  it("clears the stored draft", async () => {
    await openBuilder();

    await submitRoute();

    expect(await draftRecord.read()).toBeNull();
  });

  it("opens a route made offline at once", async () => {
    await setConnection({ isOnline: false });
    await openBuilder();
    await submitRoute();
    expect(screen.getByRole("heading", { name: "Walls" })).toBeOnTheScreen();
    expect(screen.getByText("Sends when you’re online")).toBeOnTheScreen();
  });

  it("sends a route made offline on reconnection", async () => {
    await setConnection({ isOnline: false });
    await openBuilder();
    await submitRoute();

    await setConnection({ isOnline: true });
    await flushTasks();

    expect(listCreatedRoutes()).toHaveLength(1);
  });

  it("holds a route back while one of its murals is unsent", async () => {
    fakeApi.on("POST /murals", dropConnection());
    await enqueueMural(
      { id: FOX.id, title: "Fox", lat: FOX.lat, lng: FOX.lng },
      buildLocalPhotos(1),
    );
    await openBuilder([KOI, { ...FOX, published_at: null }]);

    await submitRoute();

    expect(screen.getByText("Waiting to send")).toBeOnTheScreen();
    expect(listCreatedRoutes()).toEqual([]);
  });

  it("never publishes a route that was made and deleted offline", async () => {
    await setConnection({ isOnline: false });
    await openBuilder();
    await submitRoute();
    for (const name of ["More options", "Delete route", "Delete route"]) await pressButton(name);

    await setConnection({ isOnline: true });
    await flushTasks();

    expect(listCreatedRoutes()).toEqual([]);
  });

  it("creates a refused route again once it is corrected", async () => {
    fakeApi.on("POST /routes", replyWithError(400, "stop_not_found"));
    await openBuilder();
    await submitRoute();

    await pressButton("Edit");
    for (const name of ["Remove Fox", "Next", "Save route"]) await pressButton(name);

    const [refused, corrected] = listCreatedRoutes();
    expect(corrected).toEqual({ ...refused, mural_ids: [KOI.id, OWL.id] });
  });
});

describe("editing", () => {
  const route = buildRoute({ stops: STOPS, can_edit: true });

  const renameRouteOffline = async () => {
    fakeApi.on("GET /routes/:id", route);
    await openPath(`/r/${route.id}`);
    await setConnection({ isOnline: false });
    await pressButton("Edit");
    await submitRoute("Renamed", "Save route");
  };

  it("shows an edit made offline", async () => {
    await renameRouteOffline();

    expect(screen.getByRole("heading", { name: "Renamed" })).toBeOnTheScreen();
  });

  it("keeps the stored draft of a new route", async () => {
    await draftRecord.write(createDraft([OWL]));

    await renameRouteOffline();

    expect((await draftRecord.read())?.stops).toEqual([OWL]);
  });
});
