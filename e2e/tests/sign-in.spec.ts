import { expect, type Page } from "@playwright/test";
import { getMe } from "@/lib/api/generated/sdk.gen";
import { ca } from "@/lib/i18n/locales/ca";
import { en } from "@/lib/i18n/locales/en";
import { createAccount, createEmail } from "../support/accounts";
import { createEmptyArea } from "../support/content";
import { test } from "../support/fixtures";
import { readSignInMail } from "../support/mail";

const requestMail = async (page: Page) => {
  const email = createEmail();
  await page.getByLabel("Email address").fill(email);
  await page.getByRole("button", { name: "Email me a sign-in link" }).click();
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
  return readSignInMail(email);
};

// Another test's route can bear an example or a default title, which is content and not a label.
const CONTENT_KEYS = ["titlePlaceholder", "yourWalk"];

const listTexts = (catalog: object): string[] =>
  Object.entries(catalog)
    .filter(([key]) => !CONTENT_KEYS.includes(key))
    .flatMap(([, value]) => (typeof value === "string" ? value : listTexts(value)));

/** Returns the page's texts, accessible labels and placeholders that exist only in English. */
const listEnglishTexts = async (page: Page) => {
  const pageTexts = await page
    .locator("#root *")
    .evaluateAll((elements) =>
      elements.flatMap((element) => [
        element.childElementCount === 0 ? element.textContent : null,
        element.getAttribute("aria-label"),
        element.getAttribute("placeholder"),
      ]),
    );
  const catalanTexts = listTexts(ca);
  return listTexts(en).filter((text) => pageTexts.includes(text) && !catalanTexts.includes(text));
};

test("acceptance check 1: a new user signs in by link, to an empty map and the follow prompt", async ({
  openApp,
}) => {
  const page = await openApp("/", { isFirstLaunch: true, position: createEmptyArea() });

  await page.goto((await requestMail(page)).link);

  await expect(page.getByText("No murals here yet")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Pin:/ })).toHaveCount(0);
  await page.getByRole("tab", { name: "Feed" }).click();
  await expect(page.getByText("Follow artists to see their work")).toBeVisible();
  await expect(page.getByRole("button", { name: "Search" })).toBeVisible();
});

test("acceptance check 10: a Catalan device gets every label in Catalan", async ({ openApp }) => {
  const options = { isFirstLaunch: true, locale: "ca-ES", position: createEmptyArea() };
  const page = await openApp("/", options);
  const expectCatalan = async (landmarkText: string) => {
    await expect(page.getByText(landmarkText).first()).toBeVisible();
    expect(await listEnglishTexts(page)).toEqual([]);
  };

  await expectCatalan(ca.auth.signIn.tagline);
  await page.getByRole("button", { name: ca.auth.signIn.browse }).click();
  await expectCatalan(ca.map.empty.title);
  await page.getByRole("tab", { name: ca.common.tabs.search }).click();
  await page.getByRole("tab", { name: ca.common.tabs.feed }).click();
  await expectCatalan(ca.feed.guestMessage);
  await page.getByRole("tab", { name: ca.common.tabs.profile }).click();
  await expectCatalan(ca.profile.guest.title);
  await page.getByRole("button", { name: ca.settings.title }).click();
  await expectCatalan(ca.settings.storage.cache);
});

test("a guest's action completes after signing in with the code", async ({ openApp }) => {
  const artist = await createAccount();
  const page = await openApp(`/u/${artist.me.handle}`);
  await page.getByRole("button", { name: /^Follow\b/ }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign in" }).click();
  const { code } = await requestMail(page);

  await page.getByLabel("Or type the six-digit code").fill(code);

  await expect(page).toHaveURL(`/u/${artist.me.handle}`);
  await expect
    .poll(async () => (await getMe({ client: artist.client })).data.follower_count)
    .toBe(1);
});

test("a sample account signs in from the development build", async ({ openApp }) => {
  const page = await openApp("/settings");
  await page.getByRole("button", { name: "Sign in" }).click();

  await page.getByRole("button", { name: "Sample accounts" }).click();
  await page.getByRole("button", { name: "Moderator" }).click();

  await expect(page.getByRole("button", { name: "Reports queue" })).toBeVisible();
});
