import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { getMe } from "@/lib/api/generated/sdk.gen";
import { createAccount } from "../support/accounts";
import { getButton, pressButton } from "../support/buttons";
import { createEmptyArea, PHOTO_PATH, publishMural } from "../support/content";
import { API_URL } from "../support/environment";
import { type OpenApp, test } from "../support/fixtures";
import { goOffline, goOnline } from "../support/offline";

/** Creates an account with one mural, deletes it in the app with `choice`, and returns both. */
const deleteNewAccount = async (openApp: OpenApp, choice: string) => {
  const account = await createAccount();
  const mural = await publishMural(account, createEmptyArea());
  const page = await openApp("/settings", { account });
  await pressButton(page, "Delete account");
  await page.getByRole("radio", { name: choice }).click();
  await pressButton(page, "Delete my account");
  await pressButton(page, "Delete for good");
  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  await expect(page.getByLabel("Email address")).toBeVisible();
  await expect(getMe({ client: account.client })).rejects.toMatchObject({ status: 401 });
  return { account, mural };
};

test("deleting an account removes its murals and profile", async ({ openApp, request }) => {
  const { account, mural } = await deleteNewAccount(openApp, "Delete my murals");

  expect((await request.get(`${API_URL}/murals/${mural.id}`)).status()).toBe(404);
  expect((await request.get(`${API_URL}/users/${account.me.handle}`)).status()).toBe(404);
});

test("deleting an account can keep its public murals anonymised", async ({ openApp, request }) => {
  const { mural } = await deleteNewAccount(openApp, "Keep them, without my name");

  const keptMural = await (await request.get(`${API_URL}/murals/${mural.id}`)).json();
  expect(keptMural).toMatchObject({ title: mural.title, owner: null });
  await expect(await request.get(keptMural.photos[0].url)).toBeOK();
});

test("a saved avatar is in the downloaded data", async ({ openApp }) => {
  const page = await openApp("/settings", { account: await createAccount() });
  await pressButton(page, "Edit profile");
  await pressButton(page, "Add a photo");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose from gallery");
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByRole("button", { name: "Change photo" })).toBeVisible();
  await pressButton(page, "Save");
  await expect(page.getByText("Profile saved")).toBeVisible();

  const download = page.waitForEvent("download");
  await getButton(page, "Download my data").click();

  expect(readFileSync(await (await download).path(), "latin1")).toContain("avatar.jpg");
});

test("a new user becomes an artist whom others can credit", async ({ openApp }) => {
  const account = await createAccount();
  const handle = `ona_${randomUUID().slice(0, 8)}`;
  const page = await openApp("/profile", { account });

  await getButton(page, "Make it yours").click();
  await page.getByLabel("Name", { exact: true }).fill("  Ona   Prat ");
  await page.getByLabel("Handle").fill(` @${handle.toUpperCase()}`);
  await page.getByRole("switch", { name: "I’m an artist" }).click();
  await pressButton(page, "Save");

  await expect(page.getByRole("heading", { name: "Ona Prat" })).toBeVisible();
  await expect(page.getByText(`@${handle}`)).toBeVisible();
  await expect(page.getByText("Artist", { exact: true })).toBeVisible();
  await expect(getButton(page, "Make it yours")).toBeHidden();
  const mural = await publishMural(await createAccount(), { artist_id: account.me.id });
  await expect(getButton(page, mural.title)).toBeVisible();
});

test("a privacy change made offline reaches the server on reconnection", async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp("/settings", { account });
  const locationSwitch = page.getByRole("switch", { name: "Show my location on posts" });
  await expect(locationSwitch).toBeChecked();
  await goOffline(page);
  await locationSwitch.click();
  await expect(locationSwitch).toContainText("Not in effect");

  await goOnline(page);

  await expect
    .poll(async () => (await getMe({ client: account.client })).data.show_location)
    .toBe(false);
});
