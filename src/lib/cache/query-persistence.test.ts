import { flushTasks } from "@dev/testing/async-utils";
import {
  fakeApi,
  getDataFakes,
  restartDataLayer,
  setConnection,
  signIn,
} from "@dev/testing/data-layer";
import {
  buildLocalPhotos,
  buildMural,
  buildMuralSummary,
  buildPage,
  buildPhoto,
  USER_ID,
} from "@dev/testing/factories";
import { replyWithError, timeOut } from "@dev/testing/fake-api";
import { QueryWrapper } from "@dev/testing/QueryWrapper";
import { useQuery } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import {
  getMuralOptions,
  listOwnMuralsInfiniteOptions,
  listOwnMuralsOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import { getUserId } from "@/lib/auth/session-store";
import { clearCache } from "@/lib/cache/clear-cache";
import { findMuralPreview } from "@/lib/cache/mural-preview";
import { addLocalPhoto } from "@/lib/cache/photo-cache";
import { queryClient } from "@/lib/cache/query-client";
import { patchCachedEntity } from "@/lib/cache/update-cache";
import { getWrites } from "@/lib/outbox/outbox-store";
import { enqueueMural } from "@/lib/outbox/pending-murals";
import { useStorageErrorStore } from "@/lib/storage/storage-errors";

const DAY_MS = 24 * 60 * 60 * 1000;
const MURAL = "GET /murals/:id";

const getOptions = (id: string) => getMuralOptions({ path: { mural_id: id } });

const getCachedMural = (id: string) => queryClient.getQueryData(getOptions(id).queryKey);

const fetchMural = async (id: string) => {
  jest.setSystemTime(Date.now() + 1);
  await queryClient.prefetchQuery({ ...getOptions(id), staleTime: 0 });
};

const showMural = async (id: string) => {
  const view = renderHook(() => useQuery({ ...getOptions(id), notifyOnChangeProps: "all" }), {
    wrapper: QueryWrapper,
  });
  await flushTasks();
  return view;
};

const readRecords = () => getDataFakes().recordStorage.readByPrefix("query:");

const getErrorCodes = () => useStorageErrorStore.getState().codes;

beforeEach(() => {
  jest.useFakeTimers();
  fakeApi.on(MURAL, ({ params }) => buildMural({ id: params.id }));
});

afterEach(() => jest.useRealTimers());

describe("stored reads", () => {
  it("show after a cold start without a network, still signed in", async () => {
    await signIn();
    await fetchMural("a");
    await setConnection({ isOnline: false });

    await restartDataLayer();
    const { result } = await showMural("a");

    expect(result.current.data?.id).toBe("a");
    expect(getUserId()).toBe(USER_ID);
  });

  it("stay on screen when the reload times out", async () => {
    await fetchMural("a");
    await restartDataLayer();
    fakeApi.on(MURAL, timeOut());

    const { result } = await showMural("a");

    expect(result.current).toMatchObject({ data: { id: "a" }, isError: true });
  });

  it("hold the last 500 viewed murals", async () => {
    for (let index = 0; index < 500; index += 1) await fetchMural(String(index));
    jest.setSystemTime(Date.now() + 1);
    (await showMural("0")).unmount();

    await fetchMural("500");
    await restartDataLayer();

    expect(await readRecords()).toHaveLength(500);
    expect(["0", "1", "2", "500"].filter(getCachedMural)).toEqual(["0", "2", "500"]);
  });

  it.each([
    { ageDays: 29.9, recordCount: 1 },
    { ageDays: 30.1, recordCount: 0 },
  ])("number $recordCount after $ageDays days", async ({ ageDays, recordCount }) => {
    await fetchMural("a");
    jest.setSystemTime(Date.now() + ageDays * DAY_MS);

    await restartDataLayer();

    expect(["a"].filter(getCachedMural)).toHaveLength(recordCount);
    expect(await readRecords()).toHaveLength(recordCount);
  });

  it("take one record a key, so more than 2 MB stays readable on Android", async () => {
    const description = "x".repeat(50_000);
    fakeApi.on(MURAL, ({ params }) => buildMural({ id: params.id, description }));
    const ids = Array.from({ length: 50 }, (_, index) => String(index));
    for (const id of ids) await fetchMural(id);

    await restartDataLayer();

    const recordSizes = (await readRecords()).map(([, value]) => value?.length ?? 0);
    expect(Math.max(...recordSizes)).toBeLessThan(60_000);
    expect(ids.filter(getCachedMural)).toEqual(ids);
  });

  it("lose a mural that answers 404, in lists too", async () => {
    fakeApi.on("GET /me/murals", buildPage([buildMuralSummary({ id: "a" })]));
    await queryClient.prefetchQuery(listOwnMuralsOptions());
    await fetchMural("a");
    fakeApi.on(MURAL, replyWithError(404, "not_found"));

    await fetchMural("a");
    await restartDataLayer();

    expect(findMuralPreview("a")).toBeUndefined();
  });

  it("lose a listed mural whose first request answers 404", async () => {
    fakeApi.on("GET /me/murals", buildPage([buildMuralSummary({ id: "a" })]));
    await queryClient.prefetchQuery(listOwnMuralsOptions());
    fakeApi.on(MURAL, replyWithError(404, "not_found"));

    await fetchMural("a");

    expect(findMuralPreview("a")).toBeUndefined();
  });

  it("lose the photo files of a mural that answers 404", async () => {
    const photo = buildPhoto();
    fakeApi.on(MURAL, buildMural({ id: "a", photos: [photo] }));
    await fetchMural("a");
    await addLocalPhoto(photo.url, "file:///photo.jpg", "full");
    await addLocalPhoto(photo.thumbnail_url, "file:///thumbnail.jpg", "thumbnail");
    fakeApi.on(MURAL, replyWithError(404, "not_found"));

    await fetchMural("a");

    expect([...getDataFakes().cacheFiles.paths]).toEqual([]);
  });

  it("keep the first five pages of a list", async () => {
    fakeApi.on("GET /me/murals", () => buildPage([buildMuralSummary()], "next"));
    const options = listOwnMuralsInfiniteOptions();
    await queryClient.prefetchInfiniteQuery({
      ...options,
      initialPageParam: {},
      getNextPageParam: ({ next_cursor }) => next_cursor,
      pages: 7,
    });

    await restartDataLayer();

    expect(queryClient.getQueryData(options.queryKey)?.pages).toHaveLength(5);
  });

  it("include the result of a write", async () => {
    await fetchMural("a");

    patchCachedEntity("a", { is_liked: true });
    await restartDataLayer();

    expect(getCachedMural("a")?.is_liked).toBe(true);
  });

  it.each([
    { text: "{truncated", codes: ["unreadable_record"] },
    { text: '{"version":1,"value":{}}', codes: ["unreadable_record"] },
    { text: '{"version":0,"value":{}}', codes: [] },
  ])("lose only the record that reads $text", async ({ text, codes }) => {
    await fetchMural("a");
    await getDataFakes().recordStorage.write("query:other", text);

    await restartDataLayer();

    expect(getCachedMural("a")).toBeDefined();
    expect(await readRecords()).toHaveLength(1);
    expect(getErrorCodes()).toEqual(codes);
  });

  it("stay usable on a full disk, which is reported once", async () => {
    jest.spyOn(getDataFakes().recordStorage, "write").mockRejectedValue(new Error("SQLITE_FULL"));

    await fetchMural("a");
    await fetchMural("b");

    expect(getCachedMural("b")).toBeDefined();
    expect(getErrorCodes()).toEqual(["storage_full"]);
  });

  it("are cleared without touching the outbox", async () => {
    await signIn();
    await fetchMural("a");
    await setConnection({ isOnline: false });
    await enqueueMural({ id: "new", title: "Koi", lat: 0, lng: 0 }, buildLocalPhotos(1));

    await clearCache();
    await restartDataLayer();

    expect(getCachedMural("a")).toBeUndefined();
    expect(getWrites()).toHaveLength(1);
    expect(getDataFakes().documentFiles.paths.size).toBe(2);
  });
});
