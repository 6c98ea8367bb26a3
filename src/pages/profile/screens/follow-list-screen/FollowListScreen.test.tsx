import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildPage } from "@dev/testing/factories";
import { expectText, pressButton } from "@dev/testing/mural-screen";
import { renderApp } from "@dev/testing/render";
import { buildRelatedUser } from "@dev/testing/social-factories";

beforeEach(() => signIn());

it("removes a follower from the list while offline", async () => {
  fakeApi.on("GET /users/walker/followers", buildPage([buildRelatedUser()]));
  await renderApp("/u/walker/followers");
  await pressButton("Remove follower Kobalt");
  await setConnection({ isOnline: false });

  await pressButton("Remove follower");

  await expectText("No followers to show");
});

it("leads a user who follows nobody to Search", async () => {
  fakeApi.on("GET /users/walker/following", buildPage([]));
  const app = await renderApp("/u/walker/following");

  await pressButton("Find artists");

  expect(app.getPathname()).toBe("/search");
});
