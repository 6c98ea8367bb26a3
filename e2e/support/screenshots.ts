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
const FRAME_INTERVAL_MS = 600;
// A spinner never settles, so the comparison of frames is bounded.
const MAX_FRAME_COUNT = 12;
const MEDIA_URL_PATTERN = /\/map\/|\.jpg$/;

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

const isLoadingMedia = async (page: Page) =>
  (await page.requests()).some(
    (request) =>
      MEDIA_URL_PATTERN.test(request.url()) &&
      request.timing().responseEnd === -1 &&
      !request.failure(),
  );

/** The current scheme comes first: react-native-web misses a switch made while it renders. */
const listColorSchemes = async (page: Page) => {
  const isDark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
  return isDark ? (["dark", "light"] as const) : (["light", "dark"] as const);
};

/** Saves the page once its tiles and photos have arrived and two frames in a row are equal. */
const saveSettledFrame = async (page: Page, filePath: string) => {
  let previousFrame: Buffer | undefined;
  for (let index = 0; index < MAX_FRAME_COUNT; index += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ path: filePath });
    if (previousFrame?.equals(frame) && !(await isLoadingMedia(page))) return;
    previousFrame = frame;
  }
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
          for (const colorScheme of await listColorSchemes(page)) {
            await page.emulateMedia({ colorScheme });
            const fileName = `${name}.${language}.${colorScheme}.png`;
            await saveSettledFrame(page, path.join(OUTPUT_DIRECTORY, "screenshots", fileName));
          }
          expect.soft(await listSeriousViolations(page), `axe on ${name}`).toEqual([]);
        },
      });
    });
  }
};
