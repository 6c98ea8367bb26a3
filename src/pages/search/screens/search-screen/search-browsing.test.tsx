import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, signIn } from "@dev/testing/data-layer";
import { buildPage, buildRouteSummary } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { pressControl } from "@dev/testing/interactions";
import { buildPinFeature, getLastCameraMove, loadMaps, moveMap } from "@dev/testing/map";
import { openPath } from "@dev/testing/render";
import {
  buildMuralPage,
  buildUserResult,
  getLastQuery,
  getSearchField,
  HELSINKI,
  POBLENOU,
  resetSearch,
  searchFor,
} from "@dev/testing/search";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { signOut } from "@/lib/auth/session";
import { useLastAreaStore } from "@/lib/geo/last-area-store";
import { updateFilters, useFilterStore } from "@/shared/filters/filter-store";

const submitSearch = async (text: string) => {
  await searchFor(text);
  fireEvent(getSearchField(), "submitEditing");
  await searchFor("");
};

beforeEach(() => {
  resetSearch();
  useLastAreaStore.setState({ area: { center: POBLENOU, zoom: 14 } });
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

    expect(getSearchField()).toHaveDisplayValue("");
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
