import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildLocalPhotos, buildMuralSummary } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { createFakeServer } from "@dev/testing/fake-server";
import { pressButton } from "@dev/testing/interactions";
import { renderWithProviders } from "@dev/testing/render";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook, screen } from "@testing-library/react-native";
import { enqueueMural } from "@/lib/outbox/pending-murals";
import { useLike } from "@/lib/outbox/toggles";
import { OutboxScreen } from "@/pages/outbox/screens/outbox-screen/OutboxScreen";
import { startDataNotices } from "@/shared/offline/data-notices";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { hideToast, useToastStore } from "@/shared/ui/toast/toast-store";

const newMural = { id: "new", title: "Koi", description: "Five carp", lat: 41.4, lng: 2.19 };

const addMural = async () => {
  await act(() => enqueueMural(newMural, buildLocalPhotos(2)));
  await flushTasks();
};

let stopNotices: () => void;

beforeEach(async () => {
  await signIn();
  hideToast();
  stopNotices = startDataNotices();
});

afterEach(() => stopNotices());

describe("OutboxScreen", () => {
  it("lists a write made offline, and is empty once it is sent", async () => {
    createFakeServer([]).install();
    await setConnection({ isOnline: false });
    await addMural();
    await renderWithProviders(<OutboxScreen />);
    expect(screen.getByText("Sends when you’re online")).toBeOnTheScreen();

    await setConnection({ isOnline: true });

    expect(await screen.findByText("All sent")).toBeOnTheScreen();
  });

  describe("with a refused mural", () => {
    beforeEach(async () => {
      fakeApi.on("POST /murals", replyWithError(413, "body_too_large"));
      await addMural();
      await renderWithProviders(<OutboxScreen />);
    });

    it("shows the reason beside the user's text", () => {
      expect(screen.getByText("Not sent. It’s too large to send.")).toBeOnTheScreen();
      expect(screen.getByText("Five carp")).toBeOnTheScreen();
    });

    it("sends it on Retry", async () => {
      const server = createFakeServer([]);
      server.install();

      await pressButton("Retry");

      expect(server.getState().murals).toEqual({ new: 2 });
    });

    it("removes it on Discard, after a confirmation", async () => {
      await pressButton("Discard");
      expect(screen.getByText("Five carp", { includeHiddenElements: true })).toBeOnTheScreen();

      await pressButton("Discard");

      expect(await screen.findByText("All sent")).toBeOnTheScreen();
    });
  });
});

describe("OfflineBanner", () => {
  beforeEach(() => renderWithProviders(<OfflineBanner />));

  it("is hidden while online", () => {
    expect(screen.queryByText("Offline")).toBeNull();
  });

  it("counts the unsent writes while offline", async () => {
    await setConnection({ isOnline: false });

    await addMural();

    expect(screen.getByRole("button", { name: /1 to send/ })).toBeOnTheScreen();
  });

  it("stays while online if a write has failed", async () => {
    fakeApi.on("POST /murals", replyWithError(400));

    await addMural();

    expect(screen.getByText("1 change wasn’t sent")).toBeOnTheScreen();
  });
});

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

  it("rolls back a refused like and says why", async () => {
    fakeApi.on("PUT /likes", replyWithError(404, "not_found"));

    expect(await toggleLike()).toMatchObject({ isLiked: false, likeCount: 7 });
    expect(useToastStore.getState().toast?.message).toMatch(
      /^Like: not sent\. It has been removed/,
    );
  });

  it("says that the disk is full when the like cannot be stored", async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));

    expect(await toggleLike()).toMatchObject({ isLiked: false });
    expect(useToastStore.getState().toast?.message).toContain("storage is full");
  });
});
