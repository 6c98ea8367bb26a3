import { expect } from "@playwright/test";
import { createAccount } from "../support/accounts";
import { pressButton } from "../support/buttons";
import { createEmptyArea, publishMural } from "../support/content";
import { goOffline, goOnline } from "../support/offline";
import { defineScreenshots } from "../support/screenshots";
import { choosePhotos } from "../support/upload";

defineScreenshots("unsent writes", async ({ openApp, t, capture }) => {
  const mural = await publishMural(await createAccount(), { title: "Blue octopus" });
  const device = { account: await createAccount(), position: createEmptyArea() };
  const page = await openApp(`/m/${mural.id}`, device);
  await expect(page.getByRole("heading", { name: mural.title })).toBeVisible();
  await goOffline(page);
  await pressButton(page, t("mural.like", { count: 0 }));
  await expect(
    page.getByRole("button", { name: t("offline.banner.unsent", { count: 1 }) }),
  ).toBeVisible();

  await page.goto("/upload");
  await choosePhotos(page, t("upload.photos.gallery"), 3);
  await pressButton(page, t("common.next"));
  await pressButton(page, t("common.next"));
  await page.getByRole("textbox", { name: t("common.title") }).fill("La veïna del quart");
  await pressButton(page, t("common.next"));
  await pressButton(page, t("upload.review.publish"));
  await expect(page.getByText(t("mural.notices.unpublished"))).toBeVisible();

  await page.goto("/");
  const banner = page.getByRole("button", { name: t("offline.banner.unsent", { count: 2 }) });
  await expect(banner).toBeVisible();
  await capture(page, "offline-map-pending");

  await banner.click();
  await capture(page, "outbox-offline");

  await page.route("**/likes", (route) => route.abort());
  await page.route("**/photos", (route) => route.fulfill({ status: 413 }));
  await goOnline(page);
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture(page, "outbox-failed");

  await page.unrouteAll();
  await pressButton(page, t("offline.outbox.sendNow"));
  await pressButton(page, t("common.retry"));
  await expect(page.getByText(t("offline.outbox.emptyTitle"))).toBeVisible();
  await capture(page, "outbox-empty");
});
