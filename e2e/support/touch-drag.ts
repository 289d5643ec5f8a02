import type { Locator } from '@playwright/test';

/** A finger starts slowly. The distance before a gesture activates does not count toward it. */
const PROGRESS_STEPS = [0.005, 0.01, 0.02, 0.04, 0.08, 0.15, 0.3, 0.45, 0.6, 0.75, 0.9, 0.97, 1];
const STEP_INTERVAL_MS = 25;
/** Gives the list time to see the press before the move, and the move before the release. */
const HOLD_MS = 250;

/** Drags a finger from the centre of `target` by `offset` pixels. */
export async function dragByTouch(
  target: Locator,
  offset: { x?: number; y?: number },
  beforeRelease?: () => Promise<void>,
) {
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
  for (const progress of PROGRESS_STEPS) {
    const touchPoints = getTouchPoints(progress);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    await page.waitForTimeout(STEP_INTERVAL_MS);
  }
  await page.waitForTimeout(HOLD_MS);
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
