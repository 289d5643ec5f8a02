import { getLocalized } from '@/lib/domain/exercise/exercise-info';

import { expect, test } from '../support/fixtures';
import { addActiveProgram } from '../support/program-rows';
import { openProgram } from '../support/program-steps';

test('guided plans', async ({ app, page, account, catalog, appLocale, t, capture }) => {
  await page.clock.install({ time: '2027-01-14T09:00:00Z' });
  await app.disconnect();
  await app.open(account);
  await app.getTab('Programs').tap();
  await expect(app.getText(t('programs.noPlansTitle'))).toBeVisible();
  await capture('programs-offline');

  await app.reconnect();
  await expect(app.getButton(t('programs.filters.level'))).toBeVisible();
  await capture('programs-plans');

  await app.getButton(t('programs.filters.level')).tap();
  await capture('programs-filter-sheet');
  await page.getByRole('radio', { name: t('common.difficulties.advanced') }).tap();
  await app.getButton(t('programs.filters.equipment')).tap();
  await page.getByRole('radio', { name: t('programs.setups.none') }).tap();
  await capture('programs-no-match');

  await app.getButton(t('programs.filters.clear')).tap();
  const plan = catalog.getPlan('barbell-strength');
  await openProgram(app, getLocalized(plan.names, appLocale));
  await capture('programs-plan-detail');

  const workoutName = getLocalized(plan.workouts[0]!.names, appLocale);
  await app.getText(workoutName).tap();
  await capture('programs-plan-preview');

  await page.touchscreen.tap(180, 20);
  await app.getButton(t('programs.startProgram')).tap();
  await capture('programs-start-date');

  await page.getByRole('alertdialog').getByRole('button').nth(1).tap();
  await expect(app.getButton(t('programs.stop.action'))).toBeVisible();
  await capture('programs-scheduled');
});

test('active program', async ({ app, page, account, catalog, appLocale, t, capture }) => {
  const { program, workouts } = await addActiveProgram({
    account,
    catalog,
    appLocale,
    doneCount: 4,
  });
  await page.clock.install({ time: '2027-01-13T09:00:00Z' });
  await app.open(account);
  await app.getTab('Programs').tap();
  await expect(app.getText(t('programs.activeProgram'))).toBeVisible();
  await capture('programs-active');

  await openProgram(app, program.name);
  await expect(app.getButton(t('programs.startNamed', { name: workouts[1]!.name }))).toBeVisible();
  await capture('programs-timeline');

  await app.getText(workouts[1]!.name).last().tap();
  await capture('programs-slot-preview');

  await page.touchscreen.tap(180, 20);
  await app.getButton(t('programs.stop.action')).tap();
  await capture('programs-stop');

  await app.getDialogButton(t('common.cancel')).tap();
  await page.clock.setSystemTime('2027-01-19T09:00:00Z');
  await app.requestSync();
  await expect(app.getButton(t('programs.goBack.action'))).toBeVisible();
  await capture('programs-unfinished-week');

  await app.getButton(t('programs.goBack.action')).tap();
  await capture('programs-go-back');

  await app.getDialogButton(t('common.cancel')).tap();
  await app.getButton(t('common.more')).tap();
  await capture('programs-menu');

  await app.getButton(t('programs.delete.action')).tap();
  await capture('programs-delete');
});

test('second program', async ({ app, page, account, catalog, appLocale, t, capture }) => {
  await addActiveProgram({ account, catalog, appLocale });
  await page.clock.install({ time: '2027-01-06T09:00:00Z' });
  await app.open(account);
  await app.getTab('Programs').tap();
  await expect(app.getText(t('programs.activeProgram'))).toBeVisible();
  await openProgram(app, getLocalized(catalog.getPlan('barbell-strength').names, appLocale));
  await app.getButton(t('programs.startProgram')).tap();
  await expect(app.getText(t('programs.stop.replaceMessage'))).toBeVisible();
  await capture('programs-replace');
});

test('finished program', async ({ app, page, account, catalog, appLocale, t, capture }) => {
  const { program } = await addActiveProgram({ account, catalog, appLocale, doneCount: 11 });
  await page.clock.install({ time: '2027-02-02T09:00:00Z' });
  await app.open(account);
  await expect(app.getText(t('programs.finished.title'))).toBeVisible();
  await openProgram(app, program.name);
  await expect(app.getButton(t('programs.restartProgram'))).toBeVisible();
  await capture('programs-finished');
});

test('editor', async ({ app, page, account, catalog, appLocale, t, capture }) => {
  const { program } = await addActiveProgram({ account, catalog, appLocale });
  await page.clock.install({ time: '2027-01-06T09:00:00Z' });
  await app.open(account);
  await app.getTab('Programs').tap();
  await expect(app.getText(t('programs.activeProgram'))).toBeVisible();
  await app.getButton(t('programs.newProgram')).tap();
  await app.getButton(t('common.save')).tap();
  await capture('programs-editor-invalid');

  await app.getButton(t('common.close')).tap();
  await openProgram(app, program.name);
  await app.getButton(t('common.more')).tap();
  await app.getButton(t('programs.editProgram')).tap();
  await capture('programs-editor');

  await app.getButton(t('common.decrease', { label: t('programs.editor.weeks') })).tap();
  await capture('programs-editor-shorten');

  await app.getDialogButton(t('common.cancel')).tap();
  await app
    .getButtonStartingWith(t('programs.editor.cell', { week: 2, weekday: '' }))
    .first()
    .tap();
  await capture('programs-editor-cell');

  await page.getByRole('radio', { name: t('programs.editor.rest') }).tap();
  await app.getButton(t('programs.editor.copyNamed', { week: 2 })).tap();
  await expect(app.getDialogButton(t('programs.editor.replace'))).toBeVisible();
  await capture('programs-editor-copy');
});

test('stopped and deleted', async ({ app, page, account, catalog, appLocale, t, capture }) => {
  const { program } = await addActiveProgram({ account, catalog, appLocale });
  await page.clock.install({ time: '2027-01-06T09:00:00Z' });
  await app.open(account);
  await app.getButtonStartingWith(program.name).tap();
  await app.getButton(t('programs.stop.action')).tap();
  await app.getDialogButton(t('programs.stop.action')).tap();
  await expect(app.getButton(t('programs.restartProgram'))).toBeVisible();
  await capture('programs-stopped');

  const deletedAt = '2027-01-06T09:00:00.000Z';
  await account.pushRows('programs', [{ ...program, updatedAt: deletedAt, deletedAt }]);
  await app.requestSync();
  await expect(app.getText(t('programs.missingTitle'))).toBeVisible();
  await capture('programs-not-found');
});
