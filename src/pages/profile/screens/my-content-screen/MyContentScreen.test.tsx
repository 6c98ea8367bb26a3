import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildLocalPhotos, buildMuralSummary, buildPage } from "@dev/testing/factories";
import { expectText } from "@dev/testing/mural-screen";
import { renderApp } from "@dev/testing/render";
import { act } from "@testing-library/react-native";
import { enqueueMural } from "@/lib/outbox/pending-murals";

beforeEach(() => signIn());

it("shows each item's visibility and state", async () => {
  fakeApi.on(
    "GET /me/murals",
    buildPage([buildMuralSummary({ visibility: "private", status: "hidden" })]),
  );

  await renderApp("/my-content");

  await expectText("Only me");
  await expectText("Under review");
});

it("shows a published item's age", async () => {
  const publishedAt = new Date(Date.now() - 3.5 * 86_400_000).toISOString();
  fakeApi.on("GET /me/murals", buildPage([buildMuralSummary({ published_at: publishedAt })]));

  await renderApp("/my-content");

  await expectText("3 days ago");
});

it("lists a pending upload", async () => {
  await setConnection({ isOnline: false });
  const mural = { id: "pending", title: "Four roses", lat: 41.4, lng: 2.2 };
  await act(async () => enqueueMural(mural, await buildLocalPhotos(1)));

  await renderApp("/my-content");

  await expectText("Four roses");
  await expectText("1 change waiting to send");
});
