import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { expect, test } from "@playwright/test";
import { API_URL } from "../support/environment";

for (const theme of ["dark", "light"]) {
  test(`the ${theme} map style is valid against the style specification`, async ({ request }) => {
    const response = await request.get(`${API_URL}/map/styles/${theme}.json?lang=ca`);

    expect(validateStyleMin(await response.json())).toEqual([]);
  });
}
