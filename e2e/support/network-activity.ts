import type { Page, Request } from "@playwright/test";

/** A request that a scene holds open, or that a navigation abandons, never ends. */
const REQUEST_TIMEOUT_MS = 5000;

const endTimesByPage = new WeakMap<Page, Map<Request, number>>();

/** Call before `page` navigates: Playwright reports the end of a request to listeners only. */
export const recordRequests = (page: Page) => {
  const endTimes = new Map<Request, number>();
  endTimesByPage.set(page, endTimes);
  page.on("request", (request) => endTimes.set(request, Date.now() + REQUEST_TIMEOUT_MS));
  page.on("requestfinished", (request) => endTimes.set(request, Date.now()));
  page.on("requestfailed", (request) => endTimes.set(request, Date.now()));
};

/** Whether no request of `page` has been in flight since `time`, in epoch milliseconds. */
export const isNetworkIdleSince = (page: Page, time: number) =>
  [...(endTimesByPage.get(page)?.values() ?? [])].every((endTime) => endTime < time);
