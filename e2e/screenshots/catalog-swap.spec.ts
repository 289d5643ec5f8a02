import type { Catalog } from '@/lib/api/generated/types.gen';
import { getLocalized } from '@/lib/domain/exercise/exercise-info';

import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { test } from '../support/session-steps';

test('picker of alternatives', async ({ app, session, catalog, appLocale, t, capture }) => {
  const name = getLocalized(catalog.getExercise('barbell-bench-press').names, appLocale);
  await session.openAndStart({ 'barbell-bench-press': {} });
  await session.openOptions(name);
  await app.getButton(new RegExp(`^${t('session.options.swap')}`)).tap();
  await expect(app.getText(t('catalog.picker.alternatives', { name }))).toBeVisible();
  await capture('catalog-picker-alternatives');
});

test('deactivated exercise', async ({ app, page, session, catalog, appLocale, t, capture }) => {
  const { id, names } = catalog.getExercise('barbell-bench-press');
  // The server's catalog is shared with the scenes that run in parallel.
  await page.route(
    `${API_URL}/v1/catalog*`,
    async (route) => {
      const response = await route.fetch();
      const body = (await response.json()) as Catalog;
      const exercises = body.exercises.map((row) => ({ ...row, active: row.id !== id }));
      await route.fulfill({ response, json: { ...body, exercises } });
    },
    { times: 1 },
  );
  await session.openAndStart({ 'barbell-bench-press': {} });
  await session.openOptions(getLocalized(names, appLocale));
  await app.getButton(t('session.options.howTo')).tap();
  await expect(app.getText(t('catalog.detail.deactivated'))).toBeVisible();
  await capture('catalog-detail-deactivated');
});
