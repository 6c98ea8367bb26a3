import { expect, type Page } from "@playwright/test";
import { createBlock, listProfileRoutes } from "@/lib/api/generated/sdk.gen";
import { createAccount, startSession } from "../support/accounts";
import { getButton, pressButton } from "../support/buttons";
import { API_URL } from "../support/environment";
import { defineScreenshots } from "../support/screenshots";

const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).first().click();

defineScreenshots("artist profile", async ({ openApp, t, capture }) => {
  const page = await openApp("/u/lluna", { account: await startSession("noa@example.com") });
  await expect(page.getByRole("heading", { name: "Lluna" })).toBeVisible();
  await capture(page, "profile-artist");

  await openTab(page, t("profile.tabs.map"));
  await page.mouse.wheel(0, 400);
  await capture(page, "profile-map");

  await pressButton(page, t("common.more"));
  await capture(page, "profile-menu");

  await pressButton(page, t("profile.block.label"));
  await capture(page, "profile-block");
});

defineScreenshots("private profile", async ({ openApp, t, capture }) => {
  const { me } = await createAccount({
    display_name: "Maria del Mar Puigdomènech i Casadevall",
    bio: "Només per als amics.",
    is_artist: true,
    profile_public: false,
  });
  const page = await openApp(`/u/${me.handle}`, { account: await createAccount() });
  await capture(page, "profile-private");

  await page.context().setOffline(true);
  await getButton(page, t("profile.follow.descriptions.none", { name: me.display_name })).click();
  await capture(page, "profile-requested-offline");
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

  await page.goto("/favourites");
  await openTab(page, t("profile.tabs.routes"));
  await capture(page, "favourites-routes");

  await pressButton(page, t("profile.favourites.followed"));
  await capture(page, "favourites-followed");
});

defineScreenshots("new account", async ({ openApp, capture }) => {
  await capture(await openApp("/profile"), "profile-guest");
  const account = await createAccount();
  const page = await openApp("/profile", { account });
  await capture(page, "profile-new");

  for (const [path, name] of [
    [`/u/${account.me.handle}/following`, "following-empty"],
    ["/favourites", "favourites-empty"],
    ["/my-content", "my-content-empty"],
    ["/blocked", "blocked-empty"],
  ] as const) {
    await page.goto(path);
    await capture(page, name);
  }
});

defineScreenshots("profile while loading and failing", async ({ openApp, t, capture }) => {
  const page = await openApp(`${API_URL}/health`, { account: await createAccount() });
  await page.route(`${API_URL}/users/lluna`, () => undefined);
  await page.goto("/u/lluna");
  await capture(page, "profile-loading");

  await page.route(`${API_URL}/users/lluna`, (route) => route.fulfill({ status: 400, json: {} }));
  await page.reload();
  await expect(page.getByText(t("profile.errorTitle"))).toBeVisible();
  await capture(page, "profile-error");

  await page.goto("/u/nobody");
  await expect(page.getByText(t("common.states.notAvailableTitle"))).toBeVisible();
  await capture(page, "profile-not-available");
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
