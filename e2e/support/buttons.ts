import type { Page } from "@playwright/test";

/** A string `name` matches any part of the button's name. */
export const getButton = (page: Page, name: string | RegExp) => page.getByRole("button", { name });

export const getExactButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const pressButton = (page: Page, name: string | RegExp) =>
  getExactButton(page, name).click();
