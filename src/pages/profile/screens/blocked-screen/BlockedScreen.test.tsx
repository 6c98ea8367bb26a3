import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { buildPage } from "@dev/testing/factories";
import { expectText, pressButton } from "@dev/testing/mural-screen";
import { renderApp } from "@dev/testing/render";
import { buildRelatedUser } from "@dev/testing/social-factories";

beforeEach(() => signIn());

it("unblocks a user while offline", async () => {
  fakeApi.on("GET /blocks", buildPage([buildRelatedUser()]));
  await renderApp("/blocked");
  await pressButton("Unblock Kobalt");
  await setConnection({ isOnline: false });

  await pressButton("Unblock");

  await expectText("Nobody is blocked");
});
