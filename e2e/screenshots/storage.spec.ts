import { buildLoggedSession } from '@/dev/testing/builders/logged-sessions';
import { getLocalized } from '@/lib/domain/exercise/exercise-info';

import { openExerciseDetail } from '../support/catalog-steps';
import { injectSqlFault, READ_PATTERN, WRITE_PATTERN } from '../support/fault-steps';
import { expect } from '../support/fixtures';
import {
  getPastDate,
  getSessionCards,
  openHistory,
  pushHistory,
  selectHistoryTab,
} from '../support/history-steps';
import { getProfileRow, openProfile } from '../support/profile-steps';
import { openProgram } from '../support/program-steps';
import { test } from '../support/session-steps';

const READ_STATES = [
  { state: 'error', effect: 'fail' },
  { state: 'loading', effect: 'hang' },
] as const;

test('read error at start-up', async ({ app, page, account, t, capture }) => {
  await app.open();
  await injectSqlFault(page, { pattern: /^select .* from "exercises"/, effect: 'fail' });
  await app.getField(t('auth.email')).fill(account.email);
  await app.getField(t('auth.password')).fill(account.password);
  await app.getButton(t('auth.signIn')).tap();
  await expect(app.getText(t('common.readFailed'))).toBeVisible();
  await capture('storage-error-start-up');
});

test('read error in the tabs', async ({ app, page, account, t, capture }) => {
  await page.clock.install();
  await openProfile(app, account, t);
  await app.getTab('Today').tap();
  await injectSqlFault(page, { pattern: /^select .* from "(workouts|sessions)"/, effect: 'fail' });
  // Today keeps its last result until the date changes.
  await page.clock.fastForward('24:00:00');
  await expect(app.getText(t('common.readFailed'))).toBeVisible();
  await capture('storage-error-today');

  await app.getTab('Workouts').tap();
  await capture('storage-error-workouts');

  await app.getTab('Programs').tap();
  await capture('storage-error-programs');

  await openHistory(app, t);
  await capture('storage-error-history');
});

for (const { state, effect } of READ_STATES) {
  test(`${state} in History`, async ({ app, page, account, catalog, t, capture }) => {
    const squat = catalog.getExercise('barbell-back-squat').id;
    const workoutName = 'Legs';
    await pushHistory(account, [
      buildLoggedSession(getPastDate(1), { [squat]: [{}] }, { workoutName }),
    ]);
    await openProfile(app, account, t);
    await openHistory(app, t);
    await expect(getSessionCards(app, workoutName)).toBeVisible();
    await injectSqlFault(page, { pattern: READ_PATTERN, effect });

    await getSessionCards(app, workoutName).tap();
    await capture(`storage-${state}-session-detail`);
    await app.getButton(t('common.back')).tap();
    for (const tab of ['progress', 'records', 'sessions'] as const) {
      await selectHistoryTab(app, t, tab);
      await capture(`storage-${state}-history-${tab}`);
    }
  });

  test(`${state} in Profile`, async ({ app, page, account, t, capture }) => {
    await openProfile(app, account, t);
    await injectSqlFault(page, { pattern: READ_PATTERN, effect });
    for (const screen of ['reminders', 'export'] as const) {
      await app.getButton(t(`profile.${screen}`)).tap();
      await capture(`storage-${state}-${screen}`);
      await app.getButton(t('common.back')).tap();
    }
  });

  test(`${state} in an exercise`, async ({
    app,
    page,
    account,
    catalog,
    appLocale,
    t,
    capture,
  }) => {
    const { names } = catalog.getExercise('barbell-back-squat');
    await openProfile(app, account, t);
    await app.getTab('Catalog').tap();
    await openExerciseDetail(app, t, getLocalized(names, appLocale));
    await injectSqlFault(page, { pattern: READ_PATTERN, effect });
    for (const tab of ['progress', 'history'] as const) {
      await page.getByRole('tab', { name: t(`catalog.detail.tabs.${tab}`), exact: true }).tap();
      await capture(`storage-${state}-exercise-${tab}`);
    }
  });

  test(`${state} in a workout`, async ({ app, page, account, session, t, capture }) => {
    const { name } = await session.saveWorkout({ 'barbell-back-squat': {} });
    await openProfile(app, account, t);
    await app.getTab('Workouts').tap();
    const editButton = app.getButton(t('workouts.editNamed', { name }));
    await expect(editButton).toBeVisible();
    await injectSqlFault(page, { pattern: READ_PATTERN, effect });
    await editButton.tap();
    await capture(`storage-${state}-workout-editor`);
  });

  test(`${state} in a program`, async ({ app, page, account, catalog, appLocale, t, capture }) => {
    const { names } = catalog.getPlan('barbell-strength');
    await openProfile(app, account, t);
    await app.getTab('Programs').tap();
    await expect(app.getButton(t('programs.filters.level'))).toBeVisible();
    await injectSqlFault(page, { pattern: READ_PATTERN, effect });
    await openProgram(app, getLocalized(names, appLocale));
    await capture(`storage-${state}-program-detail`);
  });
}

test('write error in a session', async ({ app, page, session, t, capture }) => {
  await session.openAndStart({ 'barbell-back-squat': {} });
  await injectSqlFault(page, { pattern: WRITE_PATTERN, effect: 'fail' });
  await app.getButton(t('session.setDone')).tap();
  await expect(app.getText(t('common.saveFailed'))).toBeVisible();
  await capture('storage-write-error-set');
});

test('write error in a sync', async ({ app, page, account, session, t, capture }) => {
  await openProfile(app, account, t);
  await injectSqlFault(page, { pattern: WRITE_PATTERN, effect: 'fail' });
  await session.saveWorkout({ 'barbell-back-squat': {} });
  await app.requestSync();
  await expect(app.getText(t('profile.sync.states.storageError'))).toBeVisible();
  await getProfileRow(app, t('profile.sync.title')).tap();
  await capture('storage-write-error-sync');

  await app.getButton(t('common.back')).tap();
  await app.getTab('Today').tap();
  await capture('storage-write-error-banner');
});
