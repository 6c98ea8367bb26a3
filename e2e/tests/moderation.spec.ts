import { expect, type Locator, type Page } from "@playwright/test";
import { createAccount, startSession } from "../support/accounts";
import { getExactButton } from "../support/buttons";
import { createEmptyArea, publishMural } from "../support/content";
import { API_URL } from "../support/environment";
import { type OpenApp, test } from "../support/fixtures";
import { swipeHorizontally } from "../support/gestures";
import { MODERATOR_EMAIL, sendReport } from "../support/reports";

/** The list renders only the cards near the viewport, and other tests add to the queue. */
const scrollToCard = async (page: Page, title: string) => {
  const card = page.getByRole("group").filter({ hasText: title });
  await expect(async () => {
    await page.getByRole("group").first().waitFor();
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 400);
    await card.scrollIntoViewIfNeeded({ timeout: 500 });
  }).toPass({ intervals: [0] });
  return card;
};

test("acceptance check 11: three reports move a mural from Map and Search to the queue", async ({
  openApp,
}) => {
  const position = createEmptyArea();
  const mural = await publishMural(await createAccount(), position);
  const target = { target_type: "mural", target_id: mural.id } as const;
  await sendReport({ ...target, reason: "spam" });
  await sendReport({ ...target, reason: "spam" });
  const page = await openApp("/", { account: await createAccount(), position });
  const pin = getExactButton(page, `Pin: ${mural.title}`);
  await pin.click();
  await getExactButton(page, "View mural").click();

  await getExactButton(page, "More options").click();
  await getExactButton(page, "Report").click();
  await page.getByRole("radio", { name: "Wrong location" }).click();
  await page.getByRole("textbox", { name: "Note (optional)" }).fill("It is two streets away.");
  await getExactButton(page, "Send report").click();

  await getExactButton(page, "Go back").click();
  await expect(page.getByRole("tab", { name: "Map" })).toBeVisible();
  await expect(pin).toBeHidden();
  await page.getByRole("tab", { name: "Search" }).click();
  await page.getByRole("searchbox").fill(mural.title);
  await expect(page.getByText("No murals found")).toBeVisible();

  const queuePage = await openApp("/reports", { account: await startSession(MODERATOR_EMAIL) });
  const card = await scrollToCard(queuePage, mural.title);
  await expect(card).toContainText("3 reports");
  await expect(card).toContainText("Spam × 2");
  await expect(card).toContainText("It is two streets away.");
});

/** Publishes a mural, reports it `reportCount` times, and opens the queue at its card. */
const openReportedMural = async (openApp: OpenApp, reportCount: number) => {
  const mural = await publishMural(await createAccount());
  const report = { target_type: "mural", target_id: mural.id, reason: "offensive" } as const;
  await Promise.all(Array.from({ length: reportCount }, () => sendReport(report)));
  const page = await openApp("/reports", { account: await startSession(MODERATOR_EMAIL) });
  const card = await scrollToCard(page, mural.title);
  const getGuestStatus = async () => (await fetch(`${API_URL}/murals/${mural.id}`)).status;
  return { page, card, getGuestStatus };
};

const swipeCard = async (card: Locator, startX: number, endX: number) => {
  const box = await card.getByText("Offensive ×").boundingBox();
  await swipeHorizontally(card.page(), box?.y ?? 0, startX, endX);
};

test("a swipe to the right restores a hidden mural", async ({ openApp }) => {
  const { page, card, getGuestStatus } = await openReportedMural(openApp, 3);

  await swipeCard(card, 40, 360);

  await expect(page.getByText("Reports dismissed")).toBeVisible();
  await expect.poll(getGuestStatus).toBe(200);
  await expect(card).toBeHidden();
});

test("Dismiss restores a hidden mural", async ({ openApp }) => {
  const { card, getGuestStatus } = await openReportedMural(openApp, 3);

  await card.getByRole("button", { name: "Dismiss" }).click();

  await expect.poll(getGuestStatus).toBe(200);
  await expect(card).toBeHidden();
});

test("a swipe to the left hides a visible mural", async ({ openApp }) => {
  const { card, getGuestStatus } = await openReportedMural(openApp, 1);

  await swipeCard(card, 350, 30);

  await expect.poll(getGuestStatus).toBe(404);
  await expect(card).toBeHidden();
});

test("Hide hides a visible mural after a confirmation", async ({ openApp }) => {
  const { page, card, getGuestStatus } = await openReportedMural(openApp, 1);

  await card.getByRole("button", { name: "Hide" }).click();
  await getExactButton(page, "Hide for everyone").click();

  await expect.poll(getGuestStatus).toBe(404);
  await expect(card).toBeHidden();
});
