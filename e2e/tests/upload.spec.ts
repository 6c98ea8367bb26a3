import { randomInt } from "node:crypto";
import { expect } from "@playwright/test";
import { getMural, reverseGeocode } from "@/lib/api/generated/sdk.gen";
import { createAccount } from "../support/accounts";
import { pressButton } from "../support/buttons";
import { createTitle, moveNorth, POBLENOU, publishMural } from "../support/content";
import { test } from "../support/fixtures";
import { choosePhotos } from "../support/upload";

test("acceptance check 2: a sixth photo is refused with the limit message", async ({ openApp }) => {
  const page = await openApp("/upload", { account: await createAccount() });
  await choosePhotos(page, "Gallery", 5);

  await pressButton(page, "Gallery");

  await expect(page.getByRole("alert")).toHaveText("Maximum 5 photos");
  await expect(page.getByRole("button", { name: /^Photo \d of 5$/ })).toHaveCount(5);
});

test("acceptance check 3: an uploaded mural has its photos, an address and a pin", async ({
  openApp,
}) => {
  const [account, title] = [await createAccount(), createTitle("Koi")];
  // Apart from other tests' murals, whose pins would merge with this one.
  const position = moveNorth(POBLENOU, -randomInt(30, 500));
  const { address } = (await reverseGeocode({ client: account.client, query: position })).data;
  expect(address).not.toBe("");
  const page = await openApp("/", { account, position });
  await pressButton(page, "Add");
  await page.getByRole("dialog").getByText("Mural", { exact: true }).click();
  await choosePhotos(page, "Gallery", 2);
  await pressButton(page, "Next");
  await expect(page.getByText(address).last()).toBeVisible();
  await pressButton(page, "Next");
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await pressButton(page, "Next");

  await pressButton(page, "Publish");

  await expect(page).toHaveURL(/\/m\//);
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await expect(page.getByText("1 / 2")).toBeVisible();
  await expect(page.getByText(address).last()).toBeVisible();
  await expect(page.getByText("Not published yet")).toBeHidden();
  await page.goto(`/?lat=${position.lat}&lng=${position.lng}&zoom=19`);
  await expect(page.getByRole("button", { name: `Pin: ${title}` })).toBeVisible();
});

test("an edit adds a photo and drags it to the cover", async ({ openApp }) => {
  const account = await createAccount();
  const mural = await publishMural(account);
  const page = await openApp(`/m/${mural.id}/edit`, { account });
  await choosePhotos(page, "Gallery", 1);

  await page.getByRole("button", { name: "Photo 2 of 2" }).hover();
  await page.mouse.down();
  // A drag starts with a long press.
  await page.waitForTimeout(600);
  const target = await page.getByRole("button", { name: "Photo 1 of 2" }).boundingBox();
  await page.mouse.move(target?.x ?? 0, (target?.y ?? 0) + 20, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole("button", { name: "Photo 1 of 2" })).toHaveAttribute(
    "aria-pressed",
    "true",
  );
  await pressButton(page, "Save changes");

  const fetchPhotos = async () =>
    (await getMural({ client: account.client, path: { mural_id: mural.id } })).data.photos;
  await expect
    .poll(fetchPhotos)
    .toMatchObject([{ upload_state: "uploaded" }, { id: mural.photos[0]?.id }]);
  await expect(page).not.toHaveURL(/edit/);
});
