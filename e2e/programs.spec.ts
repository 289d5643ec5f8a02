import { randomUUID } from 'node:crypto';

import type { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';
import { addActiveProgram } from './support/program-rows';
import { openProgram } from './support/program-steps';
import { buildCatalogWorkout } from './support/workout-rows';

const PLAN_NAME = 'Full Body Basics';

async function startProgramToday(app: AppPage) {
  await app.getButton('Start program').tap();
  await app.getButton('Start today').tap();
}

// A workout day, a rest day and the last day of the calendar week.
for (const [weekday, date] of Object.entries({
  Monday: '2027-01-11',
  Thursday: '2027-01-14',
  Sunday: '2027-01-17',
})) {
  test(`acceptance check 10: a first session on a ${weekday} shows in week 1`, async ({
    app,
    page,
    account,
  }) => {
    await page.clock.install({ time: `${date}T09:00:00Z` });
    await app.open(account);
    await openProgram(app, PLAN_NAME);
    await startProgramToday(app);

    await app.getButton('Start workout').tap();
    await app.getButton('Set done').tap();
    await expect(app.getButton('Skip rest')).toBeVisible();
    await app.getButton('End workout').tap();
    await app.getButton('Finish early').tap();
    await app.getButton('Done').tap();
    await openProgram(app, PLAN_NAME);

    await expect(app.getButton(/^Week 1 · Current · .* · 33%$/)).toBeVisible();
  });
}

test('a new account logs its first set of a plan in six taps, offline', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open();
  await page.getByRole('tab', { name: 'Create account' }).tap();
  await app.getField('Email').fill(`${randomUUID()}@example.com`);
  await app.getField('Password').fill('correct horse battery');
  await app.getButton('Create account').tap();
  await expect(app.getText('No workout today')).toBeVisible();
  await app.disconnect();

  const labels = [
    'Browse guided plans',
    PLAN_NAME,
    'Start program',
    'Start today',
    'Start workout',
    'Set done',
  ];
  for (const label of labels) {
    const button = app.getButtonStartingWith(label);
    await expect(button).toBeInViewport();
    await button.tap();
  }

  await expect(app.getButton('Skip rest')).toBeVisible();
});

test('a filter narrows the guided plans', async ({ app, page, account }) => {
  await app.open(account);
  await app.getTab('Programs').tap();

  await app.getButton('Equipment').tap();
  await page.getByRole('radio', { name: 'Dumbbells' }).tap();

  await expect(app.getButton(/ a week · /)).toHaveText([/Dumbbells Only/]);
});

test('the editor refuses a program without a name or a slot', async ({ app, account }) => {
  await app.open(account);
  await app.getTab('Programs').tap();
  await app.getButton('New program').tap();

  await app.getButton('Save').tap();

  await expect(app.getText('Name required')).toBeVisible();
  await expect(app.getText('Add a workout to at least one day')).toBeVisible();
});

test('a week is copied to the later weeks of a new program', async ({
  app,
  page,
  account,
  catalog,
}) => {
  await account.pushRows('workouts', [buildCatalogWorkout(catalog, ['push-up'], { name: 'Push' })]);
  await app.open(account);
  await app.getTab('Programs').tap();
  await app.getButton('New program').tap();

  await app.getField('Name').fill('Spring');
  await app.getButton('Week 1, Tuesday · Rest').tap();
  await page.getByRole('radio', { name: 'Push', exact: true }).tap();
  await app.getButton('Copy week 1 to later weeks').tap();
  await app.getButton('Save').tap();

  await expect(app.getButton('Start program')).toBeVisible();
  await expect
    .poll(() => account.pullRows('programs'))
    .toMatchObject([{ name: 'Spring', slots: [1, 2, 3, 4].map((week) => ({ week, weekday: 2 })) }]);
});

test.describe('in week 2 of an active program', () => {
  test.beforeEach(async ({ app, page, account, catalog }) => {
    await addActiveProgram({ account, catalog, doneCount: 1 });
    await page.clock.install({ time: '2027-01-12T09:00:00Z' });
    await app.open(account);
    await expect(app.getText(/^Week 2\sof\s4/)).toBeVisible();
  });

  test('starting another plan asks to stop it', async ({ app, account }) => {
    await openProgram(app, 'Dumbbells Only');

    await app.getButton('Start program').tap();
    await app.getButton('Stop and continue').tap();
    await app.getButton('Next Monday, 18 Jan').tap();

    await expect
      .poll(() => account.pullRows('program-enrollments'))
      .toEqual(
        expect.arrayContaining([
          expect.objectContaining({ status: 'stopped', startDate: '2027-01-04' }),
          expect.objectContaining({ status: 'active', startDate: '2027-01-18' }),
        ]),
      );
  });

  test('stopping it offers a restart', async ({ app }) => {
    await openProgram(app, PLAN_NAME);

    await app.getButton('Stop program').tap();
    await app.getDialogButton('Stop program').tap();

    await expect(app.getButton('Restart program')).toBeVisible();
  });

  test('Today offers going back without scrolling at 360×640', async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await page.clock.setSystemTime('2027-01-13T09:00:00Z');
    await app.requestSync();

    await expect(app.getText('Wednesday 13 January')).toBeVisible();
    await expect(app.getButton('Go back a week')).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('Start workout')).toBeInViewport({ ratio: 1 });
  });

  test('going back makes week 1 current with its session', async ({ app }) => {
    await openProgram(app, PLAN_NAME);

    await app.getButton('Go back a week').tap();
    await app.getDialogButton('Go back a week').tap();

    await expect(app.getButton('Week 1 · Current · 11 Jan – 17 Jan · 33%')).toBeVisible();
  });

  test('shortening it asks before it drops slots', async ({ app }) => {
    await openProgram(app, PLAN_NAME);
    await app.getButton('More options').tap();
    await app.getButton('Edit program').tap();

    await app.getButton('Decrease Weeks').tap();
    await expect(app.getText('It has 3 workouts planned.')).toBeVisible();
    await app.getDialogButton('Remove').tap();
    await app.getButton('Save').tap();

    await expect(app.getText('3 weeks')).toBeVisible();
  });

  test('duplicating it opens the copy', async ({ app }) => {
    await openProgram(app, PLAN_NAME);

    await app.getButton('More options').tap();
    await app.getButton('Duplicate program').tap();

    await expect(app.getButton('Start program')).toBeVisible();
    await expect(app.getText(`${PLAN_NAME} (copy)`).last()).toBeVisible();
  });

  test('deleting it returns to the list', async ({ app }) => {
    await openProgram(app, PLAN_NAME);

    await app.getButton('More options').tap();
    await app.getButton('Delete program').tap();
    await app.getDialogButton('Delete').tap();

    await expect(app.getButton('New program')).toBeVisible();
    await expect(app.getText('Active program')).toBeHidden();
  });

  test('it completes after its last week', async ({ app, page, account }) => {
    await page.clock.setSystemTime('2027-02-01T09:00:00Z');
    await app.requestSync();

    await expect(app.getText('Program ended')).toBeVisible();
    await expect
      .poll(() => account.pullRows('program-enrollments'))
      .toMatchObject([{ status: 'completed' }]);
  });
});
