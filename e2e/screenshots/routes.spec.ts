import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { listMurals, listRoutes, setSave } from "@/lib/api/generated/sdk.gen";
import type { RouteDetail } from "@/lib/api/generated/types.gen";
import { type Account, createAccount } from "../support/accounts";
import { moveNorth, POBLENOU, publishRoute } from "../support/content";
import { API_URL } from "../support/environment";
import { defineScreenshots } from "../support/screenshots";

const pressButton = (page: Page, name: string) =>
  page.getByRole("button", { name }).filter({ visible: true }).first().click();

const fetchSampleRoute = async ({ client }: Account) => {
  const [route] = (await listRoutes({ client, query: { q: "Faces of Poblenou" } })).data.results;
  if (!route?.lat || !route.lng) throw new Error("The sample route Faces of Poblenou is missing.");
  return { id: route.id, title: route.title, start: { lat: route.lat, lng: route.lng } };
};

const fetchSampleMurals = async ({ client }: Account, limit: number) => {
  const query = { ...POBLENOU, sort: "nearest", limit } as const;
  return (await listMurals({ client, query })).data.results;
};

/** Reloads the page with some fields of its route's response replaced. */
const reloadWithRoute = async (
  page: Page,
  change: (route: RouteDetail) => Partial<RouteDetail>,
) => {
  await page.route(`${API_URL}/routes/*`, async (request) => {
    const response = await request.fetch();
    const route = await response.json();
    await request.fulfill({ response, json: { ...route, ...change(route) } });
  });
  await page.reload();
};

defineScreenshots("route detail", async ({ openApp, t, capture }) => {
  const account = await createAccount();
  const route = await fetchSampleRoute(account);
  const page = await openApp(`/r/${route.id}`, { account });
  await expect(page.getByRole("heading", { name: route.title })).toBeVisible();
  await capture(page, "route");

  await page.context().setOffline(true);
  await capture(page, "route-offline");

  await page.context().setOffline(false);
  await pressButton(page, t("route.detail.expandMap"));
  await capture(page, "route-map");

  await pressButton(page, t("common.more"));
  await capture(page, "route-menu");

  await reloadWithRoute(page, ({ stops }) => ({
    is_following: true,
    is_saved: true,
    has_changed: true,
    stops: stops.map((stop, index) => ({ ...stop, is_gone: index === 0 })),
  }));
  await expect(page.getByText(t("route.detail.goneStops", { count: 1 }))).toBeVisible();
  await capture(page, "route-changed");

  await reloadWithRoute(page, ({ stops }) => ({
    is_incomplete: true,
    can_edit: true,
    can_follow: false,
    stop_count: 1,
    stops: stops.slice(0, 1),
    legs: [],
  }));
  await expect(page.getByText(t("route.detail.incompleteOwn"))).toBeVisible();
  await capture(page, "route-incomplete");
});

defineScreenshots("route placeholders", async ({ openApp, t, capture }) => {
  const page = await openApp(`/r/${randomUUID()}`);
  await expect(page.getByText(t("common.states.notAvailableTitle"))).toBeVisible();
  await capture(page, "route-not-available");

  await page.route(`${API_URL}/routes/*`, (request) => request.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText(t("route.detail.loadError"))).toBeVisible();
  await capture(page, "route-error");

  await page.route(`${API_URL}/routes/*`, () => undefined);
  await page.reload();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture(page, "route-loading");

  await page.goto("/route-builder");
  await expect(page.getByText(t("route.guest.title"))).toBeVisible();
  await capture(page, "route-builder-guest");
});

defineScreenshots("route walk", async ({ openApp, t, capture }) => {
  const route = await fetchSampleRoute(await createAccount());
  const page = await openApp(`/r/${route.id}/walk`, { position: route.start });
  await expect(page.getByText(t("walk.arrived"))).toBeVisible();
  await capture(page, "walk-arrived");

  await pressButton(page, t("walk.markVisited"));
  await pressButton(page, t("walk.markVisited"));
  await capture(page, "walk");

  await pressButton(page, t("walk.skip"));
  await pressButton(page, t("walk.allStops"));
  await capture(page, "walk-stops");

  await page.context().clearPermissions();
  await page.reload();
  await expect(page.getByRole("button", { name: t("walk.skip") })).toBeVisible();
  await page.waitForLoadState("networkidle");
  await page.context().setOffline(true);
  await capture(page, "walk-offline-without-location");

  await page.context().setOffline(false);
  const finishHeading = page.getByRole("heading", { name: t("walk.finish.title") });
  while (!(await finishHeading.isVisible())) await pressButton(page, t("walk.markVisited"));
  await capture(page, "walk-finish");
});

defineScreenshots("route builder", async ({ openApp, t, capture }) => {
  const account = await createAccount({ display_name: "Aina" });
  const murals = await fetchSampleMurals(account, 6);
  for (const { id } of murals) {
    const body = { id: randomUUID(), target_type: "mural", target_id: id, is_saved: true } as const;
    await setSave({ client: account.client, body });
  }
  const page = await openApp("/route-builder", { account });
  await expect(page.getByText(t("route.builder.emptyTitle"))).toBeVisible();
  await capture(page, "route-builder-empty");

  await pressButton(page, t("route.builder.fromFavourites"));
  for (const { title } of murals.slice(1, 5)) await pressButton(page, title);
  await capture(page, "route-builder-favourites");

  await pressButton(page, t("route.picker.done", { count: 4 }));
  await pressButton(page, t("route.builder.fromMap"));
  const pins = page.getByRole("button", { name: t("map.pin", { name: "" }) });
  await expect(pins.last().locator("img")).toBeAttached();
  await capture(page, "route-builder-map");

  await pressButton(page, t("route.picker.done", { count: 4 }));
  await capture(page, "route-builder");

  await page.context().setOffline(true);
  await pressButton(page, t("route.removeStop", { title: murals[1]?.title }));
  await capture(page, "route-builder-approximate");

  await pressButton(page, t("common.next"));
  await pressButton(page, t("route.form.publish"));
  await capture(page, "route-builder-details");

  await page.getByRole("textbox", { name: t("common.title") }).fill("Tarda de diumenge");
  await pressButton(page, t("route.form.publish"));
  await expect(page.getByText(t("offline.status.offline"))).toBeVisible();
  await capture(page, "route-pending");

  await page.route(`${API_URL}/routes`, (request) =>
    request.fulfill({ status: 400, json: { code: "stop_not_found" } }),
  );
  await page.context().setOffline(false);
  await expect(page.getByRole("button", { name: t("common.discard") })).toBeVisible();
  await capture(page, "route-refused");
});

defineScreenshots("route builder without favourites", async ({ openApp, t, capture }) => {
  const page = await openApp("/route-builder", { account: await createAccount() });
  await pressButton(page, t("route.builder.fromFavourites"));
  await expect(page.getByText(t("route.picker.noFavouritesMessage"))).toBeVisible();
  await capture(page, "route-builder-favourites-empty");

  await pressButton(page, t("route.picker.useMap"));
  await expect(page.getByText(t("route.picker.mapHint"))).toBeVisible();
  await capture(page, "route-builder-map-empty");
});

defineScreenshots("add to route", async ({ openApp, t, capture }) => {
  const account = await createAccount();
  const [mural, ...stops] = await fetchSampleMurals(account, 4);
  const page = await openApp(`/add-to-route?mural_id=${mural?.id}`, { account });
  await expect(page.getByText(t("route.addTo.emptyTitle"))).toBeVisible();
  await capture(page, "add-to-route-empty");

  await publishRoute(account, stops, { title: "Tarda de diumenge", visibility: "private" });
  await page.reload();
  await expect(page.getByText("Tarda de diumenge")).toBeVisible();
  await capture(page, "add-to-route");
});

defineScreenshots("walk from here", async ({ openApp, t, capture }) => {
  const { lat, lng } = moveNorth(POBLENOU, 9000);
  const page = await openApp(`/walk-from-here?lat=${lat}&lng=${lng}`);
  await expect(page.getByText(t("walk.plan.subtitle"))).toBeVisible();
  await capture(page, "walk-options");

  await pressButton(page, t("walk.plan.generate"));
  await expect(page.getByText(t("walk.plan.tooFewTitle"))).toBeVisible();
  await capture(page, "walk-too-few");

  await pressButton(page, t("walk.plan.walkThere"));
  await expect(page.getByText(t("walk.plan.totalTime"))).toBeVisible();
  await capture(page, "walk-plan");

  await pressButton(page, t("walk.plan.start"));
  await pressButton(page, t("walk.markVisited"));
  await capture(page, "walk-generated");

  await page.goto(`/walk-from-here?lat=${lat}&lng=${lng}`);
  await expect(page.getByText(t("route.detail.continueWalk"))).toBeVisible();
  await page.context().setOffline(true);
  await capture(page, "walk-options-offline");
});
