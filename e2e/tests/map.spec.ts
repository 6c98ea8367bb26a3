import { expect } from "@playwright/test";
import { createAccount } from "../support/accounts";
import { createEmptyArea, moveNorth, publishMural } from "../support/content";
import { test } from "../support/fixtures";

test("a pin near the user opens a card that leads to the mural", async ({ openApp }) => {
  const position = createEmptyArea();
  const mural = await publishMural(await createAccount(), moveNorth(position, 140));
  const page = await openApp("/", { position });

  await page.getByRole("button", { name: `Pin: ${mural.title}` }).click();
  await expect(page.getByRole("dialog", { name: mural.title })).toContainText("140 m · 2 min");
  await page.getByRole("button", { name: "View mural" }).click();

  await expect(page).toHaveURL(`/m/${mural.id}`);
});

test("two murals at one point open as a list", async ({ openApp }) => {
  const [account, position] = [await createAccount(), createEmptyArea()];
  const murals = await Promise.all([
    publishMural(account, position),
    publishMural(account, position),
  ]);
  const page = await openApp(`/?lat=${position.lat}&lng=${position.lng}`);

  await page.getByRole("button", { name: "Pin: 2 murals here" }).click();

  const list = page.getByRole("dialog", { name: "2 murals here" });
  for (const { title } of murals) await expect(list.getByText(title)).toBeVisible();
});

test("the map opens on the home city with one pin request", async ({ openApp }) => {
  const { lat, lng } = createEmptyArea();
  const account = await createAccount({ home_city: "Tomsk", home_lat: lat, home_lng: lng });
  const mural = await publishMural(account, { lat, lng });

  const page = await openApp("/", { account });

  await expect(page.getByRole("button", { name: `Pin: ${mural.title}` })).toBeVisible();
  const requestUrls = (await page.requests()).map((request) => request.url());
  expect(requestUrls.filter((url) => url.includes("/murals/pins"))).toHaveLength(1);
});
