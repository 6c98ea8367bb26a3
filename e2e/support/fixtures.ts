import { type BrowserContextOptions, test as base, type Page } from "@playwright/test";
import { serializeRecord } from "@/lib/storage/record-format";
import type { Account } from "./accounts";
import { API_URL, APP_URL } from "./environment";
import { recordRequests } from "./network-activity";

type DeviceOptions = BrowserContextOptions & {
  /** Signs this user in. Without it, the user is a guest. */
  account?: Account;
  /** A new install, which opens on Sign-in. */
  isFirstLaunch?: boolean;
  /** Grants the location permission, with this GPS fix. */
  position?: { lat: number; lng: number };
};

/** Opens `path` on a new device: a browser context with its own storage. */
export type OpenApp = (path: string, options?: DeviceOptions) => Promise<Page>;

const buildStoredItems = (account?: Account) => {
  const onboarding = { name: "onboarding", value: '{"state":{"hasSeenSignIn":true},"version":0}' };
  if (!account) return [onboarding];
  const session = { userId: account.me.id, access: account.access, refresh: account.refresh };
  return [onboarding, { name: "session", value: serializeRecord(1, session) }];
};

export const test = base.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, use) => {
    const pages: Page[] = [];

    await use(async (path, { account, isFirstLaunch, position, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [
            { origin: APP_URL, localStorage: isFirstLaunch ? [] : buildStoredItems(account) },
          ],
        },
        permissions: position ? ["geolocation"] : [],
        geolocation: position && { latitude: position.lat, longitude: position.lng },
        ...contextOptions,
      });
      await context.addInitScript(`globalThis.MURADA_API_URL = ${JSON.stringify(API_URL)};`);
      const page = await context.newPage();
      pages.push(page);
      recordRequests(page);
      await page.goto(path);
      return page;
    });

    for (const page of pages) await page.context().close();
  },
});
