import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;
const STEP_INTERVAL_MS = 25;
/** Gives the list time to see the press before the move, and the move before the release. */
const HOLD_MS = 250;

/** Drags a finger from the centre of `target` by `offset` pixels. */
export async function dragByTouch(target: Locator, offset: { x?: number; y?: number }) {
  const page = target.page();
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error('The drag target is not visible');
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) => [
    {
      x: box.x + box.width / 2 + (offset.x ?? 0) * progress,
      y: box.y + box.height / 2 + (offset.y ?? 0) * progress,
    },
  ];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await page.waitForTimeout(HOLD_MS);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const touchPoints = getTouchPoints(step / STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    await page.waitForTimeout(STEP_INTERVAL_MS);
  }
  await page.waitForTimeout(HOLD_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
