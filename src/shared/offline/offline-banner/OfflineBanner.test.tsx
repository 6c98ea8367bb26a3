import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildLocalPhotos } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { renderWithProviders } from "@dev/testing/render";
import { act, screen } from "@testing-library/react-native";
import { enqueueMural } from "@/lib/outbox/pending-murals";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";

const addMural = async () => {
  await act(() => enqueueMural({ id: "new", title: "Koi", lat: 0, lng: 0 }, buildLocalPhotos(1)));
  await flushTasks();
};

beforeEach(() => signIn());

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
