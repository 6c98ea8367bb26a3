import { advanceTime, flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildMuralSummary, buildPage, buildRouteSummary } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { pressControl } from "@dev/testing/interactions";
import { setDevicePosition } from "@dev/testing/location";
import { buildPinFeature, getLastCameraMove, loadMaps, moveMap } from "@dev/testing/map";
import { openPath } from "@dev/testing/render";
import { buildUserResult, getLastQuery, resetSearch, searchFor } from "@dev/testing/search";
import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { signOut } from "@/lib/auth/session";
import { useLastAreaStore } from "@/lib/geo/last-area-store";
import { updateFilters, useFilterStore } from "@/shared/filters/filter-store";

const POBLENOU = { lat: 41.3993, lng: 2.1953 };
const HELSINKI = { lat: 60.17, lng: 24.94 };

const buildMuralPage = (title: string, nextCursor: string | null = null) =>
  buildPage([buildMuralSummary({ title })], nextCursor);

const getField = () => screen.getByLabelText("Murals, artists, places");

const submitSearch = async (text: string) => {
  await searchFor(text);
  fireEvent(getField(), "submitEditing");
  await searchFor("");
};

beforeEach(() => {
  resetSearch();
  useLastAreaStore.setState({ area: { center: POBLENOU, zoom: 14 } });
});

describe("mural search", () => {
  it("sends one request for a burst of keystrokes", async () => {
    await openPath("/search");

    for (const text of ["k", "ko", " koi "]) {
      fireEvent.changeText(getField(), text);
      await advanceTime(200);
    }
    await advanceTime(100);

    expect(fakeApi.getRequests("GET /murals").flatMap(({ query }) => query.q ?? [])).toEqual([
      "koi",
    ]);
  });

  it("keeps the newer results when an older response arrives late", async () => {
    let resolveOlderResponse = (_page: object) => {};
    const olderResponse = new Promise((resolve) => {
      resolveOlderResponse = resolve;
    });
    fakeApi.on("GET /murals", ({ query }) =>
      query.q === "rose" ? olderResponse : buildMuralPage("Koi crossing"),
    );
    await openPath("/search");
    await searchFor("rose");
    await searchFor("koi");

    resolveOlderResponse(buildMuralPage("Four roses"));
    await flushTasks();

    expect(screen.getByText("Koi crossing")).toBeOnTheScreen();
    expect(screen.queryByText("Four roses")).toBeNull();
  });

  it("appends the next page at the end of the list", async () => {
    await openPath("/search");
    fakeApi.on("GET /murals", ({ query }) =>
      query.cursor ? buildMuralPage("Second") : buildMuralPage("First", "next"),
    );

    await searchFor("koi");

    expect(await screen.findByText("Second")).toBeOnTheScreen();
    expect(getLastQuery("/murals")).toMatchObject({ q: "koi", cursor: "next" });
  });

  it.each([
    ["your position", HELSINKI, "60.17"],
    ["the map centre", null, "41.3993"],
  ])("measures distances from %s and says so", async (originName, position, expectedLat) => {
    setDevicePosition(position);
    fakeApi.on("GET /murals", buildMuralPage("Koi crossing"));
    await openPath("/search");

    await searchFor("koi");

    expect(getLastQuery("/murals")?.lat).toBe(expectedLat);
    expect(screen.getByText(`Distances from ${originName}`)).toBeOnTheScreen();
  });

  it("loads the results on Retry after a failure", async () => {
    await openPath("/search");
    fakeApi.on("GET /murals", replyWithError(500));
    await searchFor("koi");
    fakeApi.on("GET /murals", buildMuralPage("Koi crossing"));

    await pressControl("Retry");

    expect(screen.getByText("Koi crossing")).toBeOnTheScreen();
  });

  it("reloads stale results when the user returns to the tab", async () => {
    await openPath("/search");
    await searchFor("koi");
    await pressControl("Map", "tab");
    fakeApi.on("GET /murals", buildMuralPage("Koi crossing"));
    await advanceTime(31_000);

    await pressControl("Search", "tab");

    expect(screen.getByText("Koi crossing")).toBeOnTheScreen();
  });

  it("reports a missing connection instead of the previous results", async () => {
    fakeApi.on("GET /murals", buildMuralPage("Koi crossing"));
    await openPath("/search");
    await searchFor("koi");
    await setConnection({ isOnline: false });

    await searchFor("rose");

    expect(screen.getByText("No connection")).toBeOnTheScreen();
    expect(screen.queryByText("Koi crossing")).toBeNull();
  });
});

describe("no results", () => {
  it.each([
    [5, "Widen to 10 km", "10"],
    [25, "Search everywhere", undefined],
  ])("widens a distance of %d km with '%s'", async (distanceKm, label, expectedDistance) => {
    updateFilters({ distanceKm });
    await openPath("/search");

    await pressControl(label);

    expect(getLastQuery("/murals")?.distance).toBe(expectedDistance);
  });

  it("clears the filters and keeps the text", async () => {
    updateFilters({ styles: ["mosaic"] });
    await openPath("/search");
    await searchFor("koi");

    await pressControl("Clear filters");

    expect(getLastQuery("/murals")).toEqual({
      q: "koi",
      lat: "41.3993",
      lng: "2.1953",
      sort: "newest",
    });
  });
});

describe("other tabs", () => {
  it("shows and sends only the filters that apply to routes", async () => {
    updateFilters({ distanceKm: 5, styles: ["mosaic"] });
    await openPath("/search");

    await pressControl("Routes", "tab");

    expect(getLastQuery("/routes")).toEqual({
      lat: "41.3993",
      lng: "2.1953",
      distance: "5",
      sort: "newest",
    });
    expect(screen.getByLabelText("Filters, 1 active")).toBeOnTheScreen();
    expect(screen.queryByText("Mosaic")).toBeNull();
  });

  it("lists artists, then names without a profile, then other users", async () => {
    const users = [
      buildUserResult({ display_name: "Zeta" }),
      buildUserResult({ display_name: "Zoe", is_artist: false }),
    ];
    fakeApi.on("GET /users", buildPage(users));
    fakeApi.on("GET /artist-names", { results: [{ name: "Zosen", mural_count: 3 }] });
    await openPath("/search?tab=artists");

    await searchFor("z");

    // FlashList recycles its cells, so the order of the tree is not the order on screen.
    expect(screen.UNSAFE_getByType(FlashList).props.data).toMatchObject([
      { display_name: "Zeta" },
      { name: "Zosen" },
      { display_name: "Zoe" },
    ]);
  });

  it("opens the works of an artist's name, gone ones included and unfiltered", async () => {
    updateFilters({ distanceKm: 1 });
    fakeApi.on("GET /artist-names", { results: [{ name: "Tom & Jerry #3", mural_count: 3 }] });
    await openPath("/search?tab=artists");
    await searchFor("tom");

    await pressControl(/^Tom & Jerry/);

    expect(getLastQuery("/murals")).toMatchObject({
      artist_name: "Tom & Jerry #3",
      include_gone: "true",
    });
    expect(getLastQuery("/murals")).not.toHaveProperty("distance");
  });

  it.each([
    ["#STEN", "Stencil"],
    ["il.lustracio", "Illustration"],
    ["iŀlustració", "Illustration"],
    ["retrato", "Portrait"],
  ])("offers the style or theme that %s names", async (text, expectedLabel) => {
    await openPath("/search?tab=tags");

    await searchFor(text);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryByText("Mosaic")).toBeNull();
  });
});

describe("the map", () => {
  const region = {
    center: POBLENOU,
    zoom: 15,
    bounds: [2.18, 41.39, 2.21, 41.41],
  } satisfies Parameters<typeof moveMap>[0];

  it("moves to a chosen city and drops a distance that excludes it", async () => {
    updateFilters({ distanceKm: 5 });
    const city = { name: "Helsinki", kind: "city", context: "Finland", zoom: 12, ...HELSINKI };
    fakeApi.on("GET /geocode/search", buildPage([city]));
    await openPath("/");
    await loadMaps();
    await pressControl("Search", "tab");
    await searchFor("helsinki");

    await pressControl(/^Helsinki, City/);

    expect(getLastCameraMove()).toMatchObject({ center: [24.94, 60.17], zoom: 12 });
    expect(useFilterStore.getState().filters.distanceKm).toBeNull();
  });

  it("shows the search of any tab as pins", async () => {
    await openPath("/search?tab=artists");
    await searchFor("lluna");

    await pressControl("On map");
    await loadMaps();
    await moveMap(region);

    expect(getLastQuery("/murals/pins")).toMatchObject({ q: "lluna", tab: "artists" });
  });

  it("keeps a tag's nearest works on its map when the pins fail to load", async () => {
    fakeApi.on("GET /murals", buildMuralPage("Koi crossing"));
    fakeApi.on("GET /murals/pins", replyWithError(500));
    await openPath("/works?tag=fish");

    await pressControl("Map");
    await loadMaps();
    await moveMap(region);
    await flushTasks();

    expect(screen.getByRole("button", { name: /Koi crossing/ })).toBeOnTheScreen();
  });

  it("lists both works at one point of a tag's map", async () => {
    const features = ["Upper", "Lower"].map((title) => buildPinFeature(POBLENOU, { title }));
    fakeApi.on("GET /murals", buildMuralPage("Upper"));
    fakeApi.on("GET /murals/pins", { type: "FeatureCollection", features });
    await openPath("/works?tag=fish");
    await pressControl("Map");
    await loadMaps();
    await moveMap(region);
    await flushTasks();

    await pressControl(/2 murals/);

    expect(getLastQuery("/murals/pins")?.tag).toBe("fish");
    expect(screen.getByText("Lower")).toBeOnTheScreen();
  });
});

describe("browsing", () => {
  it("shows popular murals and routes from anywhere when none is near", async () => {
    fakeApi.on("GET /murals", ({ query }) =>
      query.distance ? buildPage([]) : buildMuralPage("Four roses"),
    );
    fakeApi.on("GET /routes", buildPage([buildRouteSummary({ start_distance_m: 900_000 })]));

    await openPath("/search");

    expect(await screen.findByText("Four roses")).toBeOnTheScreen();
    expect(screen.getByText("Popular on Murada")).toBeOnTheScreen();
    expect(screen.getByText("Routes worth a trip")).toBeOnTheScreen();
  });

  it("suggests only artists that the user does not follow", async () => {
    const artists = [
      buildUserResult({ display_name: "Zeta" }),
      buildUserResult({ display_name: "Lluna", follow_status: "accepted" }),
    ];
    fakeApi.on("GET /users", buildPage(artists));
    await signIn();

    await openPath("/search");

    expect(screen.getByText("Zeta")).toBeOnTheScreen();
    expect(screen.queryByText("Lluna")).toBeNull();
  });

  it("keeps one recent search for spellings of the same text, across a restart", async () => {
    const view = await openPath("/search");
    await submitSearch("gracia");
    await submitSearch("Gràcia ");
    view.unmount();

    await openPath("/search");

    expect(screen.getByText("Gràcia")).toBeOnTheScreen();
    expect(screen.queryByText("gracia")).toBeNull();
  });

  it("forgets the text, filters and recent searches at sign-out", async () => {
    await signIn();
    await openPath("/search");
    await submitSearch("koi");
    await searchFor("rose");
    act(() => updateFilters({ isUnseenOnly: true }));

    await act(signOut);
    await flushTasks();

    expect(getField()).toHaveDisplayValue("");
    expect(screen.getByLabelText("Filters")).toBeOnTheScreen();
    expect(screen.queryByText("koi")).toBeNull();
  });

  it("shows none of the previous user's results while the guest's load", async () => {
    await signIn();
    fakeApi.on("GET /murals", buildMuralPage("Followers only"));
    await openPath("/search");
    await searchFor("followers");
    fakeApi.on("GET /murals", () => new Promise(() => {}));
    await pressControl("Map", "tab");

    await act(signOut);
    await pressControl("Search", "tab");

    expect(screen.queryByText("Followers only")).toBeNull();
  });

  it("treats a works link with an unknown style as not available", async () => {
    await openPath("/works?style=cubism");

    expect(screen.getByText("Not available")).toBeOnTheScreen();
  });
});
