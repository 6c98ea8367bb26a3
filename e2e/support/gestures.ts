import type { Page } from "@playwright/test";

type Point = { x: number; y: number };

const STEP_COUNT = 8;

/** Drags one finger per `[start, end]` pair. Playwright's own touchscreen only taps. */
export const dragFingers = async (page: Page, ...paths: [Point, Point][]) => {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / STEP_COUNT,
      y: start.y + ((end.y - start.y) * step) / STEP_COUNT,
    }));
    const type = step === 0 ? "touchStart" : "touchMove";
    await session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
};

export const swipeHorizontally = (page: Page, y: number, startX: number, endX: number) =>
  dragFingers(page, [
    { x: startX, y },
    { x: endX, y },
  ]);
