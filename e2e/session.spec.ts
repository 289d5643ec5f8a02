import { expect } from './support/fixtures';
import { test } from './support/session-steps';

const BENCH = 'barbell-bench-press';

test('acceptance check 7: a 30 s rest counts down, sounds and shows the next set', async ({
  app,
  page,
  session,
}) => {
  await page.clock.install();
  await session.openAndStart({ [BENCH]: { restSec: 30 } });

  await session.completeSet();
  await expect(session.countdown).toContainText('of 0:30');
  await page.clock.fastForward(15_000);
  await expect(session.countdown).toHaveAccessibleName(/^Rest: 0:1\d$/);
  expect(await page.evaluate(() => heftwellDev.soundPlayer.getToneCount())).toBe(0);
  await page.clock.fastForward(15_000);

  await expect(app.getText('Set 2 of 3')).toBeVisible();
  expect(await page.evaluate(() => heftwellDev.soundPlayer.getToneCount())).toBe(1);
});

test('acceptance check 8: a notification arrives when rest ends in the background', async ({
  app,
  page,
  session,
}) => {
  await page.clock.install();
  await session.openAndStart({ [BENCH]: {} });
  await session.completeSet();
  await app.getButton('Turn on').tap();
  await expect(app.getButton('Turn on')).toBeHidden();

  await page.evaluate(() => heftwellDev.appLifecycle.setInForeground(false));
  await page.clock.fastForward(90_000);

  expect(await page.evaluate(() => heftwellDev.notifier.getDelivered())).toMatchObject([
    { title: 'Rest is over', body: 'Up next: Barbell Bench Press', hasSound: true },
  ]);
});

test('acceptance check 9: the total time is within 2 s of the elapsed time', async ({
  app,
  account,
  page,
  session,
}) => {
  await page.clock.install();
  await session.saveWorkout({ [BENCH]: { sets: 2 } });
  await app.open(account);
  await expect(app.getButton('Start workout')).toBeVisible();
  // A fixed time leaves the machine's speed out of the measurement.
  const startMs = Date.now();
  await page.clock.setFixedTime(startMs);
  await session.start();
  await session.completeSet();
  await session.skipRest();

  await page.clock.setFixedTime(startMs + 754_000);
  await session.completeSet();

  await expect(app.getText('Workout complete')).toBeVisible();
  await expect(app.getText('12:34')).toBeVisible();
  await app.getButton('Done').tap();
  await expect(app.getTab('Today')).toBeVisible();
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
]) {
  test(`2 taps log the first set and 1 each later set at ${viewport.width}×${viewport.height}`, async ({
    app,
    account,
    page,
    session,
  }) => {
    await page.setViewportSize(viewport);
    await page.clock.install();
    await session.savePastSession(await session.saveWorkout({ [BENCH]: {} }));
    await app.open(account);
    await expect(app.getButton('Start workout')).toBeInViewport({ ratio: 1 });
    await session.start();

    for (const setNumber of [1, 2, 3]) {
      await expect(app.getText(`Set ${setNumber} of 3`)).toBeInViewport({ ratio: 1 });
      for (const control of [session.loadField, session.repsField, app.getButton('Set done')]) {
        await expect(control).toBeInViewport({ ratio: 1 });
      }
      await session.completeSet();
      await page.clock.fastForward(90_000);
    }

    await expect(app.getText('Workout complete')).toBeVisible();
  });
}

test('a session without the API, reloaded during a rest, uploads every set once', async ({
  app,
  account,
  page,
  session,
}) => {
  await session.saveWorkout({ [BENCH]: { restSec: 600 } });
  await app.open(account);
  await expect(app.getButton('Start workout')).toBeVisible();
  await app.disconnect();
  await session.start();
  await session.completeSet();

  await page.reload();
  await expect(session.countdown).toHaveAccessibleName(/^Rest: 9:\d\d$/);
  for (let setCount = 1; setCount < 3; setCount += 1) {
    await session.skipRest();
    await session.completeSet();
  }
  await app.getButton('Done').tap();
  expect(await account.pullRows('set-logs')).toEqual([]);
  await app.reconnect();

  const listSetIndexes = async () =>
    (await account.pullRows('set-logs')).map(({ setIndex }) => setIndex).sort();
  await expect.poll(listSetIndexes).toEqual([0, 1, 2]);
  expect(await account.pullRows('sessions')).toMatchObject([{ status: 'completed' }]);
});

test('a double tap on "Set done" logs one set and keeps the rest', async ({
  app,
  page,
  session,
}) => {
  await page.clock.install();
  await session.openAndStart({ [BENCH]: {} });
  const button = app.getButton('Set done');
  await button.tap({ trial: true });
  const { x = 0, y = 0, width = 0, height = 0 } = (await button.boundingBox()) ?? {};
  const tapButtonCenter = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.pauseAt(Date.now() + 60_000);

  await tapButtonCenter();
  await expect(session.countdown).toBeVisible();
  await tapButtonCenter();
  await page.clock.resume();

  await app.getButton('+15 s').tap();
  await expect(session.countdown).toContainText('of 1:45');
  await expect(app.getText('1 of 3 sets').last()).toBeVisible();
});

test('out-of-range input shows its range and logs nothing until it is corrected', async ({
  app,
  session,
}) => {
  await session.openAndStart({ [BENCH]: {} });

  await session.loadField.fill('1200');
  await session.repsField.fill('2.5');
  await app.getButton('Set done').tap();
  await expect(app.getText('Enter a number from 0 to 1000')).toBeVisible();
  await expect(app.getText('Enter a whole number from 0 to 1000')).toBeVisible();

  await session.loadField.fill('65,5');
  await session.repsField.fill('0');
  await session.completeSet();
  await expect(app.getText('65.5 kg × 0')).toBeVisible();
  await expect(app.getText('1 of 3 sets').last()).toBeVisible();
});

test('a pause freezes the rest', async ({ app, page, session }) => {
  await page.clock.install();
  await session.openAndStart({ [BENCH]: {} });
  await session.completeSet();

  await app.getButton('Pause').tap();
  await expect(session.countdown).toBeHidden();
  await page.clock.fastForward('10:00');
  await app.getButton('Resume').tap();

  await expect(session.countdown).toHaveAccessibleName(/^Rest: 1:\d\d$/);
});

test('undo on the summary reopens the last set with its values', async ({ app, session }) => {
  await session.openAndStart({ [BENCH]: { sets: 1 } });
  await session.repsField.fill('7');
  await session.completeSet();

  await app.getButton('Undo').tap();

  await expect(session.repsField).toHaveValue('7');
});

test('quitting saves the session as abandoned and returns to Today', async ({
  app,
  account,
  session,
}) => {
  await session.openAndStart({ [BENCH]: {} });
  await session.completeSet();

  await session.chooseEnd('Quit');

  await expect(app.getButton('Start workout')).toBeVisible();
  await app.requestSync();
  await expect.poll(() => account.pullRows('sessions')).toMatchObject([{ status: 'abandoned' }]);
});

test('starting another session offers to resume the running one', async ({ app, session }) => {
  await session.openAndStart({ [BENCH]: {} });
  await session.completeSet();
  await session.chooseEnd('Resume later');

  await app.getButton('Start another workout').tap();
  await app.getButton(/^Start an empty session/).tap();
  await app.getDialogButton('Resume workout').tap();

  await expect(session.countdown).toBeVisible();
});

test('a session reopened after three hours can finish at its last set', async ({
  app,
  page,
  session,
}) => {
  await page.clock.install();
  await session.openAndStart({ [BENCH]: {} });
  await page.clock.fastForward('20:00');
  await session.completeSet();

  await page.clock.fastForward('03:01:00');
  await page.reload();
  await app.getButton(/^Finish at /).tap();

  await expect(app.getText(/^20:\d\d$/)).toBeVisible();
});
