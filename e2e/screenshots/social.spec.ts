import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { createComment, createFollow, setLike } from "@/lib/api/generated/sdk.gen";
import { type Account, createAccount, startSession } from "../support/accounts";
import { getButton } from "../support/buttons";
import { POBLENOU, publishMural } from "../support/content";
import { API_URL } from "../support/environment";
import { defineScreenshots } from "../support/screenshots";

const followUser = ({ client }: Account, followee: Account) =>
  createFollow({
    client,
    body: { id: randomUUID(), target_type: "user", target_id: followee.me.id },
  });

defineScreenshots("feed", async ({ openApp, t, capture }) => {
  const account = await startSession("marta@example.com");
  const page = await openApp("/feed", { account, position: POBLENOU });
  await page.waitForLoadState("networkidle");
  await capture(page, "feed");

  await page.context().setOffline(true);
  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, 700);
  await capture(page, "feed-offline");
  await page.context().setOffline(false);

  await getButton(page, t("notification.title")).click();
  await capture(page, "notifications");
});

defineScreenshots("feed of a guest", async ({ openApp, capture }) => {
  await capture(await openApp("/feed"), "feed-guest");
});

defineScreenshots("empty feed and new posts", async ({ openApp, t, capture }) => {
  const account = await createAccount();
  const page = await openApp("/notifications", { account });
  await expect(page.getByText(t("notification.emptyTitle"))).toBeVisible();
  await capture(page, "notifications-empty");

  await page.goto("/follow-requests");
  await expect(page.getByText(t("notification.requests.emptyTitle"))).toBeVisible();
  await capture(page, "follow-requests-empty");

  await page.goto("/feed");
  await expect(page.getByText(t("feed.prompt.title"))).toBeVisible();
  await capture(page, "feed-empty");

  const author = await createAccount({ display_name: "Maria del Mar Puigdomènech" });
  await followUser(account, author);
  const title = "Homenatge a les treballadores de la fàbrica tèxtil de Can Ricart";
  await publishMural(author, { title });
  await expect(page.getByText(title)).toBeVisible();
  await publishMural(author);
  await expect(getButton(page, t("feed.newItems"))).toBeVisible();
  await capture(page, "feed-new-posts");
});

defineScreenshots("lists while loading and failing", async ({ openApp, t, capture }) => {
  const page = await openApp(`${API_URL}/health`, { account: await createAccount() });
  for (const [name, errorTitle] of [
    ["feed", t("feed.errorTitle")],
    ["notifications", t("notification.errorTitle")],
  ] as const) {
    await page.route(`${API_URL}/${name}`, () => undefined);
    await page.goto(`/${name}`);
    await capture(page, `${name}-loading`);

    await page.route(`${API_URL}/${name}`, (route) => route.fulfill({ status: 400, json: {} }));
    await page.reload();
    await expect(page.getByText(errorTitle)).toBeVisible();
    await capture(page, `${name}-error`);
  }
});

defineScreenshots("requests and credits", async ({ openApp, capture }) => {
  const account = await createAccount({
    display_name: "Ona",
    is_artist: true,
    profile_public: false,
  });
  const visitor = await createAccount({ display_name: "Maria del Mar Puigdomènech" });
  const { client } = visitor;
  const mural = await publishMural(account, { title: "Four roses" });
  await setLike({ client, body: { id: randomUUID(), mural_id: mural.id, is_liked: true } });
  const comment = { id: randomUUID(), body: "Best seen at sunset, from the corner." };
  await createComment({ client, path: { mural_id: mural.id }, body: comment });
  await publishMural(visitor, { title: "Late light", artist_id: account.me.id });
  await followUser(visitor, account);

  const page = await openApp("/notifications", { account });
  await capture(page, "notifications-requests");

  await page.goto("/follow-requests");
  await capture(page, "follow-requests");
});
