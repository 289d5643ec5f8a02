import {
  buildCustomExercise,
  buildWorkout,
  buildWorkoutExercise,
} from '@/dev/testing/builders/row-builders';
import { limits } from '@/lib/api/limits';
import { getLocalized } from '@/lib/domain/exercise/exercise-info';

import {
  applyFilter,
  getCatalogRow,
  getExerciseSearchField,
  getPickerRow,
  openCatalog,
  openExerciseDetail,
  openFilterSheet,
} from '../support/catalog-steps';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { buildCatalogWorkout } from '../support/workout-rows';

test('list and filters', async ({ app, account, t, capture }) => {
  await openCatalog(app, t, account);
  await capture('catalog-list');

  await applyFilter(app, t('catalog.filters.equipment'), [t('common.equipment.barbell')]);
  const sheet = await openFilterSheet(app, t('catalog.filters.muscles'));
  await sheet.getByRole('checkbox', { name: t('common.muscles.chest'), exact: true }).tap();
  await sheet.getByRole('checkbox', { name: t('common.muscles.quads'), exact: true }).tap();
  await capture('catalog-filter-sheet');

  await sheet.getByRole('button').last().tap();
  await capture('catalog-filtered');

  await getExerciseSearchField(app, t).fill('Tire Flip');
  await capture('catalog-no-match');
});

test('before the first sync', async ({ app, page, account, t, capture }) => {
  let failRequest = () => {};
  const requestFailure = new Promise<void>((resolve) => (failRequest = resolve));
  await page.route(`${API_URL}/v1/catalog*`, (route) => requestFailure.then(() => route.abort()));
  await app.open(account);
  await app.getTab('Catalog').tap();
  await capture('catalog-loading');

  failRequest();
  await expect(app.getText(t('catalog.notLoadedTitle'))).toBeVisible();
  await capture('catalog-offline');
});

test('detail', async ({ app, page, account, catalog, appLocale, t, capture }) => {
  await openCatalog(app, t, account);
  const { names } = catalog.getExercise('barbell-bench-press');
  await openExerciseDetail(app, t, getLocalized(names, appLocale));
  await capture('catalog-detail');

  await app.getButton(t('common.pauseAnimation')).tap();
  await capture('catalog-detail-paused');

  await app.getText(t('catalog.detail.primary')).scrollIntoViewIfNeeded();
  await capture('catalog-detail-muscles');

  for (const tab of ['progress', 'history'] as const) {
    await page.getByRole('tab', { name: t(`catalog.detail.tabs.${tab}`), exact: true }).tap();
    await capture(`catalog-detail-${tab}-empty`);
  }
});

test('detail without media', async ({ app, page, account, catalog, appLocale, t, capture }) => {
  const squat = catalog.getExercise('barbell-back-squat');
  await page.route(`${API_URL}/media/**`, (route) =>
    route.request().url() === API_URL + squat.thumbnailPath ? route.continue() : route.abort(),
  );
  await openCatalog(app, t, account);
  await openExerciseDetail(app, t, getLocalized(squat.names, appLocale));
  await capture('catalog-detail-thumbnail');

  await app.getButton(t('common.back')).tap();
  const { names } = catalog.getExercise('barbell-deadlift');
  await openExerciseDetail(app, t, getLocalized(names, appLocale));
  await capture('catalog-detail-placeholder');
});

test('new custom exercise', async ({ app, page, account, t, capture }) => {
  await openCatalog(app, t, account);
  await app.getButton(t('catalog.createExercise')).tap();
  await app.getButton(t('common.save')).tap();
  await capture('catalog-custom-invalid');

  await app.getField(t('catalog.editor.name')).fill('Tire Flip');
  await page.getByRole('radio', { name: t('common.muscles.glutes'), exact: true }).tap();
  await page.getByRole('checkbox', { name: t('common.equipment.bodyweight'), exact: true }).tap();
  await capture('catalog-custom-options');

  await app.getButton(t('common.save')).tap();
  await expect(app.getButton(t('catalog.detail.addToWorkout'))).toBeVisible();
  await capture('catalog-custom-detail');
});

test('custom exercise in use', async ({ app, page, account, t, capture }) => {
  const exercise = buildCustomExercise({ name: 'Tire Flip' });
  const longName = 'Single-Arm Half-Kneeling Sandbag Shoulder Carry with a Pause at Every Step';
  await account.pushRows('custom-exercises', [exercise, buildCustomExercise({ name: longName })]);
  const exercises = [buildWorkoutExercise({ exerciseId: exercise.id })];
  await account.pushRows('workouts', [buildWorkout({ exercises })]);
  await openCatalog(app, t, account);
  await page.getByRole('checkbox', { name: t('catalog.filters.custom') }).tap();
  await getCatalogRow(app, t, exercise.name).tap();
  await app.getButton(t('catalog.editor.editTitle')).tap();
  await capture('catalog-custom-locked');

  await app.getButton(t('catalog.editor.archive')).tap();
  await capture('catalog-custom-archive-dialog');

  await app.getButton(t('catalog.editor.archiveConfirm')).tap();
  await expect(app.getButton(t('catalog.detail.restore'))).toBeVisible();
  await capture('catalog-custom-archived');

  await app.getButton(t('common.back')).tap();
  await capture('catalog-custom-list');
});

test('picker', async ({ app, account, catalog, appLocale, t, capture }) => {
  await app.open(account);
  await app.getTab('Workouts').tap();
  await app.getButton(t('workouts.createWorkout')).tap();
  await app.getButton(t('workouts.editor.addExercise')).tap();
  await capture('catalog-picker');

  for (const nameKey of ['barbell-deadlift', 'barbell-back-squat']) {
    await getPickerRow(app, getLocalized(catalog.getExercise(nameKey).names, appLocale)).tap();
  }
  await capture('catalog-picker-selected');
});

test('picker at the exercise limit', async ({ app, page, account, catalog, t, capture }) => {
  const { max } = limits.workout.exerciseCount;
  const nameKeys = catalog.exercises.slice(0, max - 2).map(({ nameKey }) => nameKey);
  const workout = buildCatalogWorkout(catalog, nameKeys);
  await account.pushRows('workouts', [workout]);
  await app.open(account);
  await app.getTab('Workouts').tap();
  await app.getButton(t('workouts.editNamed', { name: workout.name })).tap();
  await app.getButton(t('workouts.editor.addExercise')).tap();
  await expect(getExerciseSearchField(app, t)).toBeVisible();
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).tap();
  await expect(app.getText(t('catalog.picker.limitReached', { count: 2 }))).toBeVisible();
  await capture('catalog-picker-limit');

  await app.getButton(t('catalog.picker.add', { count: 2 })).tap();
  await app.getText(t('workouts.editor.exerciseLimit', { max })).scrollIntoViewIfNeeded();
  await capture('workouts-editor-limit');
});
