import { expect, type Page } from "@playwright/test";
import { listMurals } from "@/lib/api/generated/sdk.gen";
import { createAccount, startSession } from "../support/accounts";
import { getExactButton } from "../support/buttons";
import { createEmptyArea, publishMural } from "../support/content";
import { test } from "../support/fixtures";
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

test("a swipe to the right dismisses the reports and restores the mural", async ({ openApp }) => {
  const owner = await createAccount();
  const mural = await publishMural(owner);
  const report = { target_type: "mural", target_id: mural.id, reason: "offensive" } as const;
  await Promise.all([1, 2, 3].map(() => sendReport(report)));
  const page = await openApp("/reports", { account: await startSession(MODERATOR_EMAIL) });
  const card = await scrollToCard(page, mural.title);
  const box = await card.getByText("Offensive × 3").boundingBox();

  await swipeHorizontally(page, box?.y ?? 0, 40, 360);

  await expect(page.getByText("Reports dismissed")).toBeVisible();
  await expect(card).toBeHidden();
  const { data } = await listMurals({ client: owner.client, query: { q: mural.title } });
  expect(data.results).toMatchObject([{ id: mural.id, status: "active" }]);
});
