import { expect } from './support/fixtures';
import { openHistory } from './support/history-steps';
import { test } from './support/session-steps';

test('three sessions raise the load, and a corrected 800 kg is no record', async ({
  app,
  page,
  session,
  t,
}) => {
  async function finishAndStartNextDay() {
    await app.getButton('Done').tap();
    await page.clock.fastForward('24:00:00');
    await session.start();
  }

  await page.clock.install();
  await session.openAndStart({ 'barbell-back-squat': { sets: 1, reps: 5, loadKg: 75 } });

  await test.step('the first session sets no record', async () => {
    await session.completeSet();
    await expect(app.getText(t('session.summary.title'))).toBeVisible();
    await expect(app.getText(/^New record/)).toBeHidden();
  });

  await test.step('the second follows a higher suggestion to a record', async () => {
    await finishAndStartNextDay();
    await expect(app.getText(/^Try 77\.5 kg/)).toBeVisible();
    await session.completeSet();
    await expect(app.getText(/^New record/)).toBeVisible();
  });

  await test.step('the third logs 800 kg for the suggested 80 kg', async () => {
    await finishAndStartNextDay();
    await expect(app.getText(/^Try 80 kg/)).toBeVisible();
    await session.loadField.fill('800');
    await session.completeSet();
    await app.getButton('Done').tap();
  });

  await test.step('correcting the set removes the false record', async () => {
    await openHistory(app, t, 'records');
    await app.getButton(/^Heaviest load, 800 kg/).tap();
    await app.getButton(/^Edit Set 1: 800 kg × 5 · Record/).tap();
    await session.loadField.fill('80');
    await app.getButton('Save').tap();
    await app.getButton('Back').tap();

    await expect(app.getButton(/^Heaviest load, 80 kg/)).toBeVisible();
    await expect(app.getText(/800/)).toBeHidden();
  });
});
