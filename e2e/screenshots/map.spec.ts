import { expect } from "@playwright/test";
import { listMurals } from "@/lib/api/generated/sdk.gen";
import { createAccount, startSession } from "../support/accounts";
import { createEmptyArea, POBLENOU, publishMural } from "../support/content";
import { defineScreenshots } from "../support/screenshots";

const buildMapUrl = ({ lat, lng }: typeof POBLENOU, zoom: number) =>
  `/?lat=${lat}&lng=${lng}&zoom=${zoom}`;

defineScreenshots("map", async ({ openApp, t, capture }) => {
  const account = await startSession("marta@example.com");
  const page = await openApp("/", { account, position: POBLENOU });
  const query = { ...POBLENOU, sort: "nearest" } as const;
  const [nearestMural] = (await listMurals({ client: account.client, query })).data.results;
  const nearestPin = page.getByRole("button", {
    name: t("map.pin", { name: nearestMural?.title }),
  });
  await expect(nearestPin).toBeVisible();
  await capture(page, "map");

  await nearestPin.click();
  await capture(page, "map-card");

  await page.context().setOffline(true);
  await capture(page, "map-card-offline");
});

defineScreenshots("map of routes", async ({ openApp, t, capture }) => {
  const page = await openApp("/", { position: POBLENOU });
  await page.getByRole("button", { name: t("map.routes"), exact: true }).click();
  await expect(page.getByRole("group", { name: t("map.routesInView") })).toBeVisible();
  await capture(page, "map-routes");
});

defineScreenshots("map of the city", async ({ openApp, t, capture }) => {
  const page = await openApp(buildMapUrl(POBLENOU, 12.5));
  await expect(page.getByRole("group", { name: t("map.muralsInView") })).toBeVisible();
  await capture(page, "map-clusters");

  await page.getByRole("button", { name: t("map.locate") }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await capture(page, "map-location-denied");

  await page.getByRole("button", { name: t("common.notNow") }).click();
  await page.getByRole("button", { name: t("common.tabs.add"), exact: true }).click();
  await capture(page, "add-menu");
});

defineScreenshots("map without murals", async ({ openApp, t, capture }) => {
  const page = await openApp(buildMapUrl(createEmptyArea(), 15));
  await expect(page.getByText(t("map.empty.title"))).toBeVisible();
  await capture(page, "map-empty");

  const routesChip = page.getByRole("button", { name: t("map.routes"), exact: true });
  await routesChip.click();
  await expect(page.getByText(t("map.noRoutes.title"))).toBeVisible();
  await capture(page, "map-routes-empty");

  await routesChip.click();
  await page.getByRole("button", { name: "#" }).first().click();
  await expect(page.getByText(t("map.noMatch.title"))).toBeVisible();
  await capture(page, "map-no-match");

  await page.route("**/murals/pins*", (route) => route.fulfill({ status: 500 }));
  await page.getByRole("button", { name: "#" }).nth(1).click();
  await expect(page.getByText(t("map.error.murals"))).toBeVisible();
  await capture(page, "map-error");

  await page.context().setOffline(true);
  await expect(page.getByText(t("map.offline.title"))).toBeVisible();
  await capture(page, "map-offline-empty");
});

defineScreenshots("map placeholders", async ({ openApp, t, capture }) => {
  const url = buildMapUrl(POBLENOU, 12.5);
  const page = await openApp(url);
  await page.route("**/map/styles/*", (route) => route.abort());
  await page.goto(url);
  await expect(page.getByRole("group", { name: t("map.muralsInView") })).toBeVisible();
  await capture(page, "map-without-basemap");

  await page.unrouteAll();
  await page.route("**/murals/pins*", () => undefined);
  await page.goto(buildMapUrl(createEmptyArea(), 15));
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture(page, "map-loading");
});

defineScreenshots("map with murals at one point", async ({ openApp, t, capture }) => {
  const [account, position] = [await createAccount(), createEmptyArea()];
  await Promise.all([publishMural(account, position), publishMural(account, position)]);
  const page = await openApp(buildMapUrl(position, 16));
  await page.getByRole("button", { name: t("map.muralsHere", { count: 2 }) }).click();
  await capture(page, "map-same-point");
});
