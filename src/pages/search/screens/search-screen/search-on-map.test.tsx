import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi } from "@dev/testing/data-layer";
import { buildPage } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { pressControl } from "@dev/testing/interactions";
import { buildPinFeature, getLastCameraMove, loadMaps, moveMap } from "@dev/testing/map";
import { openPath } from "@dev/testing/render";
import {
  buildMuralPage,
  getLastQuery,
  HELSINKI,
  POBLENOU,
  resetSearch,
  searchFor,
} from "@dev/testing/search";
import { screen } from "@testing-library/react-native";
import { useLastAreaStore } from "@/lib/geo/last-area-store";
import { updateFilters, useFilterStore } from "@/shared/filters/filter-store";

beforeEach(() => {
  resetSearch();
  useLastAreaStore.setState({ area: { center: POBLENOU, zoom: 14 } });
});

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
