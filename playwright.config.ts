import { defineConfig } from "@playwright/test";
import which from "which";
import { API_URL, APP_PORT, APP_URL, OUTPUT_DIRECTORY } from "./e2e/support/environment";

const chromiumPath = process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true });
if (!chromiumPath) throw new Error("Chromium is not on PATH: install it, or set CHROMIUM_PATH.");

const serverOptions = {
  reuseExistingServer: !process.env.CI,
  timeout: 600_000,
  gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
} as const;

export default defineConfig({
  outputDir: `${OUTPUT_DIRECTORY}/results`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that needed a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: "50%",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  projects: [
    { name: "tests", testDir: "e2e/tests" },
    { name: "screenshots", testDir: "e2e/screenshots", timeout: 600_000 },
  ],
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    timezoneId: "Europe/Madrid",
    colorScheme: "dark",
    reducedMotion: "reduce",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: chromiumPath,
      // The map needs WebGL, also on a computer without a GPU.
      args: ["--enable-unsafe-swiftshader"],
    },
  },
  webServer: [
    { ...serverOptions, command: "npm run -s e2e:server", url: `${API_URL}/health` },
    {
      ...serverOptions,
      command: `npm run -s e2e:export && sirv e2e/output/app --single --dev --quiet --port ${APP_PORT}`,
      url: APP_URL,
    },
  ],
});
