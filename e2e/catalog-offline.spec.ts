import { buildWorkout, buildWorkoutExercise } from '@/dev/testing/builders/row-builders';

import type { AppPage } from './support/app-page';
import { getCatalogRow, openCatalog, openExerciseDetail } from './support/catalog-steps';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const OFFLINE_CAPTION = 'Connect to see the animation';

/** Resolves when the app has fetched `path` for its media store, which an <img> does not do. */
function waitForDownload({ page }: AppPage, path: string | null) {
  return page.waitForEvent('requestfinished', {
    predicate: (request) => request.url() === API_URL + path && request.resourceType() === 'fetch',
    // The wait includes the app's start and its first sync, so only the test's timeout applies.
    timeout: 0,
  });
}

async function expectLoadedAnimation(app: AppPage) {
  const image = app.getButton('Pause animation').locator('img');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

test('the animation of a workout plays offline without an earlier view', async ({
  app,
  account,
  catalog,
  t,
}) => {
  const { id, names, animationPath } = catalog.getExercise('barbell-deadlift');
  const exercises = [buildWorkoutExercise({ exerciseId: id })];
  await account.pushRows('workouts', [buildWorkout({ exercises })]);
  await Promise.all([waitForDownload(app, animationPath), openCatalog(app, t, account)]);

  await app.disconnect();
  await openExerciseDetail(app, t, names.en);

  await expectLoadedAnimation(app);
});

test('a viewed animation plays offline', async ({ app, account, catalog, t }) => {
  const { names, animationPath } = catalog.getExercise('barbell-deadlift');
  await openCatalog(app, t, account);
  await Promise.all([waitForDownload(app, animationPath), openExerciseDetail(app, t, names.en)]);
  await app.getButton('Back').tap();

  await app.disconnect();
  await openExerciseDetail(app, t, names.en);

  await expectLoadedAnimation(app);
});

test('the thumbnail replaces another animation until the app reconnects', async ({
  app,
  account,
  catalog,
  t,
}) => {
  const { names, thumbnailPath } = catalog.getExercise('barbell-back-squat');
  await Promise.all([waitForDownload(app, thumbnailPath), openCatalog(app, t, account)]);

  await app.disconnect();
  await openExerciseDetail(app, t, names.en);
  const thumbnail = app.getText(OFFLINE_CAPTION).locator('..').locator('img');
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);

  await app.reconnect();
  await expectLoadedAnimation(app);
});

test('a placeholder replaces media that cannot load', async ({ app, page, account, t }) => {
  await page.route(`${API_URL}/media/**`, (route) => route.abort());
  await openCatalog(app, t, account);

  await openExerciseDetail(app, t, 'Barbell Back Squat');

  await expect(app.getText(OFFLINE_CAPTION)).toBeVisible();
  await expect(page.locator('img').filter({ visible: true })).toHaveCount(0);
});

test('a catalog that never synced asks for a connection, then loads', async ({
  app,
  account,
  t,
}) => {
  await app.disconnect();
  await app.open(account);
  await app.getTab('Catalog').tap();
  await expect(app.getText('Connect to load the catalog')).toBeVisible();

  await app.reconnect();

  await expect(getCatalogRow(app, t, 'Barbell Back Squat')).toBeVisible();
});
