import { getLocalized } from '@/lib/domain/exercise/exercise-info';

import { getExerciseSearchField, openCatalog, openExerciseDetail } from '../support/catalog-steps';
import { expect, test } from '../support/fixtures';
import { openProfile } from '../support/profile-steps';
import { dragByTouch } from '../support/touch-drag';
import { buildCatalogWorkout } from '../support/workout-rows';

const NAME_KEYS = [
  'barbell-back-squat',
  'barbell-bench-press',
  'pull-up',
  'dumbbell-lateral-raise',
];

test('no workouts', async ({ app, account, page, t, capture }) => {
  await page.route('**/v1/sync/status', () => undefined);
  await app.open(account);
  await app.getTab('Workouts').tap();
  await capture('workouts-loading');

  await page.unrouteAll();
  await page.reload();
  await app.getTab('Workouts').tap();
  await expect(app.getText(t('workouts.emptyTitle'))).toBeVisible();
  await capture('workouts-empty');

  await app.disconnect();
  await app.requestSync();
  await expect(page.getByRole('alert')).toContainText(t('common.offline'));
  await capture('workouts-empty-offline');

  await app.getButton(t('workouts.newWorkout')).tap();
  await app.getButton(t('common.save')).tap();
  await capture('workouts-editor-invalid');
});

test('list', async ({ app, account, t, capture }) => {
  await account.copySampleHistory();
  const [{ name }] = await account.pullRows('workouts');
  await app.open(account);
  await app.getTab('Workouts').tap();
  await expect(app.getButton(t('workouts.editNamed', { name }))).toBeVisible();
  await capture('workouts-list');

  await app.getButton(t('workouts.optionsNamed', { name })).tap();
  await capture('workouts-options');

  await app.getButton(t('common.delete')).tap();
  await capture('workouts-delete');
});

test('swipe to delete', async ({ app, account, catalog, appLocale, t, capture }) => {
  const name = 'Full Body B';
  await account.pushRows('workouts', [buildCatalogWorkout(catalog, NAME_KEYS, { name })]);
  await app.open(account);
  await app.getTab('Workouts').tap();
  const card = app.getButton(t('workouts.editNamed', { name }));
  const offset = { x: appLocale === 'ar' ? 120 : -120 };
  await dragByTouch(card, offset, () => capture('workouts-swipe'));
  await expect(app.getDialogButton(t('common.delete'))).toBeVisible();
});

test('deleted on another device', async ({ app, account, catalog, t, capture }) => {
  const name = 'Full Body B';
  const workout = buildCatalogWorkout(catalog, NAME_KEYS, { name });
  await account.pushRows('workouts', [workout, buildCatalogWorkout(catalog, NAME_KEYS)]);
  await app.open(account);
  await app.getTab('Workouts').tap();
  await app.getButton(t('workouts.optionsNamed', { name })).tap();
  const deletedAt = new Date().toISOString();
  await account.pushRows('workouts', [{ ...workout, updatedAt: deletedAt, deletedAt }]);
  await app.requestSync();
  await expect(app.getText(name)).toHaveCount(1);
  await app.getButton(t('common.edit')).tap();
  await expect(app.getText(t('workouts.editor.missingTitle'))).toBeVisible();
  await capture('workouts-editor-not-found');
});

test('editor', async ({ app, account, catalog, appLocale, page, t, capture }) => {
  const name = 'Full Body B';
  const workout = buildCatalogWorkout(catalog, NAME_KEYS, { name, weekdays: [3, 6] });
  await account.pushRows('workouts', [workout]);
  await app.open(account);
  await app.getTab('Workouts').tap();
  await app.getButton(t('workouts.editNamed', { name })).tap();
  await capture('workouts-editor');

  await app.getButton(getLocalized(catalog.getExercise('pull-up').names, appLocale)).tap();
  await capture('workouts-settings');

  await app.getField(t('workouts.settings.sets')).fill('25');
  await capture('workouts-settings-invalid');

  await app.getField(t('workouts.settings.sets')).fill('4');
  await app.getButton(t('workouts.settings.advanced')).tap();
  await page.getByRole('switch', { name: t('workouts.settings.superset') }).tap();
  await app.getField(t('workouts.settings.note')).scrollIntoViewIfNeeded();
  await capture('workouts-settings-advanced');

  await app.getButton(t('common.save')).tap();
  await capture('workouts-editor-superset');

  await app.getButton(t('common.close')).tap();
  await capture('workouts-editor-discard');
});

test('add to workout', async ({ app, account, catalog, appLocale, page, t, capture }) => {
  const name = getLocalized(catalog.getExercise('barbell-bench-press').names, appLocale);
  await account.copySampleHistory();
  await openProfile(app, account, t);
  await app.getTab('Catalog').tap();
  await getExerciseSearchField(app, t).fill(name);
  await page.getByRole('button', { name }).first().tap();
  await app.getButton(t('catalog.detail.addToWorkout')).tap();
  await expect(app.getButton(t('workouts.newWorkout'))).toBeInViewport({ ratio: 1 });
  await capture('workouts-add-to');

  await app.getButton(t('workouts.newWorkout')).tap();
  await capture('workouts-add-to-settings');
});

test('add to a first workout', async ({ app, account, catalog, appLocale, t, capture }) => {
  await openCatalog(app, t, account);
  await openExerciseDetail(app, t, getLocalized(catalog.getExercise('plank').names, appLocale));
  await app.getButton(t('catalog.detail.addToWorkout')).tap();
  await expect(app.getText(t('workouts.addTo.noWorkouts'))).toBeVisible();
  await capture('workouts-add-to-empty');

  await app.getButton(t('workouts.newWorkout')).tap();
  await capture('workouts-add-to-settings-timed');
});
