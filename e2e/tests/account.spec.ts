import { readFileSync } from "node:fs";
import { expect, type Page } from "@playwright/test";
import { getMe } from "@/lib/api/generated/sdk.gen";
import { createAccount } from "../support/accounts";
import { createEmptyArea, PHOTO_PATH, publishMural } from "../support/content";
import { API_URL } from "../support/environment";
import { type OpenApp, test } from "../support/fixtures";

const clickButton = (page: Page, name: string) => page.getByRole("button", { name }).click();

/** Creates an account with one mural, deletes it in the app with `choice`, and returns both. */
const deleteNewAccount = async (openApp: OpenApp, choice: string) => {
  const account = await createAccount();
  const mural = await publishMural(account, createEmptyArea());
  const page = await openApp("/settings", { account });
  await clickButton(page, "Delete account");
  await page.getByRole("radio", { name: choice }).click();
  await clickButton(page, "Delete my account");
  await clickButton(page, "Delete for good");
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
  await clickButton(page, "Edit profile");
  await clickButton(page, "Add a photo");
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, "Choose from gallery");
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByRole("button", { name: "Change photo" })).toBeVisible();
  await clickButton(page, "Save");
  await expect(page.getByText("Profile saved")).toBeVisible();

  const download = page.waitForEvent("download");
  await clickButton(page, "Download my data");

  expect(readFileSync(await (await download).path(), "latin1")).toContain("avatar.jpg");
});
