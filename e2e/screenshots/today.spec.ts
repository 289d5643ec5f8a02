import { getLocalized } from '@/lib/domain/exercise/exercise-info';

import { expect, test } from '../support/fixtures';
import { openProfile } from '../support/profile-steps';
import { addActiveProgram } from '../support/program-rows';
import { openProgram } from '../support/program-steps';
import { API_URL } from '../support/environment';
import { buildCatalogWorkout } from '../support/workout-rows';

test('new account', async ({ app, page, account, t, capture }) => {
  await page.route(`${API_URL}/v1/sync/status`, () => undefined);
  await app.open(account);
  await capture('today-loading');

  await page.unrouteAll();
  await app.disconnect();
  await page.reload();
  await expect(app.getText(t('today.notLoadedMessage'))).toBeVisible();
  await capture('today-offline');

  await app.reconnect();
  await expect(app.getText(t('today.emptyMessage'))).toBeVisible();
  await capture('today-empty');
});

test('program', async ({ app, page, account, catalog, appLocale, t, capture }) => {
  await addActiveProgram({ account, catalog, appLocale, doneCount: 4 });
  await page.clock.install({ time: '2027-01-13T09:00:00Z' });
  await app.open(account);
  await expect(page.getByRole('img').first()).toBeVisible();
  await capture('today-program');

  await page.getByRole('radio').first().tap();
  await capture('today-past-day');

  await page.clock.setSystemTime('2027-01-14T09:00:00Z');
  await app.requestSync();
  await expect(app.getText(t('today.restDay'))).toBeVisible();
  await capture('today-rest-day-missed');

  await app.getButton(t('today.otherWorkout')).tap();
  await capture('today-other-workout');
});

test('done and finished', async ({ app, page, account, catalog, appLocale, t, capture }) => {
  await addActiveProgram({ account, catalog, appLocale, doneCount: 11 });
  await page.clock.install({ time: '2027-01-27T09:00:00Z' });
  await app.open(account);
  await expect(app.getButtonStartingWith(t('today.completed'))).toBeVisible();
  await expect(page.getByRole('img').first()).toBeVisible();
  await capture('today-done');

  await page.clock.setSystemTime('2027-02-02T09:00:00Z');
  await app.requestSync();
  await expect(app.getText(t('programs.finished.title'))).toBeVisible();
  await capture('today-program-finished');
});

test('first day of a program', async ({ app, page, account, catalog, appLocale, t, capture }) => {
  await page.clock.install({ time: '2027-01-14T09:00:00Z' });
  await app.open(account);
  await openProgram(app, getLocalized(catalog.getPlan('barbell-strength').names, appLocale));
  await app.getButton(t('programs.startProgram')).tap();
  await app.getDialogButton(t('programs.startDate.today')).tap();
  await expect(app.getButton(t('programs.stop.action'))).toBeVisible();
  await app.getButton(t('common.back')).tap();
  await app.getTab('Today').tap();
  await expect(app.getText(t('today.firstWorkout'))).toBeVisible();
  await capture('today-first-workout');
});

test('break from a program', async ({ app, page, account, catalog, appLocale, t, capture }) => {
  await addActiveProgram({ account, catalog, appLocale, doneCount: 3 });
  await page.clock.install({ time: '2027-01-18T09:00:00Z' });
  await openProfile(app, account, t);
  await app.getTab('Today').tap();
  await expect(app.getButton(t('programs.goBack.action'))).toBeVisible();
  await capture('today-after-break');

  await page.clock.setSystemTime('2027-02-02T09:00:00Z');
  await app.requestSync();
  await expect(app.getText(t('programs.finished.incompleteTitle'))).toBeVisible();
  await capture('today-program-incomplete');
});

test('unscheduled workouts', async ({ app, account, catalog, t, capture }) => {
  await account.pushRows('workouts', [
    buildCatalogWorkout(catalog, ['barbell-bench-press', 'pull-up'], {
      name: 'Upper',
      weekdays: [],
    }),
    buildCatalogWorkout(catalog, ['barbell-back-squat', 'plank'], { name: 'Lower', weekdays: [] }),
  ]);
  await app.open(account);
  await expect(app.getText(t('today.unscheduledMessage'))).toBeVisible();
  await capture('today-unscheduled');
});

test('long workout', async ({ app, page, account, catalog, t, capture }) => {
  const nameKeys = catalog.exercises.slice(0, 12).map(({ nameKey }) => nameKey);
  const name = 'Heavy upper body with arms, shoulders and a long finisher';
  await account.pushRows('workouts', [
    buildCatalogWorkout(catalog, nameKeys, { name, weekdays: [1, 4] }),
  ]);
  await page.clock.install({ time: '2027-01-11T09:00:00Z' });
  await app.open(account);
  await expect(app.getText(name)).toBeVisible();
  await app.disconnect();
  await app.requestSync();
  await expect(app.getText(t('common.offline'))).toBeVisible();
  await capture('today-long-workout-offline');

  await app.getButton(t('today.startWorkout')).tap();
  await app.getButton(t('session.end.open')).tap();
  await app.getButton(t('session.end.leave')).tap();
  await capture('today-resume');
});
