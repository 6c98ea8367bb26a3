import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import {
  createFollow,
  getRoute,
  listSeenMurals,
  setSave,
  updateRoute,
} from "@/lib/api/generated/sdk.gen";
import type { CreateMuralRequest } from "@/lib/api/generated/types.gen";
import { colorsByScheme } from "@/theme/colors";
import { type Account, createAccount } from "../support/accounts";
import { getButton } from "../support/buttons";
import {
  createEmptyArea,
  moveNorth,
  POBLENOU,
  publishMural,
  publishRoute,
} from "../support/content";
import { test } from "../support/fixtures";
import { countMapPixels } from "../support/map-pixels";

const APPROXIMATE_LABEL = /^Approximate/;
const TITLES = ["Alpha", "Bravo", "Charlie"];

const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** Publishes `count` murals, 300 m apart on a line north from `start`. */
const publishMurals = (
  account: Account,
  count: number,
  start: { lat: number; lng: number },
  fields: Partial<CreateMuralRequest> = {},
) =>
  Promise.all(
    TITLES.slice(0, count).map((title, index) =>
      publishMural(account, { title, ...moveNorth(start, index * 300), ...fields }),
    ),
  );

const saveMurals = async ({ client }: Account, murals: { id: string }[]) => {
  for (const { id } of murals) {
    await setSave({
      client,
      body: { id: randomUUID(), target_type: "mural", target_id: id, is_saved: true },
    });
  }
};

const pickTwoFavourites = async (page: Page) => {
  await getButton(page, "From favourites").click();
  await getButton(page, /^Alpha/).click();
  await getButton(page, /^Bravo/).click();
  await getButton(page, "Done · 2 stops").click();
};

const fetchOpenRoute = async (page: Page, { client }: Account) => {
  await page.waitForURL(/\/r\/[\w-]+$/);
  await expect(getVisibleText(page, "Ready offline")).toBeVisible();
  const path = { route_id: page.url().split("/").at(-1) ?? "" };
  return (await getRoute({ client, path })).data;
};

test("acceptance check 5: a route from two saved murals follows the streets", async ({
  openApp,
}) => {
  const account = await createAccount();
  // Private, so that the sample district stays the same for other tests.
  await saveMurals(account, await publishMurals(account, 2, POBLENOU, { visibility: "private" }));
  const page = await openApp("/route-builder", { account });

  await pickTwoFavourites(page);
  await getButton(page, "Next").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Two walls");
  await getButton(page, "Only me").click();
  await getButton(page, "Save route").click();

  const route = await fetchOpenRoute(page, account);
  expect(route.distance_m).toBeGreaterThan(320);
  await expect(getVisibleText(page, `${Math.round(route.distance_m / 10) * 10} m`)).toHaveCount(2);
  await expect(getVisibleText(page, `${Math.round(route.duration_s / 60)} min`)).toBeVisible();
  await expect(page.getByLabel("Stop 2: Bravo")).toBeVisible();
  await expect.poll(() => countMapPixels(page, colorsByScheme.dark.routeText)).toBeGreaterThan(100);
  await expect(getVisibleText(page, APPROXIMATE_LABEL)).toBeHidden();
});

test("acceptance check 5: without routing, the route is labelled approximate", async ({
  openApp,
}) => {
  const account = await createAccount();
  // The server has no streets there, so its own routing fails too.
  await saveMurals(account, await publishMurals(account, 2, createEmptyArea()));
  const page = await openApp("/route-builder", { account });
  await page.route("**/routes/preview", (route) => route.abort());

  await pickTwoFavourites(page);
  await expect(getVisibleText(page, APPROXIMATE_LABEL)).toBeVisible();
  await expect(getVisibleText(page, "300 m")).toBeVisible();
  await expect(getVisibleText(page, "4 min")).toBeVisible();
  await getButton(page, "Next").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Two walls");
  await getButton(page, "Publish route").click();

  await fetchOpenRoute(page, account);
  await expect(getVisibleText(page, APPROXIMATE_LABEL)).toBeVisible();
});

test("acceptance check 12: a route that loses one of two stops is incomplete", async ({
  openApp,
}) => {
  const account = await createAccount();
  const murals = await publishMurals(account, 2, createEmptyArea());
  const route = await publishRoute(account, murals);
  const page = await openApp(`/r/${route.id}`, { account });

  await getButton(page, /^Bravo/).click();
  await getButton(page, "More options").click();
  await getButton(page, "Delete").click();
  await page
    .getByRole("dialog", { name: /^Delete/ })
    .getByRole("button", { name: "Delete" })
    .click();

  await expect(getVisibleText(page, /^Incomplete/)).toBeVisible();
  await expect(getButton(page, "Add stops")).toBeVisible();
  await expect(getButton(page, "Start walk")).toBeHidden();
});

test("dragging a stop reorders a route", async ({ openApp }) => {
  const account = await createAccount();
  const route = await publishRoute(account, await publishMurals(account, 3, createEmptyArea()));
  const page = await openApp(`/r/${route.id}`, { account });
  await getButton(page, "Edit").click();

  await getButton(page, "Reorder Alpha").hover();
  const target = await getButton(page, "Reorder Charlie").boundingBox();
  if (!target) throw new Error("The handle of the third stop has no bounding box.");
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByLabel("Stop 3: Alpha")).toBeVisible();
  await getButton(page, "Next").click();
  await getButton(page, "Save route").click();

  const { stops } = await fetchOpenRoute(page, account);
  expect(stops.map(({ title }) => title)).toEqual(["Bravo", "Charlie", "Alpha"]);
});

test("a follower is told of a route's change once", async ({ openApp }) => {
  const [owner, account] = await Promise.all([createAccount(), createAccount()]);
  const route = await publishRoute(owner, await publishMurals(owner, 2, createEmptyArea()));
  const path = { route_id: route.id };
  await createFollow({
    client: account.client,
    body: { id: randomUUID(), target_type: "route", target_id: route.id },
  });
  await updateRoute({ client: owner.client, path, body: { title: "Renamed" } });

  const page = await openApp(`/r/${route.id}`, { account });

  await expect(getVisibleText(page, /^Changed since/)).toBeVisible();
  await expect
    .poll(async () => (await getRoute({ client: account.client, path })).data.has_changed)
    .toBe(false);
});

test("a generated walk is shortened, walked and saved as a route", async ({ openApp }) => {
  const [owner, account] = await Promise.all([createAccount(), createAccount()]);
  const position = createEmptyArea();
  await publishMurals(owner, 3, moveNorth(position, 200));
  const url = `/walk-from-here?lat=${position.lat}&lng=${position.lng}`;
  const page = await openApp(url, { account, position });

  await getButton(page, "30 minutes").click();
  await getButton(page, "Find my walk").click();
  await getButton(page, "Remove Bravo").click();
  await expect(getButton(page, "Start walk")).not.toHaveAttribute("aria-busy", "true");
  await getButton(page, "Start walk").click();

  await expect(page.getByLabel("200 m to the north")).toBeVisible();
  await getButton(page, "Mark as visited").click();
  await expect(page.getByRole("progressbar", { name: "1 of 2" })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("heading", { name: "Charlie" })).toBeVisible();
  await getButton(page, "Mark as visited").click();
  await expect(page.getByRole("heading", { name: "Walk complete" })).toBeVisible();

  await getButton(page, "Save as a route").click();
  await getButton(page, "Publish route").click();
  const { stops } = await fetchOpenRoute(page, account);
  expect(stops.map(({ title }) => title)).toEqual(["Alpha", "Charlie"]);
  expect((await listSeenMurals({ client: account.client })).data.results).toHaveLength(2);
});
