import { expect } from "@playwright/test";
import { createAccount } from "../support/accounts";
import { publishMural } from "../support/content";
import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";

test("a shared link shows the mural's title as text to a visitor", async ({ openApp }) => {
  const mural = await publishMural(await createAccount(), { title: "Tom & Jerry <3" });

  const page = await openApp(`${API_URL}/m/${mural.id}`);

  await expect(page.getByRole("heading", { name: "Tom & Jerry <3" })).toBeVisible();
});
