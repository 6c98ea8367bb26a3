import { expect, type Page } from "@playwright/test";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { createAccount, startSession } from "../support/accounts";
import { getExactButton } from "../support/buttons";
import { createEmptyArea, POBLENOU, publishMural } from "../support/content";
import { API_URL } from "../support/environment";
import { findSampleMural } from "../support/sample-content";
import { defineScreenshots } from "../support/screenshots";
import { choosePhotos } from "../support/upload";

const scrollToCenter = (page: Page, buttonName: string) =>
  getExactButton(page, buttonName).evaluate((button) => button.scrollIntoView({ block: "center" }));

const waitForPhoto = (page: Page) =>
  page.waitForFunction(() => [...document.images].some((image) => image.naturalWidth > 400));

/** Opens the mural anew with `overrides`, because tests must not change the sample data. */
const reloadMural = async (page: Page, mural: MuralDetail, overrides: Partial<MuralDetail>) => {
  const id = crypto.randomUUID();
  await page.route(`${API_URL}/murals/${id}`, (route) =>
    route.fulfill({ json: { ...mural, id, ...overrides } }),
  );
  await page.goto(`/m/${id}`);
  await waitForPhoto(page);
};

defineScreenshots("mural", async ({ openApp, t, capture }) => {
  const mural = await findSampleMural();
  const account = await startSession("marta@example.com");
  const page = await openApp(`/m/${mural.id}`, { account, position: POBLENOU });
  await waitForPhoto(page);
  await capture(page, "mural");

  await getExactButton(
    page,
    t("mural.photos.position", { current: 1, total: mural.photo_count }),
  ).click();
  await capture(page, "mural-photos");
  await getExactButton(page, t("common.close")).click();

  await scrollToCenter(page, t("mural.presence.markSeen"));
  await capture(page, "mural-scrolled");

  await page
    .getByRole("heading", { name: t("mural.nearby") })
    .evaluate((heading) => heading.scrollIntoView());
  await capture(page, "mural-related");

  await getExactButton(page, t("common.seeAll")).first().click();
  await capture(page, "mural-comments");
});

defineScreenshots("mural variants", async ({ openApp, t, capture }) => {
  const mural = await findSampleMural();
  const page = await openApp("/m/missing");
  await expect(page.getByText(t("common.states.notAvailableTitle"))).toBeVisible();
  await capture(page, "mural-not-available");

  const goneAt = new Date(Date.now() - 5 * 86_400_000).toISOString();
  await reloadMural(page, mural, {
    is_gone: true,
    gone_at: goneAt,
    artist: null,
    artist_name: "Pez",
  });
  await capture(page, "mural-gone");

  await reloadMural(page, mural, {
    title: "Homenatge a les treballadores de la fàbrica tèxtil de Can Ricart",
    status: "hidden",
    visibility: "followers",
    artist: null,
    artist_name: "",
  });
  await capture(page, "mural-under-review");

  await getExactButton(page, t("common.save")).click();
  await capture(page, "mural-guest");
});

defineScreenshots("mural while loading and failing", async ({ openApp, t, capture }) => {
  const page = await openApp("/m/missing");
  await page.route(`${API_URL}/murals/slow`, () => undefined);
  await page.goto("/m/slow");
  await capture(page, "mural-loading");

  await page.route(`${API_URL}/murals/broken`, (route) => route.fulfill({ status: 500 }));
  await page.goto("/m/broken");
  await expect(page.getByText(t("mural.loadError"))).toBeVisible();
  await capture(page, "mural-error");

  await page.context().setOffline(true);
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await getExactButton(page, t("common.retry")).click();
  await expect(page.getByText(t("common.states.offlineMessage"))).toBeVisible();
  await capture(page, "mural-offline-uncached");
});

defineScreenshots("own mural and comments", async ({ openApp, t, capture }) => {
  const account = await createAccount({ display_name: "Noa" });
  const mural = await publishMural(account, { title: "Nine walls" });
  const page = await openApp(`/m/${mural.id}`, { account });
  await getExactButton(page, t("common.more")).click();
  await capture(page, "mural-menu");

  await getExactButton(page, t("common.delete")).click();
  await capture(page, "mural-delete");

  await page.goto(`/m/${mural.id}/comments`);
  await expect(page.getByText(t("mural.comments.emptyTitle"))).toBeVisible();
  await getExactButton(page, t("mural.comments.send")).click();
  await capture(page, "mural-comments-empty");

  const sendComment = async (body: string) => {
    await page.getByRole("textbox").fill(body);
    await getExactButton(page, t("mural.comments.send")).click();
    await expect(page.getByRole("textbox")).toBeEmpty();
    await expect(page.getByText(t("offline.status.sending"))).toBeHidden();
  };
  const optionsButton = getExactButton(page, t("mural.comments.options", { name: "Noa" }));
  await sendComment("Wrong wall, sorry.");
  await optionsButton.click();
  await getExactButton(page, t("common.delete")).click();
  await page
    .getByRole("dialog", { name: t("mural.comments.deleteTitle") })
    .getByText(t("common.delete"), { exact: true })
    .click();
  await sendComment("Go after five: the whole wall turns gold.");
  await optionsButton.click();
  await getExactButton(page, t("common.edit")).click();
  await capture(page, "mural-comments-edit");

  await getExactButton(page, t("common.cancel")).click();
  await page.context().setOffline(true);
  await sendComment("There is a second piece round the corner.");
  await page.getByRole("textbox").fill("A long story. ".repeat(37));
  await capture(page, "mural-comments-offline");
});

defineScreenshots("comments while loading and failing", async ({ openApp, t, capture }) => {
  const account = await createAccount();
  const mural = await publishMural(account, { title: "Nine walls" });
  const commentsUrl = `${API_URL}/murals/${mural.id}/comments`;
  const page = await openApp(`/m/${mural.id}`, { account });
  await page.route(commentsUrl, () => undefined);
  await page.goto(`/m/${mural.id}/comments`);
  await capture(page, "mural-comments-loading");

  await page.route(commentsUrl, (route) => route.fulfill({ status: 403, json: {} }));
  await page.reload();
  await expect(page.getByText(t("mural.comments.loadError"))).toBeVisible();
  await capture(page, "mural-comments-error");

  await page.getByRole("textbox").fill("Go after five: the whole wall turns gold.");
  await getExactButton(page, t("mural.comments.send")).click();
  await expect(getExactButton(page, t("common.discard"))).toBeVisible();
  await capture(page, "mural-comments-refused");
});

defineScreenshots("mural offline", async ({ openApp, t, capture }) => {
  const mural = await findSampleMural();
  const page = await openApp(`/m/${mural.id}`, { account: await createAccount() });
  await waitForPhoto(page);
  await page.context().setOffline(true);
  await getExactButton(page, t("mural.like", { count: mural.like_count })).click();
  await getExactButton(page, t("common.save")).click();
  await capture(page, "mural-offline");

  await getExactButton(page, t("mural.presence.markSeen")).click();
  await capture(page, "mural-seen");

  await page.getByRole("button", { name: mural.nearby[0]?.title }).first().click();
  await page.getByText(t("mural.missingDetails")).scrollIntoViewIfNeeded();
  await capture(page, "mural-offline-preview");
});

defineScreenshots("mural that is uploading", async ({ openApp, t, capture }) => {
  const account = await createAccount();
  const page = await openApp("/upload", { account, position: createEmptyArea() });
  await page.route(`${API_URL}/murals/*/photos`, () => undefined);
  await choosePhotos(page, t("upload.photos.gallery"), 2);
  await getExactButton(page, t("common.next")).click();
  await expect(page.getByText(t("upload.location.noAddress"))).toBeVisible();
  await getExactButton(page, t("common.next")).click();
  await page.getByRole("textbox", { name: t("common.title"), exact: true }).fill("Koi");
  await getExactButton(page, t("common.next")).click();
  await getExactButton(page, t("upload.review.publish")).click();
  await expect(page.getByText(t("mural.notices.unpublished"))).toBeVisible();
  await capture(page, "mural-uploading");
});
