import { expect } from "@playwright/test";
import { type Account, createAccount } from "../support/accounts";
import { getButton } from "../support/buttons";
import { publishMural } from "../support/content";
import { API_URL } from "../support/environment";
import { type OpenApp, test } from "../support/fixtures";

/** Opens the Feed, and records the type of each event that the server sends over the socket. */
const openFeed = async (openApp: OpenApp, account: Account) => {
  const page = await openApp(`${API_URL}/health`, { account });
  const eventTypes: string[] = [];
  page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) => eventTypes.push(JSON.parse(String(payload)).type)),
  );
  await Promise.all([page.waitForEvent("websocket"), page.goto("/feed")]);
  await expect(page.getByText("Follow artists to see their work")).toBeVisible();
  return { page, eventTypes };
};

test("acceptance check 6: a follower is notified of an artist's mural and sees it in Feed", async ({
  openApp,
}) => {
  const artist = await createAccount({ display_name: "Ona", is_artist: true });
  const { page: artistPage } = await openFeed(openApp, artist);
  const page = await openApp(`/u/${artist.me.handle}`, { account: await createAccount() });
  await getButton(page, "Follow Ona").click();
  await expect(getButton(artistPage, "Notifications, 1 unread")).toBeVisible();
  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Feed" }).click();
  await expect(page.getByText("Nothing new yet")).toBeVisible();

  const mural = await publishMural(artist);

  await expect(page.getByText("Ona added a mural")).toBeVisible();
  await expect(getButton(page, `Save ${mural.title}`)).toBeVisible();
  await getButton(page, "Notifications, 1 unread").click();
  await page.getByText(`Ona added ${mural.title}`).click();
  await expect(page.getByRole("heading", { name: mural.title })).toBeVisible();
});

test("acceptance check 7: a comment and a like are counted, and notify the owner", async ({
  openApp,
}) => {
  const owner = await createAccount();
  const mural = await publishMural(owner);
  const { page: ownerPage, eventTypes } = await openFeed(openApp, owner);
  const page = await openApp(`/m/${mural.id}`, {
    account: await createAccount({ display_name: "Biel" }),
  });

  await getButton(page, "Like, 0 likes").click();
  await page.getByRole("textbox", { name: "Add a comment" }).fill("Best seen at sunset.");
  await getButton(page, "Send comment").click();

  await getButton(ownerPage, "Notifications, 2 unread").click();
  await expect(ownerPage.getByText(`Biel commented on ${mural.title}`)).toBeVisible();
  await expect(ownerPage.getByText("Best seen at sunset.")).toBeVisible();
  expect(eventTypes).toEqual(["notification", "notification"]);
  await expect(getButton(page, "Like, 1 like")).toBeVisible();
  await expect(getButton(page, "1 comment").first()).toBeVisible();
});

test("an approved follow request opens a private profile", async ({ openApp }) => {
  const owner = await createAccount({ display_name: "Ona", profile_public: false });
  const mural = await publishMural(owner, { visibility: "followers" });
  const page = await openApp(`/u/${owner.me.handle}`, {
    account: await createAccount({ display_name: "Biel" }),
  });
  await getButton(page, "Follow Ona").click();
  await expect(page.getByText("Request pending")).toBeVisible();
  const ownerPage = await openApp("/notifications", { account: owner });

  await getButton(ownerPage, "Approve Biel").click();

  await expect(ownerPage.getByText("Biel started following you")).toBeVisible();
  await page.reload();
  await expect(getButton(page, mural.title)).toBeVisible();
});
