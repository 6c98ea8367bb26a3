import { expect } from "@playwright/test";
import { createAccount, createEmail, startSession } from "../support/accounts";
import { getButton, pressButton } from "../support/buttons";
import { API_URL } from "../support/environment";
import { defineScreenshots } from "../support/screenshots";

defineScreenshots("sign-in", async ({ openApp, t, capture }) => {
  const page = await openApp("/", { isFirstLaunch: true });
  await expect(page.getByText(t("auth.signIn.tagline"))).toBeVisible();
  await capture(page, "sign-in");

  await page.getByLabel(t("auth.signIn.email")).fill("name@example");
  await pressButton(page, t("auth.signIn.sendLink"));
  await capture(page, "sign-in-invalid");

  await page.getByLabel(t("auth.signIn.email")).fill(createEmail().slice(24));
  await page.getByRole("button", { name: t("auth.signIn.sendLink") }).click();
  await expect(page.getByText(t("auth.code.title"))).toBeVisible();
  await capture(page, "sign-in-code");

  await page.getByLabel(t("auth.code.label")).fill("000000");
  await expect(page.getByText(t("auth.errors.code_incorrect"))).toBeVisible();
  await capture(page, "sign-in-code-incorrect");

  await page.goto("/sign-in/link?token=expired");
  await expect(page.getByText(t("auth.link.expiredTitle"))).toBeVisible();
  await capture(page, "sign-in-link-expired");
});

defineScreenshots("guest sheet", async ({ openApp, t, capture }) => {
  const page = await openApp("/u/lluna");
  await page.getByRole("button", { name: new RegExp(`^${t("common.follow")}`) }).click();
  await expect(page.getByText(t("auth.guest.message"))).toBeVisible();
  await capture(page, "guest-sheet");
});

defineScreenshots("settings", async ({ openApp, t, capture }) => {
  const page = await openApp("/settings", { account: await startSession("marta@example.com") });
  await expect(page.getByText(t("profile.block.listTitle"))).toBeVisible();
  await capture(page, "settings");

  await page.getByText(t("settings.about.version")).scrollIntoViewIfNeeded();
  await capture(page, "settings-account");

  await page.getByRole("button", { name: t("settings.deletion.title") }).click();
  await capture(page, "delete-account");

  await page.goBack();
  await page.getByRole("button", { name: t("settings.homeCity.label") }).click();
  await page.getByRole("searchbox").fill("valen");
  await expect(page.getByRole("button", { name: /^Val/ }).first()).toBeVisible();
  await capture(page, "home-city");
});

defineScreenshots("settings of a guest", async ({ openApp, t, capture }) => {
  const page = await openApp("/settings");
  await capture(page, "settings-guest");

  await getButton(page, t("settings.app.theme")).click();
  await capture(page, "settings-theme");
});

defineScreenshots("settings offline", async ({ openApp, t, capture }) => {
  const page = await openApp("/settings", { account: await createAccount() });
  const profileSwitch = page.getByRole("switch", { name: t("settings.privacy.publicProfile") });
  await expect(profileSwitch).toBeVisible();
  await page.context().setOffline(true);
  await profileSwitch.click();
  await capture(page, "settings-pending");

  await getButton(page, t("settings.signOut.action")).click();
  await capture(page, "sign-out-unsent");

  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("settings.profile.title"));
  await page.getByLabel(t("settings.profile.bio")).fill("Plantilles i cartells.");
  await pressButton(page, t("common.save"));
  await capture(page, "profile-edit-offline");
});

defineScreenshots("profile edit", async ({ openApp, t, capture }) => {
  const page = await openApp("/profile-edit", { account: await createAccount() });
  await expect(page.getByLabel(t("settings.profile.handle"))).toBeVisible();
  await capture(page, "profile-edit");

  await page.getByLabel(t("settings.profile.handle")).fill("lluna");
  await page.getByRole("button", { name: t("common.save") }).click();
  await expect(page.getByText(t("settings.errors.handle_taken"))).toBeVisible();
  await capture(page, "profile-edit-handle-taken");

  await pressButton(page, t("settings.profile.addPhoto"));
  await capture(page, "profile-edit-photo");
});

defineScreenshots("server pages", async ({ openApp, capture }) => {
  const page = await openApp(`${API_URL}/sign-in/link`);
  await capture(page, "page-sign-in-link");

  await page.goto(`${API_URL}/privacy`);
  await capture(page, "page-privacy");
});
