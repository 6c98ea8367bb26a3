import { fakeApi, restartDataLayer, signIn } from "@dev/testing/data-layer";
import { buildTokens, USER_ID } from "@dev/testing/factories";
import { dropConnection, replyWithError } from "@dev/testing/fake-api";
import { getMe } from "@/lib/api/generated/sdk.gen";
import { getSession, getUserId, useSessionStore } from "@/lib/auth/session-store";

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

  it("expires the session when it is refused", async () => {
    expireAccessToken();
    fakeApi.on("POST /auth/refresh", replyWithError(401, "session_expired"));

    await catchError(getMe());

    expect(useSessionStore.getState()).toEqual({ session: null, hasExpired: true });
  });
});
