import type { Page } from "@playwright/test";

type Point = { x: number; y: number };

const STEP_COUNT = 8;
const STEP_DURATION_S = 0.016;

/** Drags one finger per `[start, end]` pair. Playwright's own touchscreen only taps. */
export const dragFingers = async (page: Page, ...paths: [Point, Point][]) => {
  const session = await page.context().newCDPSession(page);
  // Explicit timestamps give the gesture the same velocity on a busy machine.
  const startTime = Date.now() / 1000;
  const sendTouch = (
    type: "touchStart" | "touchMove" | "touchEnd",
    step: number,
    touchPoints: Point[],
  ) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints,
      timestamp: startTime + step * STEP_DURATION_S,
    });

  for (let step = 0; step <= STEP_COUNT; step++) {
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / STEP_COUNT,
      y: start.y + ((end.y - start.y) * step) / STEP_COUNT,
    }));
    await sendTouch(step === 0 ? "touchStart" : "touchMove", step, touchPoints);
  }
  await sendTouch("touchEnd", STEP_COUNT + 1, []);
  await session.detach();
};

export const swipeHorizontally = (page: Page, y: number, startX: number, endX: number) =>
  dragFingers(page, [
    { x: startX, y },
    { x: endX, y },
  ]);
