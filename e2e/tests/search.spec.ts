import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { createAccount } from "../support/accounts";
import { getButton } from "../support/buttons";
import {
  createEmptyArea,
  moveNorth,
  POBLENOU,
  publishMural,
  publishRoute,
} from "../support/content";
import { test } from "../support/fixtures";

const createKeyword = () => `w${randomUUID().slice(0, 8)}`;

const searchFor = (page: Page, text: string) => page.getByRole("searchbox").fill(text);

test("acceptance check 4: a search within 5 km, nearest first, finds only the mural at 2 km", async ({
  openApp,
}) => {
  const [owner, position, keyword] = [await createAccount(), createEmptyArea(), createKeyword()];
  const [nearMural, farMural] = await Promise.all([
    publishMural(owner, { title: `Near ${keyword}`, ...moveNorth(position, 2000) }),
    publishMural(owner, { title: `Far ${keyword}`, ...moveNorth(position, 8000) }),
  ]);
  const page = await openApp("/search", { position });
  await searchFor(page, keyword);
  await expect(getButton(page, farMural.title)).toContainText("8.0 km");

  await getButton(page, "Filters").click();
  const sheet = page.getByRole("dialog", { name: "Filters" });
  await sheet.getByRole("button", { name: "5 km", exact: true }).click();
  await sheet.getByRole("button", { name: "Nearest" }).click();
  await sheet.getByRole("button", { name: "Done" }).click();

  await expect(getButton(page, farMural.title)).toBeHidden();
  await expect(getButton(page, nearMural.title)).toContainText("2.0 km");
  await expect(page.getByText("Distances from your position")).toBeVisible();
});

test("acceptance check 12: a route that loses one of its two stops is incomplete and leaves search", async ({
  openApp,
}) => {
  const [owner, position, keyword] = [await createAccount(), createEmptyArea(), createKeyword()];
  const stops = await Promise.all([
    publishMural(owner, { title: `Stop ${keyword}`, ...position }),
    publishMural(owner, moveNorth(position, 300)),
  ]);
  const route = await publishRoute(owner, stops, { title: `Walk ${keyword}` });
  const page = await openApp("/search", { account: owner });
  await searchFor(page, keyword);
  await page.getByRole("tab", { name: "Routes" }).click();
  await expect(getButton(page, route.title)).toBeVisible();

  await page.getByRole("tab", { name: "Murals" }).click();
  await getButton(page, stops[0].title).click();
  await getButton(page, "More options").click();
  await getButton(page, "Delete").click();
  await page
    .getByRole("dialog", { name: "Delete this mural?" })
    .getByRole("button", { name: "Delete" })
    .click();

  await page.getByRole("tab", { name: "Routes" }).click();
  await expect(page.getByText("No routes found")).toBeVisible();
  await page.goto(`/r/${route.id}`);
  await expect(page.getByText("Incomplete: a mural was removed")).toBeVisible();
});

test("a calendar date keeps its day, and finds its mural, on a phone in Mexico City", async ({
  openApp,
}) => {
  const [owner, keyword] = [await createAccount(), createKeyword()];
  const [mural, earlierMural] = await Promise.all([
    publishMural(owner, { title: `Monday ${keyword}`, created_date: "2024-03-25" }),
    publishMural(owner, { title: `Sunday ${keyword}`, created_date: "2024-03-24" }),
  ]);
  const page = await openApp("/search", { timezoneId: "America/Mexico_City" });
  await searchFor(page, keyword);
  await expect(getButton(page, earlierMural.title)).toBeVisible();

  await getButton(page, "Any date").click();
  for (const label of ["Created from", "Created until"]) {
    await getButton(page, label).click();
    await page.getByLabel(label, { exact: true }).fill("2024-03-25");
  }
  await getButton(page, "Done").click();

  await expect(getButton(page, "Remove filter: 25 Mar 2024")).toBeVisible();
  await expect(getButton(page, earlierMural.title)).toBeHidden();
  await expect(getButton(page, mural.title)).toBeVisible();
});

test("On map shows a distant search result as a pin", async ({ openApp }) => {
  const keyword = createKeyword();
  const mural = await publishMural(await createAccount(), { title: `Distant ${keyword}` });
  const page = await openApp("/search", { position: POBLENOU });
  await searchFor(page, keyword);
  await expect(getButton(page, mural.title)).toBeVisible();

  await getButton(page, "On map").click();

  await expect(page.locator(".maplibregl-marker").getByLabel(mural.title)).toBeInViewport();
});

test("the map's field opens Search ready to type, and a street leads back to the map", async ({
  openApp,
}) => {
  const page = await openApp("/", { position: createEmptyArea() });

  await getButton(page, "Murals, artists, places").click();
  await expect(page.getByRole("searchbox")).toBeFocused();
  await page.keyboard.type("carrer de pallars");
  await getButton(page, /^Carrer de Pallars, Street/)
    .first()
    .click();

  await expect(page.getByRole("tab", { name: "Map" })).toHaveAttribute("aria-selected", "true");
  await expect(page.locator(".maplibregl-marker").getByRole("button").first()).toBeVisible();
});
