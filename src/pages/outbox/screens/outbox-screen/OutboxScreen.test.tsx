import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildLocalPhotos } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { createFakeServer } from "@dev/testing/fake-server";
import { pressButton } from "@dev/testing/interactions";
import { renderWithProviders } from "@dev/testing/render";
import { act, screen } from "@testing-library/react-native";
import { enqueueMural } from "@/lib/outbox/pending-murals";
import { OutboxScreen } from "@/pages/outbox/screens/outbox-screen/OutboxScreen";

const newMural = { id: "new", title: "Koi", description: "Five carp", lat: 41.4, lng: 2.19 };

const addMural = async () => {
  await act(() => enqueueMural(newMural, buildLocalPhotos(2)));
  await flushTasks();
};

beforeEach(() => signIn());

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
