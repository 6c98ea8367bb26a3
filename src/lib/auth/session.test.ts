import { flushTasks } from "@dev/testing/async-utils";
import {
  fakeApi,
  getDataFakes,
  restartDataLayer,
  setConnection,
  signIn,
} from "@dev/testing/data-layer";
import { buildMural, buildPhoto, USER_ID } from "@dev/testing/factories";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getMuralOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { getMe } from "@/lib/api/generated/sdk.gen";
import { signOut } from "@/lib/auth/session";
import { subscribeToUserChange } from "@/lib/auth/session-store";
import { clearSession } from "@/lib/auth/stored-session";
import { loadPhoto } from "@/lib/cache/photo-cache";
import { queryClient } from "@/lib/cache/query-client";
import { likeAction } from "@/lib/outbox/actions/like-action";
import { enqueueWrite } from "@/lib/outbox/outbox";

const OTHER_USER_ID = "00000000-0000-4000-8000-000000000002";
const like = { muralId: "mural-1", title: "La veïna", isLiked: true };
const buildMuralOptions = () => getMuralOptions({ path: { mural_id: "mural-1" } });

describe("the outbox of an expired session", () => {
  const listSentValues = () => fakeApi.getRequests("PUT /likes").map(({ body }) => body.is_liked);

  beforeEach(async () => {
    await signIn();
    await setConnection({ isOnline: false });
    await enqueueWrite(likeAction, like);
    await clearSession({ hasExpired: true });
    await setConnection({ isOnline: true });
    fakeApi.on("PUT /likes", {});
  });

  it("is sent after the next sign-in", async () => {
    await signIn();
    await flushTasks();

    expect(listSentValues()).toEqual([true]);
  });

  it("cannot undo a write made as the next session starts", async () => {
    const unsubscribe = subscribeToUserChange(
      () => void enqueueWrite(likeAction, { ...like, isLiked: false }),
    );

    await signIn();
    await flushTasks();
    unsubscribe();

    expect(listSentValues().at(-1)).toBe(false);
  });
});

describe("a second user", () => {
  beforeEach(async () => {
    await signIn();
    fakeApi.on("GET /murals/:id", buildMural({ visibility: "private" }));
  });

  describe("after the previous user signed out", () => {
    beforeEach(async () => {
      await queryClient.fetchQuery(buildMuralOptions());
      await loadPhoto(buildPhoto().url, "full");
      await setConnection({ isOnline: false });
      await enqueueWrite(likeAction, like, { "photo.jpg": "file:///picked.jpg" });

      await signOut();
      await setConnection({ isOnline: true });
      await signIn(OTHER_USER_ID);
      await restartDataLayer();
      await flushTasks();
    });

    it("sees none of their responses", () => {
      expect(queryClient.getQueryData(buildMuralOptions().queryKey)).toBeUndefined();
    });

    it("sends none of their writes", () => {
      expect(fakeApi.getRequests("PUT /likes")).toEqual([]);
    });

    it("keeps none of their records and files", async () => {
      expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining(USER_ID));
      expect([...getDataFakes().documentFiles.paths, ...getDataFakes().cacheFiles.paths]).toEqual(
        [],
      );
    });
  });

  it("does not send the outbox of a user who never signed out", async () => {
    await setConnection({ isOnline: false });
    await enqueueWrite(likeAction, like);

    await signIn(OTHER_USER_ID);
    await setConnection({ isOnline: true });
    await flushTasks();

    expect(fakeApi.getRequests("PUT /likes")).toEqual([]);
  });

  it("does not receive a response that was in flight for the first", async () => {
    fakeApi.on("GET /me", async () => {
      await signIn(OTHER_USER_ID);
      return { email: "first@example.com" };
    });

    await expect(getMe()).rejects.toThrow("The session ended");
  });
});
