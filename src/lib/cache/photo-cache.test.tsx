import { flushTasks } from "@dev/testing/async-utils";
import {
  fakeApi,
  getDataFakes,
  restartDataLayer,
  setConnection,
  signIn,
} from "@dev/testing/data-layer";
import { API_URL, buildMural, buildPage, buildPhoto, buildRoute } from "@dev/testing/factories";
import { render, screen } from "@testing-library/react-native";
import { getRouteQueryKey } from "@/lib/api/generated/@tanstack/react-query.gen";
import { storeRouteOffline } from "@/lib/cache/offline-routes";
import {
  addLocalPhoto,
  getIsPhotoCached,
  getPhotoCacheBytes,
  loadPhoto,
  type PhotoTier,
} from "@/lib/cache/photo-cache";
import { queryClient } from "@/lib/cache/query-client";
import { useStorageErrorStore } from "@/lib/storage/storage-errors";
import { startFavouritesSync } from "@/shared/offline/favourites-sync";
import { Photo } from "@/shared/ui/photo/Photo";

const MEGABYTE = 1_000_000;
const HOUR_MS = 60 * 60 * 1000;
const STYLE_URLS = [`${API_URL}/map/styles/dark.json`];

const getUrl = (name: string) => `${API_URL}/${name}.jpg`;

const listDownloads = () => fakeApi.getRequests("GET /.*\\.jpg").map(({ path }) => API_URL + path);

const addPhoto = async (name: string, tier: PhotoTier, megabytes: number) => {
  const { cacheFiles } = getDataFakes();
  jest.setSystemTime(Date.now() + HOUR_MS);
  jest.spyOn(cacheFiles, "copy").mockImplementationOnce(async (_uri, path) => {
    cacheFiles.paths.add(path);
    return megabytes * MEGABYTE;
  });
  await addLocalPhoto(getUrl(name), "file:///photo.jpg", tier);
};

const selectCached = (...names: string[]) => names.filter((name) => getIsPhotoCached(getUrl(name)));

const getShownUri = () => screen.getByTestId("photo").props.source[0]?.uri;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("the photo cache", () => {
  it("stays within 300 MB by trimming the least recently used photo", async () => {
    for (const name of ["a", "b", "c"]) await addPhoto(name, "full", 100);
    await loadPhoto(getUrl("a"), "full");
    await restartDataLayer();

    await addPhoto("d", "full", 100);

    expect(selectCached("a", "b", "c", "d")).toEqual(["a", "c", "d"]);
    expect(getPhotoCacheBytes()).toBe(300 * MEGABYTE);
    expect(getDataFakes().cacheFiles.paths.size).toBe(3);
  });

  it.each([
    { megabytes: 100, expectedNames: ["stop", "thumbnail"] },
    { megabytes: 200, expectedNames: ["stop"] },
  ])("keeps $expectedNames when $megabytes MB are needed", async ({ megabytes, expectedNames }) => {
    await addPhoto("stop", "saved_route", 100);
    await addPhoto("thumbnail", "thumbnail", 100);
    await addPhoto("full", "full", 100);

    await addPhoto("new", "thumbnail", megabytes);

    expect(selectCached("stop", "thumbnail", "full")).toEqual(expectedNames);
  });

  it("drops a photo unused for 30 days", async () => {
    await addPhoto("old", "thumbnail", 1);
    jest.setSystemTime(Date.now() + 30 * 24 * HOUR_MS);
    await addPhoto("recent", "thumbnail", 1);

    await restartDataLayer();

    expect(selectCached("old", "recent")).toEqual(["recent"]);
  });

  it("shares one authorised download between concurrent requests", async () => {
    await signIn();

    await Promise.all([loadPhoto(getUrl("a"), "full"), loadPhoto(getUrl("a"), "full")]);

    expect(fakeApi.getRequests("GET /a.jpg")).toMatchObject([
      { headers: { Authorization: expect.stringMatching(/^Bearer /) } },
    ]);
  });

  it("downloads four photos at a time, and the newest request next", async () => {
    const names = ["a", "b", "c", "d", "e", "f"];

    await Promise.all(names.map((name) => loadPhoto(getUrl(name), "thumbnail")));

    expect(listDownloads()).toEqual(["a", "b", "c", "d", "f", "e"].map(getUrl));
  });

  it("downloads a photo again after the system has purged its file", async () => {
    await loadPhoto(getUrl("a"), "full");
    getDataFakes().cacheFiles.paths.clear();

    await loadPhoto(getUrl("a"), "full");

    expect(listDownloads()).toHaveLength(2);
  });

  it("falls back to the photo's URL on a full disk, and reports it", async () => {
    jest.spyOn(getDataFakes().cacheFiles, "write").mockRejectedValue(new Error("ENOSPC"));

    expect(await loadPhoto(getUrl("a"), "full")).toBe(getUrl("a"));
    expect(useStorageErrorStore.getState().codes).toEqual(["storage_full"]);
  });
});

describe("Photo", () => {
  const photo = buildPhoto();

  const showPhoto = async (size: "thumbnail" | "large" | "full") => {
    render(<Photo testID="photo" photo={photo} size={size} />);
    await flushTasks();
  };

  it.each([
    { size: "thumbnail", isCellular: false, isFullSize: false },
    { size: "large", isCellular: false, isFullSize: true },
    { size: "large", isCellular: true, isFullSize: false },
    { size: "full", isCellular: true, isFullSize: true },
  ] as const)(
    "of size $size with isCellular $isCellular loads the full-size file: $isFullSize",
    async ({ size, isCellular, isFullSize }) => {
      await setConnection({ isCellular });

      await showPhoto(size);

      expect(listDownloads()).toEqual([photo.thumbnail_url, ...(isFullSize ? [photo.url] : [])]);
    },
  );

  it("shows the stored thumbnail in place of a full-size photo when offline", async () => {
    const thumbnailUri = await loadPhoto(photo.thumbnail_url, "thumbnail");
    await setConnection({ isOnline: false });
    await restartDataLayer();

    await showPhoto("full");

    expect(getShownUri()).toBe(thumbnailUri);
  });

  it("loads when the connection returns", async () => {
    await setConnection({ isOnline: false });
    await showPhoto("thumbnail");

    await setConnection({ isOnline: true });
    await flushTasks();

    expect(getShownUri()).toMatch(/^file:\/\/\/cache\//);
  });
});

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

  it("is stored after sign-in if it is saved, without being opened", async () => {
    fakeApi.on("GET /me/saved-routes", buildPage([route]));
    fakeApi.on("GET /routes/:id", route);
    const stopSync = startFavouritesSync();

    await signIn();
    await flushTasks();
    stopSync();

    const queryKey = getRouteQueryKey({ path: { route_id: route.id } });
    expect(queryClient.getQueryData(queryKey)).toEqual(route);
    expect(listDownloads()).toEqual(expect.arrayContaining(thumbnailUrls));
    expect(await listPacks()).not.toEqual([]);
  });
});
