import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, getDataFakes, setConnection, signIn } from "@dev/testing/data-layer";
import { buildLocalPhotos, USER_ID } from "@dev/testing/factories";
import { createFakeServer } from "@dev/testing/fake-server";
import {
  enqueueLike,
  enqueueNewMural,
  LIKES,
  newMural,
  PHOTOS,
  restartOutbox,
  restoreConnection,
  waitForever,
} from "@dev/testing/outbox";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { StorageFullError } from "@/lib/api/errors";
import { getWrites } from "@/lib/outbox/outbox-store";
import { enqueueMural } from "@/lib/outbox/pending-murals";
import { useStorageErrorStore } from "@/lib/storage/storage-errors";

let server: ReturnType<typeof createFakeServer>;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer(["existing", "other"]);
  server.install();
  await signIn();
});

afterEach(() => jest.useRealTimers());

describe("a restart", () => {
  it("sends the write that was in flight when the app was killed", async () => {
    fakeApi.on(LIKES, waitForever);
    await enqueueLike();
    server.install();

    await restartOutbox();

    expect(server.getState().likes).toEqual(["existing"]);
  });

  it("resumes a five-photo upload at the third photo, which was cut", async () => {
    const photos = buildLocalPhotos(5);
    server.install(({ body }, handle) => (body.id === photos[2]?.id ? waitForever() : handle()));
    await enqueueMural(newMural, photos);
    await flushTasks();
    server.install();

    await restartOutbox();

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

    await restartOutbox();
    await restoreConnection();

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

    await restartOutbox();
    await restoreConnection();

    expect(server.getState().likes).toEqual(["existing"]);
    expect(useStorageErrorStore.getState().codes).toEqual(["unreadable_write"]);
  });
});

describe("a full disk", () => {
  it("rejects the new write, leaves none of its files and keeps the earlier writes", async () => {
    await setConnection({ isOnline: false });
    await enqueueLike();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));

    await expect(enqueueNewMural()).rejects.toBeInstanceOf(StorageFullError);
    await restartOutbox();

    expect(getWrites()).toMatchObject([{ action: "like" }]);
    expect(getDataFakes().documentFiles.paths.size).toBe(0);
  });
});
