import { expect, type Page } from "@playwright/test";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { createAccount, startSession } from "../support/accounts";
import { POBLENOU, publishMural } from "../support/content";
import { API_URL } from "../support/environment";
import { findSampleMural } from "../support/sample-content";
import { defineScreenshots } from "../support/screenshots";

const getButton = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

const scrollToCenter = (page: Page, buttonName: string) =>
  getButton(page, buttonName).evaluate((button) => button.scrollIntoView({ block: "center" }));

/** Opens the mural anew with `overrides`, because tests must not change the sample data. */
const reloadMural = async (page: Page, mural: MuralDetail, overrides: Partial<MuralDetail>) => {
  const id = crypto.randomUUID();
  await page.route(`${API_URL}/murals/${id}`, (route) =>
    route.fulfill({ json: { ...mural, id, ...overrides } }),
  );
  await page.goto(`/m/${id}`);
  await expect(page.getByRole("heading", { name: overrides.title ?? mural.title })).toBeVisible();
};

defineScreenshots("mural", async ({ openApp, t, capture }) => {
  const mural = await findSampleMural();
  const account = await startSession("marta@example.com");
  const page = await openApp(`/m/${mural.id}`, { account, position: POBLENOU });
  await expect(page.getByText(mural.description)).toBeVisible();
  await capture(page, "mural");

  await getButton(
    page,
    t("mural.photos.position", { current: 1, total: mural.photo_count }),
  ).click();
  await capture(page, "mural-photos");
  await getButton(page, t("common.close")).click();

  await scrollToCenter(page, t("mural.presence.markSeen"));
  await capture(page, "mural-scrolled");

  await page
    .getByRole("heading", { name: t("mural.nearby") })
    .evaluate((heading) => heading.scrollIntoView());
  await capture(page, "mural-related");

  await getButton(page, t("common.seeAll")).first().click();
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

  await getButton(page, t("common.save")).click();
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
  await getButton(page, t("common.retry")).click();
  await expect(page.getByText(t("common.states.offlineTitle"))).toBeVisible();
  await capture(page, "mural-offline-uncached");
});

defineScreenshots("own mural and comments", async ({ openApp, t, capture }) => {
  const account = await createAccount({ display_name: "Noa" });
  const mural = await publishMural(account, { title: "Nine walls" });
  const page = await openApp(`/m/${mural.id}`, { account });
  await getButton(page, t("common.more")).click();
  await capture(page, "mural-menu");

  await page.goto(`/m/${mural.id}/comments`);
  await expect(page.getByText(t("mural.comments.emptyTitle"))).toBeVisible();
  await getButton(page, t("mural.comments.send")).click();
  await capture(page, "mural-comments-empty");

  const sendComment = async (body: string) => {
    await page.getByRole("textbox").fill(body);
    await getButton(page, t("mural.comments.send")).click();
    await expect(page.getByRole("textbox")).toBeEmpty();
    await expect(page.getByText(t("offline.status.sending"))).toBeHidden();
  };
  const optionsButton = getButton(page, t("mural.comments.options", { name: "Noa" }));
  await sendComment("Wrong wall, sorry.");
  await optionsButton.click();
  await getButton(page, t("common.delete")).click();
  await page
    .getByRole("dialog", { name: t("mural.comments.deleteTitle") })
    .getByText(t("common.delete"), { exact: true })
    .click();
  await sendComment("Go after five: the whole wall turns gold.");
  await page.context().setOffline(true);
  await sendComment("There is a second piece round the corner.");
  await optionsButton.last().click();
  await getButton(page, t("common.edit")).click();
  await capture(page, "mural-comments-offline-edit");
});
