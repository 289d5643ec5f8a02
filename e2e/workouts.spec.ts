import { buildProgram, buildProgramSlot } from '@/dev/testing/builders/row-builders';

import type { AppPage } from './support/app-page';
import { getExerciseSearchField, pickExercises } from './support/catalog-steps';
import { expect, test } from './support/fixtures';
import type { TestAccount } from './support/test-account';
import { dragByTouch } from './support/touch-drag';
import { buildCatalogWorkout } from './support/workout-rows';

const NAME_KEYS = ['barbell-back-squat', 'barbell-bench-press', 'pull-up'];

async function openWorkouts(app: AppPage, account: TestAccount) {
  await app.open(account);
  await app.getTab('Workouts').tap();
}

async function getSyncedExercises(account: TestAccount) {
  const [workout] = await account.pullRows('workouts');
  return workout?.exercises;
}

function getDragHandles(app: AppPage) {
  return app.page.getByRole('button', { name: /^Reorder / });
}

async function dragToTop(app: AppPage, index: number) {
  const handles = getDragHandles(app);
  const name = await handles.nth(index).getAttribute('aria-label');
  const [firstBox, box] = [
    await handles.first().boundingBox(),
    await handles.nth(index).boundingBox(),
  ];
  await dragByTouch(handles.nth(index), { y: firstBox!.y - box!.y - 10 });
  await expect(handles.first()).toHaveAccessibleName(name!);
}

test('acceptance check 1: a new account has an empty Workouts tab', async ({ app, account }) => {
  await openWorkouts(app, account);

  await expect(app.getText('No workouts yet')).toBeVisible();
  await expect(app.getButton('Create workout')).toBeVisible();
});

test('acceptance check 2: a blank name is refused', async ({ app, account, t }) => {
  await openWorkouts(app, account);
  await app.getButton('New workout').tap();
  await app.getButton('Add exercise').tap();
  await pickExercises(app, t, ['Pull-Up']);
  await app.getField('Name').fill('   ');
  await app.getButton('Save').tap();

  await expect(app.getText('Name required')).toBeVisible();
  await app.getButton('Close').tap();
  await app.getButton('Discard').tap();
  await expect(app.getText('No workouts yet')).toBeVisible();
});

test('a workout without exercises is refused until one is added', async ({ app, account, t }) => {
  await openWorkouts(app, account);
  await app.getButton('New workout').tap();
  await app.getField('Name').fill('Pull day');
  await app.getButton('Save').tap();
  await expect(app.getText('Add at least one exercise')).toBeVisible();

  await app.getButton('Add exercise').tap();
  await pickExercises(app, t, ['Pull-Up']);
  await app.getButton('Save').tap();

  await expect(app.getButton('Edit Pull day')).toBeVisible();
});

test('a new workout reaches a second device', async ({ app, account, t, createDevice }) => {
  await openWorkouts(app, account);
  await app.getButton('New workout').tap();
  await app.getField('Name').fill('Full body');
  await app.page.getByRole('checkbox', { name: 'Saturday' }).tap();
  await app.page.getByRole('checkbox', { name: 'Wednesday' }).tap();
  await app.getButton('Add exercise').tap();
  await pickExercises(app, t, ['Barbell Back Squat', 'Plank']);
  await app.getButton('Save').tap();
  await expect.poll(() => getSyncedExercises(account)).toHaveLength(2);

  const secondDevice = await createDevice();
  await openWorkouts(secondDevice, account);

  await expect(secondDevice.getText('Wed, Sat · 2 exercises')).toBeVisible();
});

test.describe('with a workout of three exercises', () => {
  test.beforeEach(async ({ app, account, catalog }) => {
    await account.pushRows('workouts', [buildCatalogWorkout(catalog, NAME_KEYS, { name: 'Legs' })]);
    await openWorkouts(app, account);
  });

  test('acceptance check 3: a dragged order persists', async ({ app, page }) => {
    await app.getButton('Edit Legs').tap();
    await dragToTop(app, 2);
    await app.getButton('Save').tap();
    await expect(app.getText('Workout saved')).toBeVisible();

    await page.reload();
    await app.getTab('Workouts').tap();
    await app.getButton('Edit Legs').tap();

    await expect(getDragHandles(app).nth(0)).toHaveAccessibleName('Reorder Pull-Up');
    await expect(getDragHandles(app).nth(1)).toHaveAccessibleName('Reorder Barbell Back Squat');
  });

  test('acceptance check 5: an exercise added from its detail is last', async ({
    app,
    page,
    t,
  }) => {
    await app.getTab('Catalog').tap();
    await getExerciseSearchField(app, t).fill('goblet squat');
    await app.getButton(/^Goblet Squat/).tap();
    await app.getButton('Add to workout').tap();
    await app.getButton(/^Legs/).tap();
    await app.getButton('Save').tap();
    await expect(app.getText('Added to Legs')).toBeVisible();

    await page.reload();
    await app.getTab('Workouts').tap();
    await app.getButton('Edit Legs').tap();

    await expect(getDragHandles(app).last()).toHaveAccessibleName('Reorder Goblet Squat');
  });

  test('a load typed with a comma is saved exactly', async ({ app, account }) => {
    await app.getButton('Edit Legs').tap();
    await app.getButton('Barbell Back Squat').tap();
    await app.getField('Load').fill('13,75');
    await app.getButton('Save').tap();
    await expect(app.getText(/13\.75\skg/)).toBeVisible();
    await expect(app.page.getByRole('dialog')).toBeHidden();
    await app.getButton('Save').tap();

    await expect.poll(async () => (await getSyncedExercises(account))?.[0]?.loadKg).toBe(13.75);
  });

  for (const [label, text, message] of [
    ['Sets', '21', 'Enter a whole number from 1 to 20'],
    ['Load', '6x', 'Enter a number from 0 to 1000'],
  ] as const) {
    test(`${label} of "${text}" gets a message with the range`, async ({ app }) => {
      await app.getButton('Edit Legs').tap();
      await app.getButton('Barbell Back Squat').tap();
      await app.getField(label).fill(text);

      await expect(app.getText(message)).toBeVisible();
      await expect(app.getButton('Save')).toBeDisabled();
    });
  }

  test('a superset and a rep range are saved', async ({ app, page, account }) => {
    await app.getButton('Edit Legs').tap();
    await app.getButton('Pull-Up').tap();
    await app.getButton('Warm-up, superset, progression').tap();
    await app.getField('Top of rep range').fill('15');
    await page.getByRole('switch', { name: 'Superset' }).tap();
    await app.getButton('Save').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.getButton('Save').tap();

    await expect
      .poll(() => getSyncedExercises(account))
      .toMatchObject([
        { supersetGroup: null },
        { supersetGroup: 0 },
        { supersetGroup: 0, repsMax: 15 },
      ]);
  });

  test('"Keep editing" keeps the changes', async ({ app }) => {
    await app.getButton('Edit Legs').tap();
    await app.getField('Name').fill('Leg day');
    await app.getButton('Close').tap();
    await app.getButton('Keep editing').tap();

    await expect(app.getField('Name')).toHaveValue('Leg day');
  });

  test('a swipe deletes the workout after a confirmation', async ({ app, account }) => {
    await dragByTouch(app.getButton('Edit Legs'), { x: -150 });
    await app.getButton('Delete').tap();

    await expect(app.getText('No workouts yet')).toBeVisible();
    await expect.poll(() => account.pullRows('workouts')).toEqual([]);
  });
});

test('the twentieth exercise can be dragged to the top twice', async ({
  app,
  page,
  account,
  catalog,
}) => {
  const exercises = catalog.exercises.slice(0, 20);
  const nameKeys = exercises.map(({ nameKey }) => nameKey);
  await account.pushRows('workouts', [buildCatalogWorkout(catalog, nameKeys, { name: 'Long' })]);
  await page.setViewportSize({ width: 390, height: 2400 });
  await openWorkouts(app, account);
  await app.getButton('Edit Long').tap();

  await dragToTop(app, 19);
  await dragToTop(app, 19);
  await app.getButton('Save').tap();

  const expectedOrder = [...exercises.slice(18), ...exercises.slice(0, 18)];
  await expect
    .poll(() => getSyncedExercises(account))
    .toMatchObject(expectedOrder.map(({ id }, position) => ({ exerciseId: id, position })));
});

test('deleting a workout of a program names the program', async ({ app, account, catalog }) => {
  const program = buildProgram({ name: 'Winter block' });
  const workout = buildCatalogWorkout(catalog, NAME_KEYS, { name: 'Legs', programId: program.id });
  const slots = [buildProgramSlot({ workoutId: workout.id })];
  await account.pushRows('workouts', [workout]);
  await account.pushRows('programs', [{ ...program, slots }]);
  await openWorkouts(app, account);
  await expect(app.page.getByRole('heading', { name: 'Winter block' })).toBeVisible();

  await app.getButton('Options for Legs').tap();
  await app.getButton('Delete').tap();

  await expect(app.page.getByRole('alertdialog')).toContainText('removed from Winter block');
});
