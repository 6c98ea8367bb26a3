import { expect, type Page } from "@playwright/test";
import { createBlock, listProfileRoutes } from "@/lib/api/generated/sdk.gen";
import { createAccount, startSession } from "../support/accounts";
import { API_URL } from "../support/environment";
import { defineScreenshots } from "../support/screenshots";

const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).first().click();

const pressButton = (page: Page, name: string) =>
  page.getByRole("button", { name }).first().click();

defineScreenshots("artist profile", async ({ openApp, t, capture }) => {
  const page = await openApp("/u/lluna", { account: await startSession("noa@example.com") });
  await expect(page.getByRole("heading", { name: "Lluna" })).toBeVisible();
  await capture(page, "profile-artist");

  await openTab(page, t("profile.tabs.map"));
  await page.mouse.wheel(0, 400);
  await capture(page, "profile-map");

  await pressButton(page, t("common.more"));
  await capture(page, "profile-menu");

  await capture(await openApp("/u/noa", { account: await createAccount() }), "profile-private");
});

defineScreenshots("own profile", async ({ openApp, t, capture }) => {
  const page = await openApp("/profile", { account: await startSession("marta@example.com") });
  await page.waitForLoadState("networkidle");
  await capture(page, "profile-own");

  await openTab(page, t("profile.tabs.routes"));
  await page.mouse.wheel(0, 400);
  await capture(page, "profile-routes");

  for (const [path, name] of [
    ["/u/marta/followers", "followers"],
    ["/favourites", "favourites"],
    ["/my-content", "my-content"],
  ] as const) {
    await page.goto(path, { waitUntil: "networkidle" });
    await capture(page, name);
  }
});

defineScreenshots("new account", async ({ openApp, capture }) => {
  await capture(await openApp("/profile"), "profile-guest");
  const page = await openApp("/profile", { account: await createAccount() });
  await capture(page, "profile-new");

  await page.goto("/favourites");
  await capture(page, "favourites-empty");
});

defineScreenshots("loading profile", async ({ openApp, capture }) => {
  const page = await openApp(`${API_URL}/health`, { account: await createAccount() });
  await page.route(`${API_URL}/users/lluna`, () => undefined);
  await page.goto("/u/lluna");
  await capture(page, "profile-loading");
});

defineScreenshots("blocked users", async ({ openApp, capture }) => {
  const account = await createAccount();
  const blockedUser = await createAccount({ display_name: "Biel" });
  await createBlock({ client: account.client, path: { user_id: blockedUser.me.id } });
  await capture(await openApp("/blocked", { account }), "blocked");
});

defineScreenshots("share pages", async ({ openApp, capture }) => {
  const { data } = await listProfileRoutes({
    client: (await createAccount()).client,
    path: { handle: "marta" },
  });
  const page = await openApp(`${API_URL}/r/${data.results[0]?.id}`);
  await capture(page, "share-route");

  await page.getByRole("listitem").first().getByRole("link").click();
  await capture(page, "share-mural");

  await page.goto(`${API_URL}/u/lluna`);
  await capture(page, "share-profile");
});
