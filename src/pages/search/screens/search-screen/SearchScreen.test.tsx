import { advanceTime, flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection } from "@dev/testing/data-layer";
import { buildPage } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { pressControl } from "@dev/testing/interactions";
import { setDevicePosition } from "@dev/testing/location";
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
import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { useLastAreaStore } from "@/lib/geo/last-area-store";
import { updateFilters } from "@/shared/filters/filter-store";

beforeEach(() => {
  resetSearch();
  useLastAreaStore.setState({ area: { center: POBLENOU, zoom: 14 } });
});

describe("mural search", () => {
  it("sends one request for a burst of keystrokes", async () => {
    await openPath("/search");

    for (const text of ["k", "ko", " koi "]) {
      fireEvent.changeText(getSearchField(), text);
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

  it("offers the builder when there is no route", async () => {
    const app = await openPath("/search?tab=routes");

    await pressControl("New route");

    expect(app.getPathname()).toBe("/route-builder");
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

  it("opens the tab of the launch link again", async () => {
    await openPath("/search?tab=routes");
    await pressControl("Murals", "tab");

    await act(async () => router.setParams({ tab: "routes" }));

    expect(screen.getByRole("tab", { name: "Routes" })).toBeSelected();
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
