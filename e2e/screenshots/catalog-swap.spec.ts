import { getLocalized } from '@/lib/domain/exercise/exercise-info';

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
