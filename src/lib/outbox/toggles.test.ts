import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildMuralSummary } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook } from "@testing-library/react-native";
import { useLike } from "@/lib/outbox/toggles";

beforeEach(() => signIn());

describe("useLike", () => {
  const mural = buildMuralSummary({ like_count: 7 });

  const toggleLike = async () => {
    const { result } = renderHook(() => useLike(mural));
    act(() => result.current.toggle());
    await flushTasks();
    return result.current;
  };

  it("overlays a pending like on the fetched count", async () => {
    await setConnection({ isOnline: false });

    expect(await toggleLike()).toMatchObject({ isLiked: true, likeCount: 8, isPending: true });
  });

  it("does not render the row of another mural again", async () => {
    await setConnection({ isOnline: false });
    const otherMural = buildMuralSummary();
    const useOtherLike = jest.fn(useLike);
    renderHook(() => useOtherLike(otherMural));

    await toggleLike();

    expect(useOtherLike).toHaveBeenCalledTimes(1);
  });

  it("rolls back a refused like", async () => {
    fakeApi.on("PUT /likes", replyWithError(404, "not_found"));

    expect(await toggleLike()).toMatchObject({ isLiked: false, likeCount: 7 });
  });

  it("rolls back a like that cannot be stored", async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));

    expect(await toggleLike()).toMatchObject({ isLiked: false });
  });
});
