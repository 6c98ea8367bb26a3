import { expect, type Locator, type Page } from "@playwright/test";
import { getMural, listOwnMurals } from "@/lib/api/generated/sdk.gen";
import { createAccount } from "../support/accounts";
import { pressButton } from "../support/buttons";
import {
  createEmptyArea,
  createTitle,
  moveNorth,
  POBLENOU,
  publishMural,
  publishRoute,
} from "../support/content";
import { test } from "../support/fixtures";
import { goOffline, goOnline } from "../support/offline";
import { choosePhotos } from "../support/upload";

const uploadPrivateMural = async (page: Page, title: string) => {
  await choosePhotos(page, "Gallery", 2);
  await pressButton(page, "Next");
  await pressButton(page, "Next");
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await pressButton(page, "Next");
  await pressButton(page, "Only me");
  await pressButton(page, "Publish");
  await expect(page.getByText("Not published yet")).toBeVisible();
};

/** Counts by size, because expo-image can leave its blurhash placeholder in the page as well. */
const countLoadedThumbnails = (container: Locator) =>
  container
    .locator("img")
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter((image) => image.naturalHeight === 400).length,
    );

test("acceptance check 8: an opened route can be walked in airplane mode", async ({ openApp }) => {
  const [account, position] = [await createAccount(), createEmptyArea()];
  const stops = await Promise.all([
    publishMural(account, position),
    publishMural(account, moveNorth(position, 300)),
  ]);
  const route = await publishRoute(account, stops);
  const page = await openApp(`/r/${route.id}`, { account });
  await expect(page.getByText("Ready offline", { exact: true })).toBeVisible();

  await goOffline(page);
  await page.reload();
  await pressButton(page, "Start walk");
  await expect(page.getByRole("heading", { name: stops[0].title })).toBeVisible();
  await pressButton(page, "Mark as visited");

  await expect(page.getByRole("progressbar", { name: "1 of 2" })).toBeVisible();
  await pressButton(page, "All stops");
  const stopList = page.getByRole("dialog", { name: route.title });
  for (const { title } of stops) await expect(stopList.getByText(title)).toBeVisible();
  await expect.poll(() => countLoadedThumbnails(stopList)).toBe(2);
});

test("acceptance check 9: a like made offline syncs once", async ({ openApp }) => {
  const account = await createAccount();
  const mural = await publishMural(await createAccount());
  const page = await openApp(`/m/${mural.id}`, { account });
  await expect(page.getByRole("button", { name: "Like, 0 likes" })).toBeVisible();
  let likeRequestCount = 0;
  page.on("request", (request) => {
    if (request.method() === "PUT" && request.url().endsWith("/likes")) likeRequestCount += 1;
  });

  await goOffline(page);
  await pressButton(page, "Like, 0 likes");
  await expect(page.getByRole("button", { name: "1 to send" })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("button", { name: "1 to send" })).toBeVisible();
  await goOnline(page);

  const options = { client: account.client, path: { mural_id: mural.id } };
  await expect.poll(async () => (await getMural(options)).data.like_count).toBe(1);
  await expect(page.getByRole("button", { name: "Like, 1 like", pressed: true })).toBeVisible();
  expect(likeRequestCount).toBe(1);
});

test("a mural drafted offline survives a restart and then gets its address", async ({
  openApp,
}) => {
  const [account, title] = [await createAccount(), createTitle("Offline")];
  const page = await openApp("/upload", { account, position: POBLENOU });
  await goOffline(page);
  await uploadPrivateMural(page, title);

  await page.goto("/");
  await expect(page.getByRole("button", { name: `Pin: ${title}` })).toBeVisible();
  await page.goto("/my-content");
  await expect(page.getByText(title)).toBeVisible();
  await goOnline(page);

  await expect
    .poll(async () => (await listOwnMurals({ client: account.client })).data.results)
    .toMatchObject([{ title, photo_count: 2, address: expect.stringMatching(/, \d+$/) }]);
});

test("a refused mural reopens in the form with its text and photos", async ({ openApp }) => {
  const [account, title] = [await createAccount(), createTitle("Refused")];
  const page = await openApp("/upload", { account, position: createEmptyArea() });
  await page.route("**/photos", (route) => route.fulfill({ status: 413 }));
  await uploadPrivateMural(page, title);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await page.unrouteAll();

  await page.goto("/outbox");
  for (const name of ["Edit", "Next", "Next", "Next", "Publish"]) await pressButton(page, name);

  await expect
    .poll(async () => (await listOwnMurals({ client: account.client })).data.results)
    .toMatchObject([{ title, photo_count: 2, visibility: "private" }]);
});
