import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { createComment, setSighting } from "@/lib/api/generated/sdk.gen";
import { createAccount } from "../support/accounts";
import { getExactButton } from "../support/buttons";
import { createEmptyArea, publishMural } from "../support/content";
import { type OpenApp, test } from "../support/fixtures";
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

test("a swipe shows the next photo, and a tap opens it", async ({ openApp }) => {
  const mural = await findSampleMural();
  const page = await openApp(`/m/${mural.id}`);
  await expect(getExactButton(page, `Photo 1 of ${mural.photo_count}`)).toBeVisible();

  await swipeHorizontally(page, 200, 340, 40);
  await expect(page.getByText(`2 / ${mural.photo_count}`)).toBeVisible();
  await getExactButton(page, `Photo 2 of ${mural.photo_count}`).click();

  await expect(page).toHaveURL(/photos\?index=1/);
});

test.describe("the photo viewer", () => {
  const SCREEN_WIDTH = 390;

  const openViewer = async (openApp: OpenApp) => {
    const mural = await findSampleMural();
    const page = await openApp(`/m/${mural.id}`, { reducedMotion: "no-preference" });
    await getExactButton(page, `Photo 1 of ${mural.photo_count}`).click();
    const photo = page.getByRole("dialog").getByRole("img", { name: mural.title }).last();
    const measureScale = async () => ((await photo.boundingBox())?.width ?? 0) / SCREEN_WIDTH;
    await expect.poll(measureScale).toBeCloseTo(1);
    return { page, mural, measureScale };
  };

  test("zooms to 2.5× on a double tap, and back on the next", async ({ openApp }) => {
    const { page, measureScale } = await openViewer(openApp);

    await page.mouse.dblclick(195, 420);
    await expect.poll(measureScale).toBeCloseTo(2.5);
    await page.mouse.dblclick(195, 420);

    await expect.poll(measureScale).toBeCloseTo(1);
  });

  test("zooms on a pinch", async ({ openApp }) => {
    const { page, measureScale } = await openViewer(openApp);

    await dragFingers(
      page,
      [
        { x: 160, y: 420 },
        { x: 5, y: 420 },
      ],
      [
        { x: 230, y: 420 },
        { x: 385, y: 420 },
      ],
    );

    await expect.poll(measureScale).toBeGreaterThan(1.5);
  });

  test("keeps its zoom when a tap hides the controls", async ({ openApp }) => {
    const { page, measureScale } = await openViewer(openApp);
    await page.mouse.dblclick(195, 420);
    await expect.poll(measureScale).toBeCloseTo(2.5);

    await page.mouse.click(195, 420);

    await expect(getExactButton(page, "Close")).toBeHidden();
    expect(await measureScale()).toBeCloseTo(2.5);
  });

  test("closes on a pull, and leaves the mural open", async ({ openApp }) => {
    const { page, mural } = await openViewer(openApp);

    await page.mouse.move(195, 300);
    await page.mouse.down();
    // The gallery reads the direction from the velocity, which needs several small moves.
    await page.mouse.move(195, 700, { steps: 80 });
    await page.mouse.up();

    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(page.getByRole("heading", { name: mural.title })).toBeVisible();
    await expect(page).toHaveURL(`/m/${mural.id}`);
  });
});

test("a credited artist opens the mural from the notification and removes the credit", async ({
  openApp,
}) => {
  const artist = await createAccount({ display_name: "Ona", is_artist: true });
  const mural = await publishMural(await createAccount(), { artist_id: artist.me.id });
  const page = await openApp("/notifications", { account: artist });
  const notification = page.getByText(`credited you as the artist of ${mural.title}`);
  await notification.click();

  await getExactButton(page, "More options").click();
  await getExactButton(page, "Remove credit").click();
  await page.getByRole("dialog", { name: "Not your work?" }).getByText("Remove credit").click();

  await expect(page.getByText("Unknown artist")).toBeVisible();
  await getExactButton(page, "Back").click();
  await expect(page.getByText("All quiet")).toBeVisible();
});
