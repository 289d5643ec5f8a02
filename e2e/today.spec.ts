import { expect, test } from './support/fixtures';
import { addActiveProgram } from './support/program-rows';
import { addCompletedSession, buildCatalogWorkout } from './support/workout-rows';

const MONDAY = '2027-01-11T09:00:00Z';

test.describe('with a workout on Mondays', () => {
  test.beforeEach(async ({ account, catalog }) => {
    const workout = buildCatalogWorkout(catalog, ['barbell-back-squat'], {
      name: 'Legs',
      weekdays: [1],
    });
    await account.pushRows('workouts', [workout]);
  });

  test('acceptance check 6: Today lists it on a Monday', async ({ app, page, account }) => {
    await page.clock.install({ time: MONDAY });

    await app.open(account);

    await expect(app.getText('Legs')).toBeVisible();
    await expect(app.getText('Barbell Back Squat')).toBeVisible();
    await expect(app.getText('No workout today')).toBeHidden();
  });

  test('midnight turns its day into a rest day', async ({ app, page, account }) => {
    await page.clock.install({ time: '2027-01-11T23:58:00Z' });
    await app.open(account);
    await expect(app.getText('Legs')).toBeVisible();

    await page.clock.fastForward('03:00');

    await expect(app.getText('Tuesday 12 January')).toBeVisible();
    await expect(app.getText('No workout today')).toBeVisible();
  });

  test('the week strip shows another day', async ({ app, page, account }) => {
    await page.clock.install({ time: MONDAY });
    await app.open(account);

    await page.getByRole('radio', { name: 'Thursday 14 January' }).tap();

    await expect(app.getText('No workout on this day')).toBeVisible();
  });
});

test('a long name and Start workout are in view for 50 exercises at 360×640', async ({
  app,
  page,
  account,
  catalog,
}) => {
  const nameKeys = catalog.exercises.slice(0, 50).map(({ nameKey }) => nameKey);
  const name = 'Upper body hypertrophy with arms and shoulders, week A heavy';
  await account.pushRows('workouts', [
    buildCatalogWorkout(catalog, nameKeys, { name, weekdays: [1] }),
  ]);
  await page.setViewportSize({ width: 360, height: 640 });
  await page.clock.install({ time: MONDAY });

  await app.open(account);

  await expect(app.getButton('Start workout')).toBeInViewport({ ratio: 1 });
  const hiddenHeight = await app.getText(name).evaluate((it) => it.scrollHeight - it.clientHeight);
  expect(hiddenHeight).toBe(0);
});

test('a reached target shows the suggested load', async ({ app, page, account, catalog }) => {
  const workout = buildCatalogWorkout(catalog, ['barbell-back-squat'], { weekdays: [1] });
  workout.exercises[0] = { ...workout.exercises[0]!, sets: 4, reps: 5, loadKg: 80 };
  await account.pushRows('workouts', [workout]);
  await addCompletedSession({ account, catalog }, workout, {
    startedAt: '2027-01-04T09:00:00.000Z',
  });
  await page.clock.install({ time: MONDAY });

  await app.open(account);

  await expect(app.getText('4 × 5 · 82.5 kg')).toBeVisible();
  await expect(page.getByRole('img', { name: '2.5 kg more than last time' })).toBeVisible();
});

test('a missed slot starts from Today and counts for its day', async ({
  app,
  page,
  account,
  catalog,
}) => {
  await addActiveProgram({ account, catalog });
  await page.clock.install({ time: '2027-01-05T09:00:00Z' });
  await app.open(account);

  await app.getButton('Start Full Body A').tap();
  await app.getButton('Set done').tap();

  await expect
    .poll(() => account.pullRows('sessions'))
    .toMatchObject([{ programWeek: 1, programWeekday: 1 }]);
});

test("a done slot shows as completed with the program's progress", async ({
  app,
  page,
  account,
  catalog,
}) => {
  await addActiveProgram({ account, catalog, doneCount: 4 });
  await page.clock.install({ time: MONDAY });

  await app.open(account);

  await expect(app.getButtonStartingWith('Completed · Full Body A')).toBeVisible();
  await expect(app.getText('Week 2 of 4 · 1 of 3 sessions done')).toBeVisible();
});

test('a new account starts an empty session', async ({ app, account }) => {
  await app.open(account);

  await app.getButton('Start an empty session').tap();

  await expect(app.getText('What’s first?')).toBeVisible();
});
