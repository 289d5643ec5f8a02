import { runSql } from '@/dev/api/postgres';
import { buildWorkout, buildWorkoutExercise } from '@/dev/testing/builders/row-builders';

import {
  applyFilter,
  getCatalogRow,
  getExerciseSearchField,
  openCatalog,
  openExerciseDetail,
} from './support/catalog-steps';
import { DATABASE_NAME } from './support/environment';
import { expect, test } from './support/fixtures';

test('acceptance check 4: filters narrow the catalog, and a search narrows it further', async ({
  app,
  page,
  account,
  catalog,
  t,
}) => {
  const matches = catalog.exercises.filter(
    ({ difficulty, equipment }) => difficulty === 'beginner' && equipment.includes('dumbbell'),
  );
  const squats = matches.filter(({ names, aliases }) =>
    /squat/i.test([names.en, ...aliases.en].join()),
  );
  await openCatalog(app, t, account);

  await applyFilter(app, 'Difficulty', ['Beginner']);
  await applyFilter(app, 'Equipment', ['Dumbbell']);
  await expect(app.getText(`${matches.length} exercises`)).toBeVisible();
  await expect(page.getByRole('button', { name: /, (Intermediate|Advanced)$/ })).toHaveCount(0);

  await getExerciseSearchField(app, t).fill('squat');
  await expect(page.getByRole('button', { name: /, Beginner$/ })).toHaveCount(squats.length);
  for (const { names } of squats) await expect(getCatalogRow(app, t, names.en)).toBeVisible();
});

test('"Clear filters" leaves an empty result', async ({ app, account, t }) => {
  await openCatalog(app, t, account);
  await applyFilter(app, 'Muscle', ['Calves']);
  await getExerciseSearchField(app, t).fill('bench press');
  await expect(app.getText('No exercises match')).toBeVisible();

  await app.getButton('Clear filters').tap();

  await expect(getCatalogRow(app, t, 'Barbell Back Squat')).toBeVisible();
});

test('a search in a scrolled list shows its best match', async ({ app, page, account, t }) => {
  await openCatalog(app, t, account);
  await getCatalogRow(app, t, 'Barbell Back Squat').hover();
  await page.mouse.wheel(0, 4000);
  await expect(getCatalogRow(app, t, 'Barbell Back Squat')).not.toBeInViewport();

  await getExerciseSearchField(app, t).fill('press');

  await expect(getCatalogRow(app, t, 'Barbell Bench Press')).toBeInViewport();
});

test('the detail shows the description, cues and equipment', async ({
  app,
  account,
  catalog,
  t,
}) => {
  const { names, description, formCues } = catalog.getExercise('barbell-bench-press');
  await openCatalog(app, t, account);

  await openExerciseDetail(app, t, names.en);

  for (const text of [description.en, ...formCues.en, 'Barbell, Bench']) {
    await expect(app.getText(text)).toBeVisible();
  }
});

test('the animation is still under reduced motion', async ({ app, page, account, t }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openCatalog(app, t, account);

  await openExerciseDetail(app, t, 'Barbell Back Squat');

  await expect(app.getButton('Play animation')).toBeVisible();
});

// The tests share one database, so these change exercises that no other test uses, and undo it.

test('an UPDATE in PostgreSQL reaches the app at the next sync', async ({ app, account, t }) => {
  const renameExercise = (name: string) =>
    runSql(
      DATABASE_NAME,
      `UPDATE exercises SET names = names || '{"en": "${name}"}' WHERE name_key = 'band-row'`,
    );
  await openCatalog(app, t, account);
  await getExerciseSearchField(app, t).fill('band row');
  await expect(getCatalogRow(app, t, 'Band Row')).toBeVisible();

  await renameExercise('Anchored Band Row');
  await app.requestSync();

  await expect(getCatalogRow(app, t, 'Anchored Band Row')).toBeVisible();
  await renameExercise('Band Row');
});

test('a deactivated exercise leaves the catalog and stays in a workout', async ({
  app,
  account,
  catalog,
  t,
}) => {
  const { id, names } = catalog.getExercise('smith-machine-shrug');
  const setActive = (isActive: boolean) =>
    runSql(DATABASE_NAME, `UPDATE exercises SET active = ${isActive} WHERE id = '${id}'`);
  const exercises = [buildWorkoutExercise({ exerciseId: id })];
  await account.pushRows('workouts', [buildWorkout({ name: 'Traps', exercises })]);
  await openCatalog(app, t, account);
  await getExerciseSearchField(app, t).fill(names.en);
  await expect(getCatalogRow(app, t, names.en)).toBeVisible();

  await setActive(false);
  await app.requestSync();

  await expect(getCatalogRow(app, t, names.en)).toBeHidden();
  await app.getTab('Workouts').tap();
  await app.getButton('Edit Traps').tap();
  await expect(app.getButton(`Reorder ${names.en}`)).toBeVisible();
  await setActive(true);
});
