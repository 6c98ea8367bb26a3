import { expect, type Page } from "@playwright/test";
import { PHOTO_PATH } from "./content";

/** Presses the gallery button, picks `photoCount` photos, and waits until they are resized. */
export const choosePhotos = async (page: Page, buttonName: string, photoCount: number) => {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await fileChooser).setFiles(Array(photoCount).fill(PHOTO_PATH));
  await expect(page.locator("[aria-busy=true]")).toBeVisible();
  await expect(page.locator("[aria-busy=true]")).toBeHidden();
};
