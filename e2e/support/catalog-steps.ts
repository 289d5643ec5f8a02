import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppPage } from './app-page';
import type { TestAccount } from './test-account';

/** Starts the app signed in to `account`, and waits for the Catalog tab's search field. */
export async function openCatalog(app: AppPage, t: TFunction, account: TestAccount) {
  await app.open(account);
  await app.getTab('Catalog').tap();
  await expect(getExerciseSearchField(app, t)).toBeVisible();
}

/** Returns a row of the Catalog tab, whose label continues after the name with a list separator. */
export function getCatalogRow(app: AppPage, t: TFunction, name: string) {
  return app.getButtonStartingWith(name + t('common.listSeparator'));
}

/** Opens an exercise's detail from the Catalog tab. */
export async function openExerciseDetail(app: AppPage, t: TFunction, name: string) {
  await getExerciseSearchField(app, t).fill(name);
  await getCatalogRow(app, t, name).tap();
  await expect(app.page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function openFilterSheet({ page }: AppPage, title: string) {
  await page.getByRole('button', { name: new RegExp(`^${title}( · |$)`) }).tap();
  return page.getByRole('dialog', { name: title });
}

/** Selects `optionNames` in the filter `title`, and closes its sheet. */
export async function applyFilter(app: AppPage, title: string, optionNames: readonly string[]) {
  const sheet = await openFilterSheet(app, title);
  for (const name of optionNames) await sheet.getByRole('checkbox', { name, exact: true }).tap();
  await sheet.getByRole('button').last().tap();
  await expect(sheet).toBeHidden();
}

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
