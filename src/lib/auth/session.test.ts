import { flushTasks } from "@dev/testing/async-utils";
import {
  fakeApi,
  getDataFakes,
  restartDataLayer,
  setConnection,
  signIn,
} from "@dev/testing/data-layer";
import { buildMural, buildPhoto, buildTokens, USER_ID } from "@dev/testing/factories";
import { dropConnection, replyWithError } from "@dev/testing/fake-api";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getErrorMessage, setFormErrors } from "@/lib/api/error-messages";
import { getMuralOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { client } from "@/lib/api/generated/client.gen";
import { getMe } from "@/lib/api/generated/sdk.gen";
import { cancelGuestPrompt, requireAccount } from "@/lib/auth/guest-prompt";
import { signOut } from "@/lib/auth/session";
import { getSession, getUserId, useSessionStore } from "@/lib/auth/session-store";
import { loadPhoto } from "@/lib/cache/photo-cache";
import { queryClient } from "@/lib/cache/query-client";
import { useLanguageStore } from "@/lib/i18n/language-store";
import { likeAction } from "@/lib/outbox/actions/like-action";
import { enqueueWrite } from "@/lib/outbox/outbox";

const OTHER_USER_ID = "00000000-0000-4000-8000-000000000002";
const like = { muralId: "mural-1", title: "La veïna", isLiked: true };
const buildMuralOptions = () => getMuralOptions({ path: { mural_id: "mural-1" } });

/** Makes `GET /me` reject the current access token, and accept the one that a refresh returns. */
const expireAccessToken = () => {
  const tokens = buildTokens();
  fakeApi.on("POST /auth/refresh", tokens);
  fakeApi.on("GET /me", ({ headers }) =>
    headers.Authorization === `Bearer ${tokens.access}` ? {} : replyWithError(401),
  );
  return tokens;
};

const catchError = (promise: Promise<unknown>) => promise.catch((error: unknown) => error);

describe("requests", () => {
  it("carry the access token and the language", async () => {
    await signIn();
    useLanguageStore.setState({ chosenLanguage: "ca" });

    await getMe();

    expect(fakeApi.getRequests("GET /me")[0]?.headers).toMatchObject({
      Authorization: `Bearer ${getSession()?.access}`,
      "Accept-Language": "ca",
    });
  });

  it("carry no token to another host", async () => {
    await signIn();

    await loadPhoto("https://api.test.example/photo.jpg", "full");

    expect(fakeApi.getRequests("GET /photo.jpg")[0]?.headers).not.toHaveProperty("Authorization");
  });

  it("time out after 15 s", () => {
    expect(client.getConfig().timeout).toBe(15_000);
  });
});

describe("token refresh", () => {
  beforeEach(() => signIn());

  it("runs once when three requests get 401 together, and replays all three", async () => {
    expireAccessToken();

    await Promise.all([getMe(), getMe(), getMe()]);

    expect(fakeApi.getRequests("POST /auth/refresh")).toHaveLength(1);
    expect(fakeApi.getRequests("GET /me")).toHaveLength(6);
    expect(getUserId()).toBe(USER_ID);
  });

  it("stores the rotated tokens for the next launch", async () => {
    const tokens = expireAccessToken();
    await getMe();

    await restartDataLayer();

    expect(getSession()).toMatchObject(tokens);
  });

  it("replays a request only once", async () => {
    expireAccessToken();
    fakeApi.on("GET /me", replyWithError(401));

    await catchError(getMe());

    expect(fakeApi.getRequests("GET /me")).toHaveLength(2);
  });

  it.each([dropConnection(), replyWithError(500)])(
    "keeps the session when it fails with $status",
    async (failure) => {
      expireAccessToken();
      fakeApi.on("POST /auth/refresh", failure);

      await catchError(getMe());

      expect(getUserId()).toBe(USER_ID);
    },
  );

  it("expires the session when refused, and sends the outbox after the next sign-in", async () => {
    fakeApi.on("POST /auth/refresh", replyWithError(401, "session_expired"));
    fakeApi.on("PUT /likes", replyWithError(401));
    await enqueueWrite(likeAction, like);
    await flushTasks();
    expect(useSessionStore.getState()).toEqual({ session: null, hasExpired: true });
    fakeApi.on("PUT /likes", { is_liked: true, like_count: 1 });

    await signIn();
    await flushTasks();

    expect(fakeApi.getRequests("PUT /likes")).toHaveLength(2);
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining("outbox"));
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

describe("requireAccount", () => {
  it("completes a guest's action after sign-in", async () => {
    const action = jest.fn();
    requireAccount(action);
    expect(action).not.toHaveBeenCalled();

    await signIn();

    expect(action).toHaveBeenCalledTimes(1);
  });

  it("drops the action when the guest dismisses the sheet", async () => {
    const action = jest.fn();
    requireAccount(action);
    cancelGuestPrompt();

    await signIn();

    expect(action).not.toHaveBeenCalled();
  });
});

describe("error messages", () => {
  it.each([
    [dropConnection(), "Check your connection"],
    [replyWithError(429, "throttled"), "Too many attempts"],
    [replyWithError(400, "code_from_a_newer_server"), "Something went wrong"],
  ])("explain a failure to the user (%#)", async (failure, expectedText) => {
    fakeApi.on("GET /me", failure);

    expect(getErrorMessage(await catchError(getMe()))).toContain(expectedText);
  });

  it("go to the field that the server names", async () => {
    const setError = jest.fn();
    fakeApi.on("GET /me", replyWithError(400, "invalid", { bio: [{ code: "max_length" }] }));

    setFormErrors(await catchError(getMe()), setError, ["handle", "bio"]);

    expect(setError.mock.calls).toEqual([["bio", { message: "It’s too long." }]]);
  });
});
