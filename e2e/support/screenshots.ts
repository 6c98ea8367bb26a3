import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";
import { ca } from "@/lib/i18n/locales/ca";
import { en } from "@/lib/i18n/locales/en";
import { OUTPUT_DIRECTORY } from "./environment";
import { type OpenApp, test } from "./fixtures";

const DEVICES = [
  { language: "en", viewport: { width: 390, height: 844 } },
  { language: "ca", viewport: { width: 320, height: 568 } },
];
const COLOR_SCHEMES = ["dark", "light"] as const;
// Long enough for a theme's map tiles and photos to load and fade in.
const RENDER_DELAY_MS = 1200;

type Scene = {
  openApp: OpenApp;
  /** Translates to the device's language, so that one script finds the controls in both. */
  t: TFunction;
  /** Saves the page in dark and light, and checks it with axe. */
  capture: (page: Page, name: string) => Promise<void>;
};

const listSeriousViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
};

/** Runs `script` once on each device. Pictures go to e2e/output/screenshots. */
export const defineScreenshots = (title: string, script: (scene: Scene) => Promise<void>) => {
  for (const { language, viewport } of DEVICES) {
    test(`${title} (${language})`, async ({ openApp }) => {
      await script({
        openApp: (url, options) => openApp(url, { locale: language, viewport, ...options }),
        t: await createInstance().init({
          resources: { ca: { translation: ca }, en: { translation: en } },
          lng: language,
          interpolation: { escapeValue: false },
        }),
        capture: async (page, name) => {
          for (const colorScheme of COLOR_SCHEMES) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(RENDER_DELAY_MS);
            const fileName = `${name}.${language}.${colorScheme}.png`;
            await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, "screenshots", fileName) });
          }
          expect.soft(await listSeriousViolations(page), `axe on ${name}`).toEqual([]);
        },
      });
    });
  }
};
