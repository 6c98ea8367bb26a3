import { expect } from "@playwright/test";
import { createEmptyArea, POBLENOU } from "../support/content";
import { API_URL } from "../support/environment";
import { defineScreenshots } from "../support/screenshots";

defineScreenshots("search results", async ({ openApp, t, capture }) => {
  const page = await openApp("/search", { position: POBLENOU });
  const field = page.getByRole("searchbox");
  const press = (name: string) => page.getByRole("button", { name, exact: true }).last().click();
  const openTab = (name: string) => page.getByRole("tab", { name }).click();

  await field.fill("poble");
  await field.press("Enter");
  await capture(page, "search-places");

  await field.fill("");
  await capture(page, "search-browse");

  await field.fill("portrait");
  await press(t("search.filters.title"));
  await press("5 km");
  await press(t("search.sorts.nearest"));
  await capture(page, "search-filters");
  await press(t("common.done"));
  await capture(page, "search-murals");

  await field.fill("submarine");
  await capture(page, "search-no-results");

  await field.fill("");
  await openTab(t("search.tabs.routes"));
  await capture(page, "search-routes");
  await openTab(t("search.tabs.tags"));
  await capture(page, "search-tags");
  await openTab(t("search.tabs.artists"));
  await capture(page, "search-artists-all");
  await field.fill("l");
  await capture(page, "search-artists");
});

defineScreenshots("search states", async ({ openApp, t, capture }) => {
  const page = await openApp("/search", { position: createEmptyArea() });
  const field = page.getByRole("searchbox");
  await page.getByText(t("search.browse.artists")).evaluate((title) => title.scrollIntoView());
  await capture(page, "search-browse-far");

  await page.route(`${API_URL}/murals?*q=slow*`, () => {});
  await field.fill("slow");
  await capture(page, "search-loading");

  await page.route(`${API_URL}/murals?*q=failing*`, (route) => route.fulfill({ status: 500 }));
  await field.fill("failing");
  await expect(page.getByText(t("search.errorTitle"))).toBeVisible();
  await capture(page, "search-error");

  await page.context().setOffline(true);
  await field.fill("stencil");
  await capture(page, "search-offline");
});

defineScreenshots("works", async ({ openApp, t, capture }) => {
  const page = await openApp("/works?style=illustration");
  await capture(page, "works-grid");

  await page.getByRole("button", { name: t("common.tabs.index") }).click();
  await page.locator(".maplibregl-marker").getByRole("button").first().click();
  await capture(page, "works-map");

  await capture(await openApp("/works?tag=el%20poblenou"), "works-place");
  await capture(await openApp("/works?tag=submarine"), "works-empty");
});
