import { fakeApi, getDataFakes, restartDataLayer, setConnection } from "@dev/testing/data-layer";
import { API_URL, buildMural, buildRoute } from "@dev/testing/factories";
import { storeRouteOffline } from "@/lib/cache/offline-routes";

const STYLE_URLS = [`${API_URL}/map/styles/dark.json`];

describe("an offline route", () => {
  const route = buildRoute({ is_saved: true });
  const thumbnailUrls = route.stops.map(({ cover_photo }) => cover_photo?.thumbnail_url);
  const listPacks = () => getDataFakes().offlineMaps.list();

  beforeEach(() => fakeApi.on("GET /murals/:id", ({ params }) => buildMural({ id: params.id })));

  it("is still ready after a cold start without a network", async () => {
    await storeRouteOffline(route, STYLE_URLS);
    await setConnection({ isOnline: false });

    await restartDataLayer();

    expect(await storeRouteOffline(route, STYLE_URLS)).toBe("ready");
  });

  it("downloads nothing but thumbnails on cellular", async () => {
    await setConnection({ isCellular: true });

    expect(await storeRouteOffline(route, STYLE_URLS)).toBe("without_map");
    expect(fakeApi.getRequests("GET /.*").map(({ path }) => API_URL + path)).toEqual(thumbnailUrls);
    expect(await listPacks()).toEqual([]);
  });

  it("is not ready while a photo is missing", async () => {
    await setConnection({ isOnline: false });

    expect(await storeRouteOffline(route, STYLE_URLS)).toBe("unavailable");
  });

  it("replaces its map pack when its stops change", async () => {
    await storeRouteOffline(route, STYLE_URLS);
    const [previousPack] = await listPacks();

    await storeRouteOffline({ ...route, stops: route.stops.slice(1) }, STYLE_URLS);

    expect(await listPacks()).toEqual([expect.not.objectContaining({ name: previousPack?.name })]);
  });
});
