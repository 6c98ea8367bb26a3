import { setAppState } from "@dev/testing/app-state";
import { advanceTime, flushTasks } from "@dev/testing/async-utils";
import { fakeApi, getDataFakes, setConnection, signIn } from "@dev/testing/data-layer";
import { buildTokens } from "@dev/testing/factories";
import { QueryObserver } from "@tanstack/react-query";
import {
  getMuralOptions,
  getUnreadCountOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import { signOut } from "@/lib/auth/session";
import { getSession } from "@/lib/auth/session-store";
import { queryClient } from "@/lib/cache/query-client";
import { startRealtime, watchMural } from "@/lib/realtime/realtime-client";

const ABNORMAL_CLOSURE = 1006;
const UNREAD_COUNT = "GET /notifications/unread.*";

const cleanups: (() => void)[] = [];

const getSocket = () => getDataFakes().realtimeSocket;

const countReloads = () => fakeApi.getRequests(UNREAD_COUNT).length - 1;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(0);
  fakeApi.on(UNREAD_COUNT, {});
  await signIn();
  const badge = new QueryObserver(queryClient, getUnreadCountOptions());
  cleanups.push(badge.subscribe(jest.fn()), startRealtime());
  await flushTasks();
});

afterEach(() => {
  for (const cleanup of cleanups.splice(0)) cleanup();
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

describe("the socket", () => {
  it("sends the token as a subprotocol and not in the URL", () => {
    expect(getSocket().getConnections()).toMatchObject([
      { url: "wss://api.test/ws", protocols: ["bearer", getSession()?.access] },
    ]);
  });

  it("reloads the notifications on a notification event", async () => {
    getSocket().emit({ type: "notification", notification_id: "1" });
    await flushTasks();

    expect(countReloads()).toBe(1);
  });

  it("doubles the delay before each reconnection", async () => {
    for (const delayMs of [1_000, 2_000, 4_000]) {
      getSocket().close(ABNORMAL_CLOSURE);
      await advanceTime(delayMs - 1);
      expect(getSocket().getConnections()).toHaveLength(0);
      await advanceTime(1);
      expect(getSocket().getConnections()).toHaveLength(1);
    }
  });

  it("reconnects with a refreshed token after close code 4401", async () => {
    const tokens = buildTokens();
    fakeApi.on("POST /auth/refresh", tokens);

    getSocket().close(4401);
    await advanceTime(1_000);

    expect(getSocket().getConnections()).toMatchObject([{ protocols: ["bearer", tokens.access] }]);
  });

  it("subscribes to a watched mural again after a reconnection", async () => {
    cleanups.push(watchMural("mural-1"));

    getSocket().close(ABNORMAL_CLOSURE);
    await advanceTime(1_000);

    expect(getSocket().getConnections()[0]?.sent).toEqual([
      { type: "subscribe", mural_id: "mural-1" },
    ]);
  });

  it("reloads the notifications that it may have missed in the background", async () => {
    getSocket().close(ABNORMAL_CLOSURE);

    await setAppState("active");

    expect(countReloads()).toBe(1);
  });

  it("reloads a watched mural after a reconnection", async () => {
    fakeApi.on("GET /murals/:id", {});
    const mural = new QueryObserver(queryClient, getMuralOptions({ path: { mural_id: "koi" } }));
    cleanups.push(mural.subscribe(jest.fn()), watchMural("koi"));
    await flushTasks();

    getSocket().close(ABNORMAL_CLOSURE);
    await advanceTime(1_000);

    expect(fakeApi.getRequests("GET /murals/koi")).toHaveLength(2);
  });

  it("reconnects when the device moves from Wi-Fi to cellular", async () => {
    const [wifiConnection] = getSocket().getConnections();

    await setConnection({ isCellular: true });

    expect(getSocket().getConnections()).toHaveLength(1);
    expect(getSocket().getConnections()).not.toContain(wifiConnection);
  });

  it("is replaced by polling while it cannot open", async () => {
    jest.spyOn(getSocket(), "connect").mockReturnValue({ send: jest.fn(), close: jest.fn() });
    getSocket().close(ABNORMAL_CLOSURE);

    await advanceTime(60_000);

    expect(countReloads()).toBe(2);
  });

  it("needs no polling while it is open", async () => {
    await advanceTime(60_000);

    expect(countReloads()).toBe(0);
  });

  it("waits for the network and then reconnects at once", async () => {
    await setConnection({ isOnline: false });
    getSocket().close(ABNORMAL_CLOSURE);
    await advanceTime(60_000);
    expect(getSocket().getConnections()).toHaveLength(0);

    await setConnection({ isOnline: true });

    expect(getSocket().getConnections()).toHaveLength(1);
  });

  it("closes at sign-out", async () => {
    await signOut();

    expect(getSocket().getConnections()).toEqual([]);
  });
});
