import { getPickerRow, pickExercises } from './support/catalog-steps';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, account }) => {
  await app.open(account);
  await app.getTab('Workouts').tap();
  await app.getButton('Create workout').tap();
  await app.getButton('Add exercise').tap();
});

test('exercises are added in the order of selection', async ({ app, t }) => {
  await pickExercises(app, t, ['Plank', 'Barbell Back Squat']);

  const handles = app.getButton(/^Reorder /);
  await expect(handles.first()).toHaveAccessibleName('Reorder Plank');
  await expect(handles.last()).toHaveAccessibleName('Reorder Barbell Back Squat');
});

test('closing the picker adds nothing', async ({ app }) => {
  await getPickerRow(app, 'Barbell Back Squat').tap();

  await app.getButton('Close').tap();

  await expect(app.getButton('Add exercise')).toBeVisible();
  await expect(app.getButton(/^Reorder /)).toHaveCount(0);
});

test('the selection survives a detail and gains a created exercise', async ({ app }) => {
  await getPickerRow(app, 'Barbell Back Squat').tap();

  await app.getButton('About Barbell Bench Press').tap();
  await app.getButton('Back').tap();
  await app.getButton('Create exercise').tap();
  await app.getField('Name').fill('Tire Flip');
  await app.getButton('Save').tap();
  await app.getButton('Add 2 exercises').tap();

  await expect(app.getButton('Reorder Barbell Back Squat')).toBeVisible();
  await expect(app.getButton('Reorder Tire Flip')).toBeVisible();
});
