import type { Page } from "@playwright/test";
import { APP_URL } from "./environment";

/** Cuts the network. The app's own files still load, because a phone has them installed. */
export const goOffline = async (page: Page) => {
  const context = page.context();
  // Chromium treats a fulfilled page as a public site, which needs this to call localhost.
  await context.grantPermissions(["local-network-access"]);
  await context.route(`${APP_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
};

export const goOnline = async (page: Page) => {
  await page.context().unrouteAll({ behavior: "ignoreErrors" });
  await page.context().setOffline(false);
};
