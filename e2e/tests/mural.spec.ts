import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { createComment, setSighting } from "@/lib/api/generated/sdk.gen";
import { createAccount } from "../support/accounts";
import { getExactButton } from "../support/buttons";
import { createEmptyArea, publishMural } from "../support/content";
import { test } from "../support/fixtures";
import { dragFingers, swipeHorizontally } from "../support/gestures";
import { findSampleMural } from "../support/sample-content";

test("a mural goes gone after two reports, and returns when its owner sees it", async ({
  openApp,
}) => {
  const [owner, position] = [await createAccount(), createEmptyArea()];
  const mural = await publishMural(owner, position);
  await setSighting({
    client: (await createAccount()).client,
    path: { mural_id: mural.id },
    body: { id: randomUUID(), state: "gone" },
  });
  const page = await openApp("/", { account: await createAccount(), position });
  const pin = getExactButton(page, `Pin: ${mural.title}`);
  await pin.click();
  await getExactButton(page, "View mural").click();

  await getExactButton(page, "It’s gone").click();
  await getExactButton(page, "Yes, it’s gone").click();

  await expect(page.getByText("From the archive")).toBeVisible();
  await getExactButton(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Map" })).toBeVisible();
  await expect(pin).toBeHidden();

  const ownerPage = await openApp(`/m/${mural.id}`, { account: owner });
  await getExactButton(ownerPage, "I’ve seen it").click();

  await expect(ownerPage.getByText("Still there · confirmed just now")).toBeVisible();
  await expect(ownerPage.getByText("From the archive")).toBeHidden();
  await getExactButton(ownerPage, "Show on the map").click();
  await expect(ownerPage.getByRole("button", { name: `Pin: ${mural.title}` })).toBeVisible();
});

test("a comment of another user arrives over the socket, without a reload", async ({ openApp }) => {
  const owner = await createAccount();
  const mural = await publishMural(owner);
  const page = await openApp(`/m/${mural.id}`, { account: await createAccount() });
  await getExactButton(page, "0 comments").click();
  await page.getByRole("textbox", { name: "Add a comment" }).fill("Who painted this?");
  await getExactButton(page, "Send comment").click();
  await expect(page.getByText("Sending…")).toHaveCount(0);

  const body = { id: randomUUID(), body: "A neighbour did." };
  await createComment({ client: owner.client, path: { mural_id: mural.id }, body });

  await expect(page.getByText("A neighbour did.").last()).toBeVisible();
  await getExactButton(page, "Back").click();
  await expect(getExactButton(page, "2 comments")).toBeVisible();
});

test("the header takes the title once the photos have scrolled away", async ({ openApp }) => {
  const mural = await findSampleMural();
  const page = await openApp(`/m/${mural.id}`);
  const headerTitle = page.getByText(mural.title).first().locator("..");
  await expect(headerTitle).toHaveCSS("opacity", "0");

  await page.getByRole("heading", { name: "Nearby" }).scrollIntoViewIfNeeded();

  await expect(headerTitle).toHaveCSS("opacity", "1");
});

test("the photos swipe, open full screen, and zoom by pinch and double tap", async ({
  openApp,
}) => {
  const mural = await findSampleMural();
  const page = await openApp(`/m/${mural.id}`);
  await expect(getExactButton(page, `Photo 1 of ${mural.photo_count}`)).toBeVisible();

  await swipeHorizontally(page, 200, 340, 40);
  await expect(page.getByText(`2 / ${mural.photo_count}`)).toBeVisible();
  await getExactButton(page, `Photo 2 of ${mural.photo_count}`).click();
  await expect(page).toHaveURL(/photos\?index=1/);

  const photo = page.getByRole("img", { name: mural.title }).last();
  const measureWidth = async () => Math.round((await photo.boundingBox())?.width ?? 0);
  await expect.poll(measureWidth).toBe(390);
  await dragFingers(
    page,
    [
      { x: 160, y: 420 },
      { x: 40, y: 420 },
    ],
    [
      { x: 230, y: 420 },
      { x: 350, y: 420 },
    ],
  );
  await expect.poll(measureWidth).toBeGreaterThan(600);
  // A double tap zooms to the maximum scale, and the next one back out.
  await page.mouse.dblclick(195, 420);
  await expect.poll(measureWidth).toBe(5 * 390);
  await page.mouse.dblclick(195, 420);
  await expect.poll(measureWidth).toBe(390);
});
