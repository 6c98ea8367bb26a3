import { defineScreenshots } from "../support/screenshots";

defineScreenshots("unknown link", async ({ openApp, capture }) => {
  await capture(await openApp("/no-such-screen"), "not-found");
});
