import path from "node:path";
import { expect, type Page } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";
import { ca } from "@/lib/i18n/locales/ca";
import { en } from "@/lib/i18n/locales/en";
import { listSeriousViolations, listSmallTargets } from "./accessibility";
import { OUTPUT_DIRECTORY } from "./environment";
import { type OpenApp, test } from "./fixtures";
import { isNetworkIdleSince } from "./network-activity";

const DEVICES = [
  { language: "en", viewport: { width: 390, height: 844 } },
  { language: "ca", viewport: { width: 320, height: 568 } },
];
/** Longer than a debounce or a fade, and shorter than a tick of a countdown. */
const SETTLE_INTERVAL_MS = 400;
const SETTLE_TIMEOUT_MS = 15_000;

type Scene = {
  openApp: OpenApp;
  /** Translates to the device's language, so that one script finds the controls in both. */
  t: TFunction;
  /** Saves the page in dark and light, and checks it with axe and for small touch targets. */
  capture: (page: Page, name: string) => Promise<void>;
};

/** The current scheme comes first: react-native-web misses a switch made while it renders. */
const listColorSchemes = async (page: Page) => {
  const isDark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
  return isDark ? (["dark", "light"] as const) : (["light", "dark"] as const);
};

/** Saves `page` once neither its pixels nor its requests have changed for SETTLE_INTERVAL_MS. */
const saveSettledFrame = async (page: Page, filePath: string) => {
  const saveFrame = () => page.screenshot({ path: filePath, animations: "disabled" });
  const deadline = Date.now() + SETTLE_TIMEOUT_MS;
  let previousFrame = await saveFrame();
  while (Date.now() < deadline) {
    const startTime = Date.now();
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const frame = await saveFrame();
    if (frame.equals(previousFrame) && isNetworkIdleSince(page, startTime)) return;
    previousFrame = frame;
  }
  console.warn(`${path.basename(filePath)} did not settle within ${SETTLE_TIMEOUT_MS} ms.`);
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
          expect.soft(await listSmallTargets(page), `touch targets on ${name}`).toEqual([]);
        },
      });
    });
  }
};
