import { fakeApi, getDataFakes, restartDataLayer, signIn } from "@dev/testing/data-layer";
import { API_URL } from "@dev/testing/factories";
import {
  addLocalPhoto,
  getIsPhotoCached,
  getPhotoCacheBytes,
  loadPhoto,
  type PhotoTier,
} from "@/lib/cache/photo-cache";
import { useStorageErrorStore } from "@/lib/storage/storage-errors";

const MEGABYTE = 1_000_000;
const HOUR_MS = 60 * 60 * 1000;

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
