import { advanceTime, flushTasks } from "@dev/testing/async-utils";
import {
  fakeApi,
  getDataFakes,
  restartDataLayer,
  setConnection,
  signIn,
} from "@dev/testing/data-layer";
import { buildLocalPhotos, USER_ID } from "@dev/testing/factories";
import { dropConnection, replyWithError, timeOut } from "@dev/testing/fake-api";
import { createFakeServer } from "@dev/testing/fake-server";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { StorageFullError } from "@/lib/api/errors";
import { useStorageProblemStore } from "@/lib/cache/storage-problems";
import { likeAction } from "@/lib/outbox/actions/like-action";
import { discardWrite, enqueueWrite, retryWrite } from "@/lib/outbox/outbox";
import { getWrites } from "@/lib/outbox/outbox-store";
import { enqueueMural } from "@/lib/outbox/pending-murals";

const LIKES = "PUT /likes";
const MURALS = "POST /murals";
const PHOTOS = "POST /murals/:id/photos";

const newMural = { id: "new", title: "Koi", description: "Five carp", lat: 41.4, lng: 2.19 };

const waitForever = () => new Promise(() => undefined);

const enqueueLike = async (muralId = "existing", isLiked = true) => {
  const id = await enqueueWrite(likeAction, { muralId, title: "La veïna", isLiked });
  await flushTasks();
  return id;
};

const enqueueNewMural = async (photoCount = 1, id = newMural.id) => {
  const writeId = await enqueueMural({ ...newMural, id }, buildLocalPhotos(photoCount));
  await flushTasks();
  return writeId;
};

const reconnect = async () => {
  await setConnection({ isOnline: true });
  await flushTasks();
};

const restart = async () => {
  await restartDataLayer();
  await flushTasks();
};

const countRequests = (route: string) => fakeApi.getRequests(route).length;

let server: ReturnType<typeof createFakeServer>;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer(["existing", "other"]);
  server.install();
  await signIn();
});

afterEach(() => jest.useRealTimers());

describe("sending", () => {
  it("stores a write under its own key and its user before the request", async () => {
    let keysDuringRequest: readonly string[] = [];
    fakeApi.on(LIKES, async () => {
      keysDuringRequest = await AsyncStorage.getAllKeys();
    });

    const id = await enqueueLike();

    expect(keysDuringRequest).toContain(`user:${USER_ID}:outbox:${id}`);
  });

  it("removes a sent mural and its files", async () => {
    await enqueueNewMural(2);
    await restart();

    expect(server.getState().murals).toEqual({ new: 2 });
    expect(getWrites()).toEqual([]);
    expect(getDataFakes().documentFiles.paths.size).toBe(0);
  });

  it("coalesces unsent toggles into the last choice", async () => {
    await setConnection({ isOnline: false });
    for (const isLiked of [true, false, true]) await enqueueLike("existing", isLiked);

    await reconnect();

    expect(fakeApi.getRequests(LIKES).map(({ body }) => body.is_liked)).toEqual([true]);
  });

  it("holds a toggle while the previous one of its entity is in flight", async () => {
    fakeApi.on(LIKES, waitForever);

    await enqueueLike("existing", true);
    await enqueueLike("existing", false);

    expect(countRequests(LIKES)).toBe(1);
  });

  it("sends a like while an upload is in progress", async () => {
    fakeApi.on(PHOTOS, waitForever);
    await enqueueNewMural();

    await enqueueLike();

    expect(server.getState().likes).toEqual(["existing"]);
  });

  it("uploads one mural at a time", async () => {
    fakeApi.on(PHOTOS, waitForever);

    await enqueueNewMural(1, "first");
    await enqueueNewMural(1, "second");

    expect(countRequests(MURALS)).toBe(1);
  });

  it("holds a write until the mural that it uses is sent", async () => {
    fakeApi.on(MURALS, replyWithError(500));
    await enqueueNewMural();
    await enqueueLike("new");
    expect(countRequests(LIKES)).toBe(0);
    server.install();

    await advanceTime(5_000);

    expect(server.getState().likes).toEqual(["new"]);
  });
});

describe("retries", () => {
  it("follow after 5 s, 30 s, 2 min and 10 min, and then the write fails", async () => {
    fakeApi.on(LIKES, replyWithError(500));
    await enqueueLike();

    for (const [index, delayMs] of [5_000, 30_000, 120_000, 600_000].entries()) {
      await advanceTime(delayMs - 1);
      expect(countRequests(LIKES)).toBe(index + 1);
      await advanceTime(1);
      expect(countRequests(LIKES)).toBe(index + 2);
    }

    expect(getWrites()).toMatchObject([{ state: "failed", attempts: 5 }]);
  });

  it.each([replyWithError(408), replyWithError(429), replyWithError(503), timeOut()])(
    "follow a temporary failure (%#)",
    async (failure) => {
      fakeApi.on(LIKES, failure);
      await enqueueLike();

      await advanceTime(5_000);

      expect(countRequests(LIKES)).toBe(2);
    },
  );

  it("are not counted while the device is offline", async () => {
    fakeApi.on(LIKES, () => {
      getDataFakes().connectivity.setConnection({ isOnline: false });
      return dropConnection();
    });
    await enqueueLike();

    await advanceTime(24 * 60 * 60 * 1000);

    expect(getWrites()).toMatchObject([{ state: "queued", attempts: 0 }]);
  });

  it("start at once when the app returns to the foreground", async () => {
    fakeApi.on(LIKES, replyWithError(500));
    await enqueueLike();
    server.install();

    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener("active");
    await flushTasks();

    expect(getWrites()).toEqual([]);
  });

  it("repeat the id after a lost response, so the server stores one mural and one like", async () => {
    const seenRequests = new Set<string>();
    server.install(({ path }, handle) => {
      const response = handle();
      return seenRequests.has(path) ? response : seenRequests.add(path) && dropConnection();
    });
    await enqueueNewMural();
    await enqueueLike();

    await advanceTime(60_000);

    const [first, second] = fakeApi.getRequests(LIKES);
    expect(second?.body.id).toBe(first?.body.id);
    expect(server.getState()).toMatchObject({ murals: { new: 1 }, likes: ["existing"] });
    expect(getWrites()).toEqual([]);
  });
});

describe("a refusal", () => {
  beforeEach(() => fakeApi.on(MURALS, replyWithError(400, "invalid")));

  it("drops a toggle without a retry", async () => {
    await enqueueLike("deleted");

    await advanceTime(60_000);

    expect(countRequests(LIKES)).toBe(1);
    expect(getWrites()).toEqual([]);
  });

  it("keeps a mural's text and photos, also after a restart", async () => {
    await enqueueNewMural(2);

    await restart();

    expect(countRequests(MURALS)).toBe(1);
    expect(getWrites()).toMatchObject([{ state: "failed", payload: { mural: newMural } }]);
    expect(getDataFakes().documentFiles.paths.size).toBe(4);
  });

  it("can be retried", async () => {
    const id = await enqueueNewMural();
    server.install();

    await retryWrite(id);
    await flushTasks();

    expect(server.getState().murals).toEqual({ new: 1 });
  });

  it("of a photo, once discarded, deletes the unfinished mural from the server", async () => {
    server.install();
    fakeApi.on(PHOTOS, replyWithError(400, "photo_corrupt"));
    const id = await enqueueNewMural();

    await discardWrite(id);
    await flushTasks();

    expect(countRequests("DELETE /murals/new")).toBe(1);
  });

  it("can be discarded with its files", async () => {
    const id = await enqueueNewMural();

    await discardWrite(id);
    await restart();

    expect(getWrites()).toEqual([]);
    expect(getDataFakes().documentFiles.paths.size).toBe(0);
  });
});

describe("a restart", () => {
  it("sends the write that was in flight when the app was killed", async () => {
    fakeApi.on(LIKES, waitForever);
    await enqueueLike();
    server.install();

    await restart();

    expect(server.getState().likes).toEqual(["existing"]);
  });

  it("resumes a five-photo upload at the third photo, which was cut", async () => {
    const photos = buildLocalPhotos(5);
    server.install(({ body }, handle) => (body.id === photos[2]?.id ? waitForever() : handle()));
    await enqueueMural(newMural, photos);
    await flushTasks();
    server.install();

    await restart();

    const sentIndexes = fakeApi
      .getRequests(PHOTOS)
      .map(({ body }) => photos.findIndex(({ id }) => id === body.id));
    expect(sentIndexes).toEqual([0, 1, 2, 2, 3, 4]);
    expect(getWrites()).toEqual([]);
  });

  it("uploads queued photos after an update has moved the document directory", async () => {
    await setConnection({ isOnline: false });
    await enqueueNewMural();
    const { documentFiles } = getDataFakes();
    documentFiles.rootUri = "file:///moved";
    const getFormPart = jest.spyOn(documentFiles, "getFormPart");

    await restart();
    await reconnect();

    expect(await getFormPart.mock.results[0]?.value).toMatchObject({
      uri: expect.stringMatching(/^file:\/\/\/moved\//),
    });
    expect(server.getState().murals).toEqual({ new: 1 });
  });

  it.each([
    '{"version":1,"val',
    '{"version":2,"value":{}}',
    '{"version":1,"value":{"action":"like"}}',
  ])("sends the other writes and tells the user when one record reads %s", async (text) => {
    await setConnection({ isOnline: false });
    await AsyncStorage.setItem(`user:${USER_ID}:outbox:${await enqueueLike("other")}`, text);
    await enqueueLike();

    await restart();
    await reconnect();

    expect(server.getState().likes).toEqual(["existing"]);
    expect(useStorageProblemStore.getState().problems).toEqual(["unreadable_write"]);
  });
});

describe("a full disk", () => {
  it("rejects the new write, leaves none of its files and keeps the earlier writes", async () => {
    await setConnection({ isOnline: false });
    await enqueueLike();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));

    await expect(enqueueNewMural()).rejects.toBeInstanceOf(StorageFullError);
    await restart();

    expect(getWrites()).toMatchObject([{ action: "like" }]);
    expect(getDataFakes().documentFiles.paths.size).toBe(0);
  });
});
