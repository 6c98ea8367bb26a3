import { setAppState } from "@dev/testing/app-state";
import { advanceTime, flushTasks } from "@dev/testing/async-utils";
import { fakeApi, getDataFakes, setConnection, signIn } from "@dev/testing/data-layer";
import { USER_ID } from "@dev/testing/factories";
import { dropConnection, replyWithError, timeOut } from "@dev/testing/fake-api";
import { createFakeServer } from "@dev/testing/fake-server";
import {
  countRequests,
  enqueueLike,
  enqueueNewMural,
  LIKES,
  MURALS,
  newMural,
  PHOTOS,
  restartOutbox,
  restoreConnection,
  waitForever,
} from "@dev/testing/outbox";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { discardWrite, retryWrite } from "@/lib/outbox/outbox";
import { getWrites } from "@/lib/outbox/outbox-store";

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

  it("delivers a mural with each of its photos", async () => {
    await enqueueNewMural(2);

    expect(server.getState().murals).toEqual({ new: 2 });
  });

  it("removes a sent mural and its files", async () => {
    await enqueueNewMural(2);

    await restartOutbox();

    expect(getWrites()).toEqual([]);
    expect(getDataFakes().documentFiles.paths.size).toBe(0);
  });

  it("coalesces unsent toggles into the last choice", async () => {
    await setConnection({ isOnline: false });
    for (const isLiked of [true, false, true]) await enqueueLike("existing", isLiked);

    await restoreConnection();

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

    await setAppState("active");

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

    await restartOutbox();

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
    await restartOutbox();

    expect(getWrites()).toEqual([]);
    expect(getDataFakes().documentFiles.paths.size).toBe(0);
  });
});
