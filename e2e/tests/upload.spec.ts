import { randomInt } from "node:crypto";
import { expect } from "@playwright/test";
import { getMural, listOwnMurals, reverseGeocode } from "@/lib/api/generated/sdk.gen";
import { createAccount } from "../support/accounts";
import { getExactButton, pressButton } from "../support/buttons";
import {
  createEmptyArea,
  createTitle,
  moveNorth,
  POBLENOU,
  publishMural,
} from "../support/content";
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

test("a series of ten murals publishes all of them", async ({ openApp }) => {
  test.slow();
  const account = await createAccount();
  const titles = ["Koi", "Fox", "Owl", "Cat", "Bee", "Elk", "Ram", "Yak", "Eel", "Hen"];
  const page = await openApp("/upload", { account, position: createEmptyArea() });

  for (const title of titles) {
    await choosePhotos(page, "Gallery", 1);
    await pressButton(page, "Next");
    await expect(page.getByText("No street address here")).toBeVisible();
    await pressButton(page, "Next");
    await page.getByRole("textbox", { name: "Title" }).fill(title);
    await pressButton(page, "Next");
    await pressButton(page, "Publish and add another");
  }

  const fetchPublishedTitles = async () =>
    (await listOwnMurals({ client: account.client })).data.results
      .filter(({ published_at }) => published_at !== null)
      .map(({ title }) => title);
  await expect.poll(fetchPublishedTitles).toEqual(titles.toReversed());
});

for (const { name, paintedWidth, expectedType } of [
  { name: "an opaque", paintedWidth: 600, expectedType: "image/jpeg" },
  { name: "a transparent", paintedWidth: 300, expectedType: "image/webp" },
]) {
  test(`${name} PNG is stored for upload as ${expectedType}`, async ({ openApp }) => {
    const page = await openApp("/upload", { account: await createAccount() });
    const base64 = await page.evaluate((width) => {
      const canvas = Object.assign(document.createElement("canvas"), { width: 600, height: 450 });
      canvas.getContext("2d")?.fillRect(0, 0, width, canvas.height);
      return canvas.toDataURL("image/png").split(",")[1] ?? "";
    }, paintedWidth);
    const file = { name: "wall.png", mimeType: "image/png", buffer: Buffer.from(base64, "base64") };

    const fileChooser = page.waitForEvent("filechooser");
    await pressButton(page, "Gallery");
    await (await fileChooser).setFiles(file);

    const type = await getExactButton(page, "Photo 1 of 1")
      .locator("img")
      .evaluate(async ({ src }: HTMLImageElement) => (await (await fetch(src)).blob()).type);
    expect(type).toBe(expectedType);
  });
}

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
