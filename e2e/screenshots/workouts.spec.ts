import { getLocalized } from '@/lib/domain/exercise/exercise-info';

import { getExerciseSearchField } from '../support/catalog-steps';
import { expect, test } from '../support/fixtures';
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
  await app.open(account);
  await app.getTab('Catalog').tap();
  await getExerciseSearchField(app, t).fill(name);
  await page.getByRole('button', { name }).first().tap();
  await app.getButton(t('catalog.detail.addToWorkout')).tap();
  await capture('workouts-add-to');

  await app.getButton(t('workouts.newWorkout')).tap();
  await capture('workouts-add-to-settings');
});
