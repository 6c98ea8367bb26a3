import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, signIn } from "@dev/testing/data-layer";
import { buildMuralSummary } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook } from "@testing-library/react-native";
import { useLike } from "@/lib/outbox/toggles";
import { startDataNotices } from "@/shared/offline/data-notices";
import { useToastStore } from "@/shared/ui/toast/toast-store";

const likeMural = async () => {
  const mural = buildMuralSummary();
  const { result } = renderHook(() => useLike(mural));
  act(() => result.current.toggle());
  await flushTasks();
};

const getToastMessage = () => useToastStore.getState().toast?.message;

describe("data notices", () => {
  let stopNotices: () => void;

  beforeEach(async () => {
    await signIn();
    stopNotices = startDataNotices();
  });

  afterEach(() => stopNotices());

  it("say why a write was refused", async () => {
    fakeApi.on("PUT /likes", replyWithError(404, "not_found"));

    await likeMural();

    expect(getToastMessage()).toMatch(/^Like: not sent\. It has been removed/);
  });

  it("say that the disk is full when a write cannot be stored", async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));

    await likeMural();

    expect(getToastMessage()).toContain("storage is full");
  });
});
