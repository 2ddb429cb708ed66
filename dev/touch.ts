import type { Locator, Page } from 'playwright-core';

const LONG_PRESS_DURATION_MS = 700;
const MOVE_STEP_COUNT = 8;

/** Long-presses the centre of `target` with a real touch, and returns controls for that touch. */
export async function startLongPress(page: Page, target: Locator) {
  // A trial click waits until the target is visible and has stopped moving.
  await target.click({ trial: true });
  const bounds = await target.boundingBox();
  if (!bounds) throw new Error(`${String(target)} has no bounding box`);
  const session = await page.context().newCDPSession(page);
  const point = { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);

  return {
    async moveTo({ x = point.x, y = point.y }) {
      for (
        let remainingStepCount = MOVE_STEP_COUNT;
        remainingStepCount > 0;
        remainingStepCount -= 1
      ) {
        point.x += (x - point.x) / remainingStepCount;
        point.y += (y - point.y) / remainingStepCount;
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}
