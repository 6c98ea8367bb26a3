import { expect } from "@playwright/test";
import { listRoutes } from "@/lib/api/generated/sdk.gen";
import { createAccount, startSession } from "../support/accounts";
import { getButton } from "../support/buttons";
import { API_URL } from "../support/environment";
import { MODERATOR_EMAIL } from "../support/reports";
import { findSampleMural } from "../support/sample-content";
import { defineScreenshots } from "../support/screenshots";

const QUEUE_URL = `${API_URL}/moderation/queue*`;
const NO_TARGET = { mural: null, route: null, comment: null, user: null, is_hidden: false };

const buildReports = (...reports: [reason: string, note?: string][]) =>
  reports.map(([reason, note = ""]) => ({
    id: crypto.randomUUID(),
    reason,
    note,
    created_at: new Date(Date.now() - 7_200_000).toISOString(),
  }));

defineScreenshots("report sheet", async ({ openApp, t, capture }) => {
  const mural = await findSampleMural();
  const page = await openApp(`/m/${mural.id}`, { account: await createAccount() });
  await page.getByRole("button", { name: t("common.more") }).click();
  await page.getByRole("button", { name: t("common.report") }).click();
  await page.getByRole("radio", { name: t("moderation.reasons.wrong_location") }).click();
  await capture(page, "report");

  await page.getByRole("radio", { name: t("moderation.reasons.other") }).click();
  await page.getByRole("button", { name: t("moderation.report.send") }).click();
  await expect(page.getByText(t("moderation.report.noteError"))).toBeInViewport();
  await capture(page, "report-error");
});

defineScreenshots("reports queue", async ({ openApp, t, capture }) => {
  const account = await startSession(MODERATOR_EMAIL);
  const page = await openApp("/reports", { account });
  await expect(page.getByRole("group").first()).toBeVisible();
  await capture(page, "reports");

  await page.context().setOffline(true);
  await getButton(page, t("moderation.decisions.hide")).first().click();
  await capture(page, "reports-hide-offline");
  await page.context().setOffline(false);

  const [route] = (await listRoutes({ client: account.client })).data.results;
  const user = { ...account.me, display_name: "Cheap Prints", handle: "cheapprints" };
  const showQueue = async (results: object[]) => {
    await page.route(QUEUE_URL, (request) =>
      request.fulfill({ json: { results, next_cursor: null } }),
    );
    await page.reload();
  };
  await showQueue([
    {
      ...NO_TARGET,
      target_type: "user",
      target_id: user.id,
      is_hidden: true,
      user: { ...user, bio: "Posters at half price, follow the link!" },
      reports: buildReports(["spam", "Posts the same advert everywhere."], ["spam"], ["offensive"]),
    },
    {
      ...NO_TARGET,
      target_type: "route",
      target_id: route?.id,
      route,
      reports: buildReports(["other", "It crosses a private yard."]),
    },
  ]);
  await expect(page.getByText("Cheap Prints")).toBeVisible();
  await capture(page, "reports-user-and-route");

  await getButton(page, t("moderation.decisions.hide")).first().click();
  await capture(page, "reports-suspend");

  await showQueue([]);
  await expect(page.getByText(t("moderation.queue.emptyTitle"))).toBeVisible();
  await capture(page, "reports-empty");
});

defineScreenshots("reports queue while loading and failing", async ({ openApp, t, capture }) => {
  const page = await openApp(`${API_URL}/health`, { account: await startSession(MODERATOR_EMAIL) });
  await page.route(QUEUE_URL, () => undefined);
  await page.goto("/reports");
  await capture(page, "reports-loading");

  await page.route(QUEUE_URL, (route) => route.fulfill({ status: 400, json: {} }));
  await page.reload();
  await expect(page.getByText(t("moderation.queue.loadError"))).toBeVisible();
  await capture(page, "reports-error");
});
