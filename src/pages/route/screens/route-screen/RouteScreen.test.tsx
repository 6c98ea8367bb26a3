import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildMuralSummary, buildRoute } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { pressButton } from "@dev/testing/interactions";
import { getSourceData, loadMaps, moveMap } from "@dev/testing/map";
import { openPath } from "@dev/testing/render";
import { buildStops } from "@dev/testing/routes";
import { screen, within } from "@testing-library/react-native";
import { getRouteQueryKey } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { RouteDetail } from "@/lib/api/generated/types.gen";
import { queryClient } from "@/lib/cache/query-client";
import { getServices } from "@/services/provider";

const OWN_ROUTE = { can_edit: true, can_follow: false, can_report: false };

const openRoute = async (overrides: Partial<RouteDetail> = {}) => {
  const route = buildRoute({ stops: buildStops("Koi", "Fox"), ...overrides });
  fakeApi.on("GET /routes/:id", route);
  const app = await openPath(`/r/${route.id}`);
  return { route, app };
};

it("draws the walking line", async () => {
  await openRoute();
  await loadMaps();

  expect(getSourceData<GeoJSON.LineString>("route").coordinates).toHaveLength(2);
});

it("shows the length of each leg", async () => {
  await openRoute();

  expect(screen.getByText("300 m")).toBeOnTheScreen();
});

it.each([
  { zoom: 9, expectedCount: 1 },
  { zoom: 17, expectedCount: 2 },
])("numbers $expectedCount of 2 close stops at zoom $zoom", async ({ zoom, expectedCount }) => {
  await openRoute();
  await loadMaps();

  await moveMap({ center: { lat: 41.4, lng: 2.2 }, zoom, bounds: [2.1, 41.3, 2.3, 41.5] });

  expect(within(screen.getByTestId("map")).getAllByText(/^[12]$/)).toHaveLength(expectedCount);
});

it("counts a follow at once, also offline", async () => {
  await signIn();
  await openRoute({ follower_count: 4 });
  await setConnection({ isOnline: false });

  await pressButton("Follow");

  expect(screen.getByText("5 followers")).toBeOnTheScreen();
});

describe("a change of a followed route", () => {
  const openChangedRoute = async () => {
    await signIn();
    fakeApi.on("PUT /routes/:id/seen", {});
    const { route } = await openRoute({ is_following: true, has_changed: true });
    await flushTasks();
    return route;
  };

  it("is marked as seen once", async () => {
    const route = await openChangedRoute();

    const requests = fakeApi.getRequests(`PUT /routes/${route.id}/seen`);
    expect(requests.map(({ body }) => body)).toEqual([{ updated_at: route.updated_at }]);
  });

  it("is cleared from the cached route", async () => {
    const route = await openChangedRoute();

    const queryKey = getRouteQueryKey({ path: { route_id: route.id } });
    expect(queryClient.getQueryData(queryKey)).toMatchObject({ has_changed: false });
  });

  it("stays announced while the screen is open", async () => {
    await openChangedRoute();

    expect(screen.getByText(/^Changed since you last opened it/)).toBeOnTheScreen();
  });
});

it("counts the murals that are gone", async () => {
  await openRoute({ stops: [buildMuralSummary({ is_gone: true }), buildMuralSummary()] });

  expect(screen.getByText(/^1 mural on this route is no longer/)).toBeOnTheScreen();
});

it("leads the owner of an incomplete route to the builder", async () => {
  await signIn();
  const { app } = await openRoute({ ...OWN_ROUTE, stops: buildStops("Koi"), is_incomplete: true });
  expect(screen.queryByRole("button", { name: "Start walk" })).toBeNull();

  await pressButton("Add stops");

  expect(app.getPathname()).toBe("/route-builder");
  expect(screen.getByRole("button", { name: "Reorder Koi" })).toBeOnTheScreen();
});

it("opens an incomplete route that has no stops left", async () => {
  await openRoute({ stops: [], is_incomplete: true });

  expect(screen.getByText(/^Incomplete: fewer than 2 stops/)).toBeOnTheScreen();
});

it("offers no link to a private route", async () => {
  await openRoute({ ...OWN_ROUTE, visibility: "private" });

  expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
});

it("exports GPX under a file name without separators or accents", async () => {
  await openRoute({ title: "Gràcia / Tom & Jerry <3" });
  fakeApi.on("GET /routes/:id/gpx", () => "<gpx/>");

  await pressButton("More options");
  await pressButton(/^Export as GPX/);

  expect(getServices().shareSheet.shareFile).toHaveBeenCalledWith({
    name: "gracia-tom-jerry-3.gpx",
    mimeType: "application/gpx+xml",
    content: "<gpx/>",
  });
});

it("deletes an own route after confirmation", async () => {
  await signIn();
  const { route, app } = await openRoute(OWN_ROUTE);
  fakeApi.on("DELETE /routes/:id", {});

  await pressButton("More options");
  await pressButton("Delete route");
  await pressButton("Delete route");

  expect(fakeApi.getRequests(`DELETE /routes/${route.id}`)).toHaveLength(1);
  expect(app.getPathname()).toBe("/");
});

it("shows a removed route as not available", async () => {
  fakeApi.on("GET /routes/:id", replyWithError(404, "not_found"));

  await openPath("/r/removed");

  expect(await screen.findByText("Not available")).toBeOnTheScreen();
});
