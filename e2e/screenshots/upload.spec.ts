import { expect, type Page } from "@playwright/test";
import { createAccount } from "../support/accounts";
import { pressButton } from "../support/buttons";
import { createEmptyArea, POBLENOU, publishMural } from "../support/content";
import { defineScreenshots } from "../support/screenshots";
import { choosePhotos } from "../support/upload";

const fillField = (page: Page, name: string, text: string) =>
  page.getByRole("textbox", { name, exact: true }).fill(text);

defineScreenshots("upload", async ({ openApp, t, capture }) => {
  const page = await openApp("/upload", { account: await createAccount(), position: POBLENOU });
  await expect(page.getByText(t("upload.photos.empty"))).toBeVisible();
  await capture(page, "upload-photos-empty");

  await choosePhotos(page, t("upload.photos.gallery"), 3);
  await capture(page, "upload-photos");

  await pressButton(page, t("common.next"));
  await expect(page.getByText(/Barcelona$/)).toBeVisible();
  await capture(page, "upload-location");

  await pressButton(page, t("common.next"));
  await expect(page.getByText(t("upload.details.title"))).toBeVisible();
  await pressButton(page, t("common.next"));
  await capture(page, "upload-details-invalid");

  await fillField(page, t("common.title"), "La veïna del quart");
  await fillField(page, t("upload.details.tags"), "persiana, festival,");
  await pressButton(page, t("common.styles.realism"));
  await fillField(page, t("common.artist"), "llu");
  await expect(page.getByText("@lluna")).toBeVisible();
  await capture(page, "upload-details");

  await page.getByText("@lluna").click();
  await pressButton(page, t("common.next"));
  await capture(page, "upload-review");

  await page.context().setOffline(true);
  await pressButton(page, t("upload.review.publishAndAdd"));
  await page.getByText(t("offline.status.offline")).scrollIntoViewIfNeeded();
  await capture(page, "upload-queued");

  await choosePhotos(page, t("upload.photos.gallery"), 1);
  await pressButton(page, t("common.next"));
  await pressButton(page, t("upload.location.sources.previous"));
  await capture(page, "upload-location-series");

  await pressButton(page, t("common.close"));
  await capture(page, "upload-leave");
});

defineScreenshots("upload without location permission", async ({ openApp, t, capture }) => {
  const page = await openApp("/upload", { account: await createAccount() });
  await choosePhotos(page, t("upload.photos.gallery"), 6);
  await page.getByRole("alert").scrollIntoViewIfNeeded();
  await capture(page, "upload-photo-limit");

  await page.reload();
  await expect(page.getByText(t("upload.draft.restored"))).toBeVisible();
  await capture(page, "upload-draft-restored");

  await pressButton(page, t("common.next"));
  await expect(page.getByText(t("upload.location.denied"))).toBeVisible();
  await capture(page, "upload-location-denied");

  await pressButton(page, t("upload.location.search"));
  await page.getByRole("searchbox").fill("pallars");
  await expect(page.getByText("Carrer de Pallars")).toBeVisible();
  await capture(page, "upload-location-search");
});

defineScreenshots("upload of a duplicate, and edit", async ({ openApp, t, capture }) => {
  const [account, position] = [await createAccount(), createEmptyArea()];
  const mural = await publishMural(account, { ...position, title: "Blue octopus" });
  const page = await openApp("/upload", { account, position });
  await choosePhotos(page, t("upload.photos.gallery"), 1);
  await pressButton(page, t("common.next"));
  await expect(page.getByText(t("upload.location.noAddress"))).toBeVisible();
  await pressButton(page, t("common.next"));
  await fillField(page, t("common.title"), "Octopus");
  await pressButton(page, t("common.next"));
  await pressButton(page, t("upload.review.publish"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await capture(page, "upload-duplicate");

  await page.goto(`/m/${mural.id}`);
  await pressButton(page, t("common.more"));
  await pressButton(page, t("common.edit"));
  await expect(page.getByText(t("upload.edit.save"))).toBeVisible();
  await capture(page, "mural-edit");

  await page.context().setOffline(true);
  await pressButton(page, t("common.visibility.followers"));
  await capture(page, "mural-edit-offline");

  await pressButton(page, t("upload.edit.save"));
  await page.getByText(t("mural.notices.edited")).scrollIntoViewIfNeeded();
  await capture(page, "mural-edit-pending");
});

defineScreenshots("upload as a guest", async ({ openApp, t, capture }) => {
  const page = await openApp("/upload");
  await expect(page.getByText(t("upload.guest.title"))).toBeVisible();
  await capture(page, "upload-guest");
});
