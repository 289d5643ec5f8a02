import { buildCustomExercise } from '@/dev/testing/builders/row-builders';

import {
  getCatalogRow,
  getExerciseSearchField,
  openCatalog,
  openExerciseDetail,
} from './support/catalog-steps';
import { expect, test } from './support/fixtures';

test('an exercise created from an empty search syncs', async ({ app, page, account, t }) => {
  await openCatalog(app, t, account);
  await getExerciseSearchField(app, t).fill('Tire Hold');

  await app.getButton('Create “Tire Hold”').tap();
  await page.getByRole('radio', { name: 'Time' }).tap();
  await page.getByRole('radio', { name: 'Forearms' }).tap();
  await page.getByRole('checkbox', { name: 'Plate' }).tap();
  await app.getButton('Save').tap();

  await expect(page.getByRole('heading', { name: 'Tire Hold' })).toBeVisible();
  await expect
    .poll(() => account.pullRows('custom-exercises'))
    .toMatchObject([
      {
        name: 'Tire Hold',
        trackingType: 'duration',
        primaryMuscle: 'forearms',
        equipment: ['plate'],
      },
    ]);
});

test('a name that is already taken is refused', async ({ app, account, t }) => {
  await account.pushRows('custom-exercises', [buildCustomExercise({ name: 'Tire Flip' })]);
  await openCatalog(app, t, account);
  await expect(app.getText('My exercises')).toBeVisible();

  await app.getButton('Create exercise').tap();
  await app.getField('Name').fill('tire flip');
  await app.getButton('Save').tap();

  await expect(app.getText('You already have an exercise with this name')).toBeVisible();
});

test('an edit shows in the detail', async ({ app, page, account, t }) => {
  await account.pushRows('custom-exercises', [buildCustomExercise({ name: 'Tire Flip' })]);
  await openCatalog(app, t, account);
  await openExerciseDetail(app, t, 'Tire Flip');

  await app.getButton('Edit exercise').tap();
  await app.getField('Name').fill('Tractor Tire Flip');
  await app.getButton('Save').tap();

  await expect(page.getByRole('heading', { name: 'Tractor Tire Flip' })).toBeVisible();
});

test('an archived exercise leaves the catalog and is restored from My exercises', async ({
  app,
  page,
  account,
  t,
}) => {
  await account.pushRows('custom-exercises', [buildCustomExercise({ name: 'Tire Flip' })]);
  await openCatalog(app, t, account);
  await openExerciseDetail(app, t, 'Tire Flip');

  await app.getButton('Edit exercise').tap();
  await app.getButton('Archive exercise').tap();
  await app.getButton('Archive').tap();
  await app.getButton('Back').tap();
  await expect(app.getText('No exercises match')).toBeVisible();

  await page.getByRole('checkbox', { name: 'My exercises' }).tap();
  await getCatalogRow(app, t, 'Tire Flip').tap();
  await app.getButton('Restore exercise').tap();
  await expect(app.getButton('Add to workout')).toBeVisible();
});
