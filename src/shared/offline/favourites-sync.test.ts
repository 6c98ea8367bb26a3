import { flushTasks } from "@dev/testing/async-utils";
import {
  fakeApi,
  getDataFakes,
  restartDataLayer,
  setConnection,
  signIn,
} from "@dev/testing/data-layer";
import { buildMuralSummary, buildPage, buildRoute } from "@dev/testing/factories";
import { timeOut } from "@dev/testing/fake-api";
import { getSavedMuralsOptions } from "@/lib/api/favourites";
import { getRouteQueryKey } from "@/lib/api/generated/@tanstack/react-query.gen";
import { getIsPhotoCached } from "@/lib/cache/photo-cache";
import { queryClient } from "@/lib/cache/query-client";
import { refetchOperations } from "@/lib/cache/update-cache";
import { startFavouritesSync } from "@/shared/offline/favourites-sync";

const SAVED_MURALS = "GET /me/saved-murals";
const SAVED_ROUTES = "GET /me/saved-routes";

const route = buildRoute({ is_saved: true });

let stopSync: () => void;

const signInAndSync = async () => {
  stopSync = startFavouritesSync();
  await signIn();
  await flushTasks();
};

const getCachedRoute = () =>
  queryClient.getQueryData(getRouteQueryKey({ path: { route_id: route.id } }));

const countPacks = async () => (await getDataFakes().offlineMaps.list()).length;

beforeEach(() => {
  fakeApi.on(SAVED_ROUTES, buildPage([route]));
  fakeApi.on("GET /routes/:id", route);
});

afterEach(() => stopSync());

it("stores what the walk of a saved route needs, without a visit to it", async () => {
  await signInAndSync();

  expect(getCachedRoute()).toEqual(route);
  expect(getIsPhotoCached(route.stops[0]?.cover_photo?.thumbnail_url ?? "")).toBe(true);
  expect(await countPacks()).toBe(2);
});

it("loads no stop's detail, which would evict a viewed mural", async () => {
  await signInAndSync();

  expect(fakeApi.getRequests("GET /murals/:id")).toEqual([]);
});

it("stores a saved route beyond the first page", async () => {
  fakeApi.on(SAVED_ROUTES, ({ query }) => (query.cursor ? buildPage([route]) : buildPage([], "2")));

  await signInAndSync();

  expect(getCachedRoute()).toEqual(route);
});

it("stores the first page's routes when the second page fails", async () => {
  fakeApi.on(SAVED_ROUTES, ({ query }) => (query.cursor ? timeOut() : buildPage([route], "2")));

  await signInAndSync();

  expect(getCachedRoute()).toEqual(route);
});

it("keeps ten pages of saved murals through a restart", async () => {
  fakeApi.on(SAVED_MURALS, () => buildPage([buildMuralSummary()], "next"));
  await signInAndSync();

  await restartDataLayer();

  expect(queryClient.getQueryData(getSavedMuralsOptions().queryKey)?.pages).toHaveLength(10);
});

it("adds the basemap when the list reloads on Wi-Fi", async () => {
  await setConnection({ isCellular: true });
  await signInAndSync();
  expect(await countPacks()).toBe(0);
  await setConnection({ isCellular: false });

  await refetchOperations("listSavedRoutes");
  await flushTasks();

  expect(await countPacks()).toBe(2);
});
