import { createFakeConnectivity } from "@dev/fakes/fake-connectivity";
import { createFakePushService } from "@dev/fakes/fake-push-service";
import { createMemoryOfflineMaps } from "@dev/fakes/memory-offline-maps";
import { createMemorySocket } from "@dev/fakes/memory-socket";
import {
  createMemoryFileStorage,
  createMemoryRecordStorage,
  createMemoryTokenStorage,
} from "@dev/fakes/memory-storage";
import { API_URL, buildMe, buildTokens, USER_ID } from "@dev/testing/factories";
import { createFakeApi } from "@dev/testing/fake-api";
import { act } from "@testing-library/react-native";
import { client } from "@/lib/api/generated/client.gen";
import { cancelGuestPrompt } from "@/lib/auth/guest-prompt";
import { startSession } from "@/lib/auth/session";
import { getUserId } from "@/lib/auth/session-store";
import { queryClient } from "@/lib/cache/query-client";
import { startDataLayer, stopDataLayer } from "@/lib/data-layer/start-data-layer";
import { useStorageErrorStore } from "@/lib/storage/storage-errors";
import type { Connection } from "@/services/connectivity/types";
import { getServices } from "@/services/provider";

export const createDataFakes = () => ({
  apiUrl: API_URL,
  connectivity: createFakeConnectivity(),
  realtimeSocket: createMemorySocket(),
  push: createFakePushService(null),
  tokenStorage: createMemoryTokenStorage(),
  recordStorage: createMemoryRecordStorage(),
  documentFiles: createMemoryFileStorage("file:///documents"),
  cacheFiles: createMemoryFileStorage("file:///cache"),
  offlineMaps: createMemoryOfflineMaps(),
});

/** The current test's services, with the controls of the fakes. */
export const getDataFakes = () => getServices() as unknown as ReturnType<typeof createDataFakes>;

export const fakeApi = createFakeApi(() => getDataFakes().connectivity.getConnection().isOnline);

export const resetDataLayer = async (): Promise<void> => {
  fakeApi.reset();
  fakeApi.on("GET /.*\\.jpg", new ArrayBuffer(1));
  fakeApi.on("GET /me", () => buildMe({ id: getUserId() ?? USER_ID }));
  fakeApi.on("PATCH /me", ({ body }) => buildMe({ id: getUserId() ?? USER_ID, ...body }));
  client.setConfig({ adapter: fakeApi.adapter });
  const defaults = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({ ...defaults, queries: { ...defaults.queries, retry: false } });
  useStorageErrorStore.setState({ codes: [] });
  cancelGuestPrompt();
  await startDataLayer();
};

export const signIn = (userId = USER_ID) => act(() => startSession(buildTokens(userId)));

export const setConnection = (change: Partial<Connection>) =>
  act(async () => getDataFakes().connectivity.setConnection(change));

/** Keeps only what is on disk. Unmount the app first, and render it again afterwards. */
export const restartDataLayer = async (): Promise<void> => {
  stopDataLayer();
  await startDataLayer();
};
