import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import {
  createBlock,
  createComment,
  createFollow,
  listProfileRoutes,
  setLike,
} from "@/lib/api/generated/sdk.gen";
import { type Account, createAccount, startSession } from "../support/accounts";
import { POBLENOU, publishMural } from "../support/content";
import { API_URL } from "../support/environment";
import { defineScreenshots } from "../support/screenshots";

const followUser = ({ client }: Account, followee: Account) =>
  createFollow({
    client,
    body: { id: randomUUID(), target_type: "user", target_id: followee.me.id },
  });

const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).first().click();

const pressButton = (page: Page, name: string) =>
  page.getByRole("button", { name }).first().click();

defineScreenshots("feed", async ({ openApp, t, capture }) => {
  const account = await startSession("marta@example.com");
  const page = await openApp("/feed", { account, position: POBLENOU });
  await page.waitForLoadState("networkidle");
  await capture(page, "feed");

  await page.context().setOffline(true);
  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, 260);
  await capture(page, "feed-offline");
  await page.context().setOffline(false);

  await pressButton(page, t("notification.title"));
  await capture(page, "notifications");

  await capture(await openApp("/feed"), "feed-guest");
  await capture(await openApp("/feed", { account: await createAccount() }), "feed-empty");
});

defineScreenshots("loading and failure", async ({ openApp, capture }) => {
  const page = await openApp(`${API_URL}/health`, { account: await createAccount() });
  for (const [path, endpoint, name] of [
    ["/feed", "/feed", "feed"],
    ["/u/lluna", "/users/lluna", "profile"],
  ] as const) {
    await page.route(API_URL + endpoint, () => undefined);
    await page.goto(path);
    await capture(page, `${name}-loading`);
  }

  await page.route(`${API_URL}/feed`, (route) => route.fulfill({ status: 400, json: {} }));
  await page.goto("/feed");
  await capture(page, "feed-error");
});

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

  for (const name of ["favourites", "notifications"]) {
    await page.goto(`/${name}`);
    await capture(page, `${name}-empty`);
  }
});

defineScreenshots("requests, credits and blocks", async ({ openApp, capture }) => {
  const account = await createAccount({
    display_name: "Ona",
    is_artist: true,
    profile_public: false,
  });
  const [visitor, blockedUser] = await Promise.all([
    createAccount({ display_name: "Maria del Mar Puigdomènech" }),
    createAccount({ display_name: "Biel" }),
  ]);
  const { client } = visitor;
  const mural = await publishMural(account, { title: "Four roses" });
  await setLike({ client, body: { id: randomUUID(), mural_id: mural.id, is_liked: true } });
  const comment = { id: randomUUID(), body: "Best seen at sunset, from the corner." };
  await createComment({ client, path: { mural_id: mural.id }, body: comment });
  await publishMural(visitor, { title: "Late light", artist_id: account.me.id });
  await followUser(visitor, account);
  await createBlock({ client: account.client, path: { user_id: blockedUser.me.id } });

  const page = await openApp("/notifications", { account });
  await capture(page, "notifications-requests");
  for (const name of ["follow-requests", "blocked"]) {
    await page.goto(`/${name}`);
    await capture(page, name);
  }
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
