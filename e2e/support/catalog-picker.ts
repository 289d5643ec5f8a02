import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppPage } from './app-page';

/** Returns the search field of the Catalog tab or of the picker, whichever is on top. */
export function getExerciseSearchField(app: AppPage, t: TFunction) {
  return app.page.getByRole('searchbox', { name: t('catalog.searchLabel') });
}

/** Returns a row of the open picker: a checkbox if it is multi-select, and otherwise a radio. */
export function getPickerRow({ page }: AppPage, name: string) {
  const options = { name, exact: true };
  return page.getByRole('checkbox', options).or(page.getByRole('radio', options));
}

/** Picks `names` in order in the open picker, and waits until it has closed. */
export async function pickExercises(app: AppPage, t: TFunction, names: readonly string[]) {
  const searchField = getExerciseSearchField(app, t);
  await expect(searchField).toBeVisible();
  const isMultiSelect = await app.getButton(t('catalog.picker.selectPrompt')).isVisible();
  for (const name of names) {
    await searchField.fill(name);
    await getPickerRow(app, name).tap();
  }
  if (isMultiSelect) await app.getButton(t('catalog.picker.add', { count: names.length })).tap();
  await expect(searchField).toBeHidden();
}
